import type {FileStorage} from '../../services/device/types';
import {getFile, registerFile, unregisterFile} from './fileRegistry';
import {downloadFile, uploadFile} from './httpTransfers';

export interface BrowserFileStorage extends FileStorage {
  listStoredPaths(): string[];
}

function createNamedFile(blob: Blob, path: string): File {
  return new File([blob], path.slice(path.lastIndexOf('/') + 1), {
    type: blob.type,
  });
}

/** Keeps the documents directory in Cache Storage, which survives a reload. */
export async function createFileStorage(): Promise<BrowserFileStorage> {
  const cache = await caches.open('documents');
  const urisByPath = new Map<string, string>();
  for (const request of await cache.keys()) {
    const path = decodeURI(new URL(request.url).pathname.slice(1));
    const response = await cache.match(request);
    if (response) {
      urisByPath.set(
        path,
        registerFile(createNamedFile(await response.blob(), path)),
      );
    }
  }

  const listStoredPaths = () => [...urisByPath.keys()];
  const listDescendants = (path: string) =>
    listStoredPaths().filter(storedPath => storedPath.startsWith(`${path}/`));
  const resolveUri = (path: string) =>
    urisByPath.get(path) ?? `blob:${location.origin}/missing/${path}`;

  async function deleteFile(path: string): Promise<void> {
    unregisterFile(resolveUri(path));
    urisByPath.delete(path);
    await cache.delete(`/${path}`);
  }

  return {
    listStoredPaths,
    resolveUri,
    deleteFile,
    exists: async path =>
      urisByPath.has(path) || listDescendants(path).length > 0,
    async moveToDocuments(uri, path) {
      const file = createNamedFile(getFile(uri), path);
      await cache.put(`/${path}`, new Response(file));
      unregisterFile(uri);
      unregisterFile(resolveUri(path));
      urisByPath.set(path, registerFile(file));
    },
    async deleteDirectory(path) {
      await Promise.all(listDescendants(path).map(deleteFile));
    },
    getSizeBytes: async uri => getFile(uri).size,
    readBytes: async uri => new Uint8Array(await getFile(uri).arrayBuffer()),
    writeTemporaryText: async (fileName, text) =>
      registerFile(new File([text], fileName)),
    deleteTemporaryFile: async uri => unregisterFile(uri),
    upload: async options =>
      uploadFile(getFile(resolveUri(options.path)), options),
    async download(options) {
      const {status, file} = await downloadFile(options);
      return {status, contentType: file?.type, uri: file && registerFile(file)};
    },
  };
}
