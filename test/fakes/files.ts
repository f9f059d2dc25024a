import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {basename, dirname, join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

import type {FileStorage} from '../../services/device/types';
import {downloadBytes, uploadBytes} from './httpTransfers';

export interface FakeFileStorage extends FileStorage {
  /** Returns the URI of a new temporary file, as a picker would. */
  createTemporaryFile(fileName: string, content: Uint8Array | string): string;
  listStoredPaths(): string[];
  getTemporaryFileCount(): number;
}

function listFilePaths(directory: string): string[] {
  return fs
    .readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(path => fs.statSync(join(directory, path)).isFile());
}

export function createFakeFileStorage(directory: string): FakeFileStorage {
  const documentsDirectory = join(directory, 'documents');
  const cacheDirectory = join(directory, 'cache');
  fs.mkdirSync(documentsDirectory, {recursive: true});
  fs.mkdirSync(cacheDirectory, {recursive: true});
  const resolvePath = (path: string) => join(documentsDirectory, path);

  function createTemporaryFile(
    fileName: string,
    content: Uint8Array | string,
  ): string {
    const path = join(cacheDirectory, randomUUID(), fileName);
    fs.mkdirSync(dirname(path), {recursive: true});
    fs.writeFileSync(path, content);
    return pathToFileURL(path).href;
  }

  return {
    createTemporaryFile,
    listStoredPaths: () => listFilePaths(documentsDirectory),
    getTemporaryFileCount: () => listFilePaths(cacheDirectory).length,
    resolveUri: path => pathToFileURL(resolvePath(path)).href,
    exists: async path => fs.existsSync(resolvePath(path)),
    async moveToDocuments(uri, path) {
      fs.mkdirSync(dirname(resolvePath(path)), {recursive: true});
      fs.renameSync(fileURLToPath(uri), resolvePath(path));
    },
    deleteFile: async path => fs.rmSync(resolvePath(path), {force: true}),
    deleteDirectory: async path =>
      fs.rmSync(resolvePath(path), {force: true, recursive: true}),
    getSizeBytes: async uri => fs.statSync(fileURLToPath(uri)).size,
    readBytes: async uri => new Uint8Array(fs.readFileSync(fileURLToPath(uri))),
    writeTemporaryText: async (fileName, text) =>
      createTemporaryFile(fileName, text),
    deleteTemporaryFile: async uri =>
      fs.rmSync(fileURLToPath(uri), {force: true}),
    upload: async options =>
      uploadBytes(
        fs.readFileSync(resolvePath(options.path)),
        basename(options.path),
        options,
      ),
    async download(options) {
      const {status, contentType, body} = await downloadBytes(options);
      const isSuccess = status >= 200 && status < 300;
      return {
        status,
        contentType,
        uri: isSuccess ? createTemporaryFile(options.fileName, body) : null,
      };
    },
  };
}
