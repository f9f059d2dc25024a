import {Directory, File, Paths} from 'expo-file-system';
import {v4 as createUuid} from 'uuid';

const TEMPORARY_DIRECTORY_NAME = 'temporary';

/** Creates a directory for one temporary file, so that file names cannot collide. */
export function createTemporaryDirectory(): Directory {
  const directory = new Directory(
    Paths.cache,
    TEMPORARY_DIRECTORY_NAME,
    createUuid(),
  );
  directory.create({intermediates: true});
  return directory;
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Deletes the file, with its directory if `createTemporaryDirectory` created that. */
export function deleteTemporaryFile(uri: string): void {
  const file = new File(uri);
  const directory = file.parentDirectory;
  const hasOwnDirectory =
    directory.parentDirectory.name === TEMPORARY_DIRECTORY_NAME;
  deleteIfExists(hasOwnDirectory ? directory : file);
}
