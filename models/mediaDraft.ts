import {z} from 'zod';
import type {Media, PhotoEdit} from './media';

/** A photo or a video, which need not belong to a saved session yet. */
export type Attachment = Omit<Media, 'sessionId' | 'uploadState'>;

/** A form's changes only, so that saving it keeps what another device added. */
export interface MediaDraft {
  added: Attachment[];
  removedIds: string[];
}

export const EMPTY_MEDIA_DRAFT: MediaDraft = {added: [], removedIds: []};

const photoEditSchema: z.ZodType<PhotoEdit, PhotoEdit> = z.object({
  crop: z.object({x: z.number(), y: z.number(), w: z.number(), h: z.number()}),
  rotation: z.literal([0, 90, 180, 270]),
  overlays: z.array(
    z.object({
      type: z.enum(['sticker', 'text']),
      value: z.string(),
      x: z.number(),
      y: z.number(),
      scale: z.number(),
      rotation: z.number(),
      color: z.string(),
    }),
  ),
});

export const mediaDraftSchema: z.ZodType<MediaDraft, MediaDraft> = z.object({
  added: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(['photo', 'video']),
      width: z.number(),
      height: z.number(),
      durationS: z.number().nullable(),
      editedFromId: z.string().nullable(),
      photoEdit: photoEditSchema.nullable(),
      createdAt: z.string(),
      localPath: z.string().nullable(),
      thumbnailPath: z.string().nullable(),
    }),
  ),
  removedIds: z.array(z.string()),
});

/** Returns the id that an original and all of its edits have in common. */
export function getOriginalId(
  item: Pick<Attachment, 'id' | 'editedFromId'>,
): string {
  return item.editedFromId ?? item.id;
}

/** Returns the originals and edits that the session has once `draft` is saved. */
export function applyMediaDraft(
  storedItems: readonly Attachment[],
  {added, removedIds}: MediaDraft,
): Attachment[] {
  const excludedIds = new Set([...removedIds, ...added.map(item => item.id)]);
  return [...storedItems.filter(item => !excludedIds.has(item.id)), ...added];
}

/** Removes the stored and the added items that match `predicate`. */
export function removeFromDraft(
  storedItems: readonly Attachment[],
  draft: MediaDraft,
  predicate: (item: Attachment) => boolean,
): MediaDraft {
  const removedIds = storedItems.filter(predicate).map(item => item.id);
  return {
    added: draft.added.filter(item => !predicate(item)),
    removedIds: [...new Set([...draft.removedIds, ...removedIds])],
  };
}

export function addToDraft(
  draft: MediaDraft,
  items: readonly Attachment[],
): MediaDraft {
  return {...draft, added: [...draft.added, ...items]};
}

/** Adds `edit` in place of the earlier edits of its original. */
export function addEditToDraft(
  storedItems: readonly Attachment[],
  draft: MediaDraft,
  edit: Attachment,
): MediaDraft {
  const isEarlierEdit = (item: Attachment) =>
    item.editedFromId === getOriginalId(edit);
  return addToDraft(removeFromDraft(storedItems, draft, isEarlierEdit), [edit]);
}
