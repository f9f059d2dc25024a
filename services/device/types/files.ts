export interface TransferOptions {
  url: string;
  headers: Record<string, string>;
  /** The longest interval without progress before the transfer is aborted. */
  idleTimeoutMs: number;
  signal?: AbortSignal;
  /** Receives a value from 0 to 1. Not called when the total size is unknown. */
  onProgress?: (fraction: number) => void;
}

export interface UploadOptions extends TransferOptions {
  /** The stored file, sent as the multipart field `file`. */
  path: string;
  mimeType: string;
  /** The other multipart fields. */
  fields: Record<string, string>;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface DownloadOptions extends TransferOptions {
  /** The name of the temporary file, as the share sheet shows it. */
  fileName: string;
}

export interface DownloadResponse {
  status: number;
  /** The Content-Type header of a successful response. */
  contentType?: string;
  /** A temporary file, or null when `status` is not 2xx. */
  uri: string | null;
}

/**
 * A `path` is relative to the documents directory and can be persisted. A `uri`
 * is absolute and cannot: the app container moves and the cache is purged.
 */
export interface FileStorage {
  /** Returns a URI for display and for any parameter named `uri`. */
  resolveUri(path: string): string;
  exists(path: string): Promise<boolean>;
  /** Moves a temporary file to `path`, creating directories and replacing any file there. */
  moveToDocuments(uri: string, path: string): Promise<void>;
  /** Does nothing if the file is missing. */
  deleteFile(path: string): Promise<void>;
  /** Deletes recursively. Does nothing if the directory is missing. */
  deleteDirectory(path: string): Promise<void>;
  getSizeBytes(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Writes `text` as UTF-8 and returns the temporary file's URI. */
  writeTemporaryText(fileName: string, text: string): Promise<string>;
  /** Does nothing if the file is missing. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Streams a multipart POST from disk. Rejects with a `TransferError` when no response arrives. */
  upload(options: UploadOptions): Promise<UploadResponse>;
  /** Streams a GET to disk. Rejects with a `TransferError` when no complete response arrives. */
  download(options: DownloadOptions): Promise<DownloadResponse>;
}
