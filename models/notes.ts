import {createTimestamp} from './timestamps';
import type {WriteContext} from './timestamps';

export interface NoteVersion {
  text: string;
  timestamp: string;
}

/** A multi-value register: concurrent edits are all kept until one is chosen. */
export interface NotesRegister {
  /** The text of the newest version, or '' without one. */
  notes: string;
  /** Oldest first. */
  noteVersions: NoteVersion[];
  replacedNoteTimestamps: string[];
}

type NoteHistory = Omit<NotesRegister, 'notes'>;

export const EMPTY_NOTES: NotesRegister = {
  notes: '',
  noteVersions: [],
  replacedNoteTimestamps: [],
};

/** Returns the union of both sides' versions, without the replaced ones. */
export function mergeNotes(
  stored: NoteHistory,
  incoming: NoteHistory,
): NotesRegister {
  const replacedTimestamps = new Set([
    ...stored.replacedNoteTimestamps,
    ...incoming.replacedNoteTimestamps,
  ]);
  const versionsByTimestamp = new Map(
    [...incoming.noteVersions, ...stored.noteVersions].map(version => [
      version.timestamp,
      version,
    ]),
  );
  const noteVersions = [...versionsByTimestamp.values()]
    .filter(version => !replacedTimestamps.has(version.timestamp))
    .sort((first, second) => (first.timestamp < second.timestamp ? -1 : 1));
  return {
    notes: noteVersions.at(-1)?.text ?? '',
    noteVersions,
    replacedNoteTimestamps: [...replacedTimestamps].sort(),
  };
}

/** Adds `text` as the newest version, in place of `replacedVersions`. */
export function writeNotes(
  register: NoteHistory,
  text: string,
  replacedVersions: readonly NoteVersion[],
  context: WriteContext,
): NotesRegister {
  const highestTimestamp = [
    ...register.noteVersions.map(version => version.timestamp),
    ...register.replacedNoteTimestamps,
  ]
    .sort()
    .at(-1);
  return mergeNotes(register, {
    noteVersions: [
      {text, timestamp: createTimestamp(context, highestTimestamp)},
    ],
    replacedNoteTimestamps: replacedVersions.map(version => version.timestamp),
  });
}

/** Returns the distinct texts that conflict with `notes`, newest first. */
export function getConflictingNotes(register: NotesRegister): string[] {
  const texts = register.noteVersions.map(version => version.text).reverse();
  return [...new Set(texts)].filter(
    text => text !== register.notes && text !== '',
  );
}
