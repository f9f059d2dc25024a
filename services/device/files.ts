import {Directory, File, Paths} from 'expo-file-system';

import {downloadFile, uploadFile} from './fileTransfers';
import {
  createTemporaryDirectory,
  deleteIfExists,
  deleteTemporaryFile,
} from './temporaryFiles';
import type {FileStorage} from './types';

export const files: FileStorage = {
  resolveUri: path => new File(Paths.document, path).uri,
  exists: async path => Paths.info(Paths.join(Paths.document, path)).exists,
  async moveToDocuments(uri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({intermediates: true, idempotent: true});
    await new File(uri).move(destination, {overwrite: true});
    deleteTemporaryFile(uri);
  },
  deleteFile: async path => deleteIfExists(new File(Paths.document, path)),
  deleteDirectory: async path =>
    deleteIfExists(new Directory(Paths.document, path)),
  async getSizeBytes(uri) {
    const file = new File(uri);
    // The library reports a size of 0 for a missing file.
    if (!file.exists) {
      throw new Error(`No file exists at uri ${uri}`);
    }
    return file.size;
  },
  readBytes: async uri => new File(uri).bytes(),
  async writeTemporaryText(fileName, text) {
    const file = new File(createTemporaryDirectory(), fileName);
    file.create();
    await file.write(text);
    return file.uri;
  },
  deleteTemporaryFile: async uri => deleteTemporaryFile(uri),
  upload: uploadFile,
  download: downloadFile,
};
