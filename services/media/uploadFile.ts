import type {Upload} from '../database/uploads';
import {TransferError} from '../device/transferError';
import type {TransferOptions} from '../device/types';
import {TRANSFER_IDLE_TIMEOUT_MS} from './context';
import type {MediaContext} from './context';

export interface UploadFailure {
  code: string;
  /** False when the same request would fail again. */
  isRetryable: boolean;
}

function getFormFields(upload: Upload): Record<string, string> {
  const {id, sessionId, createdAt, editedFromId, photoEdit} = upload;
  return {
    id,
    sessionId,
    createdAt,
    ...(editedFromId !== null && {editedFromId}),
    ...(photoEdit !== null && {photoEdit: JSON.stringify(photoEdit)}),
  };
}

/** Streams the item's file to the server. Returns null on success. */
export async function uploadFile(
  {api, device: {files}}: MediaContext,
  upload: Upload,
  options: Pick<TransferOptions, 'signal' | 'onProgress'>,
): Promise<UploadFailure | null> {
  const path = upload.localPath;
  if (path === null || !(await files.exists(path))) {
    return {code: 'file_missing', isRetryable: false};
  }
  try {
    const response = await files.upload({
      ...api.describeRequest('/media'),
      ...options,
      path,
      // The server reads the real type from the content.
      mimeType: upload.kind === 'photo' ? 'image/jpeg' : 'video/mp4',
      fields: getFormFields(upload),
      idleTimeoutMs: TRANSFER_IDLE_TIMEOUT_MS,
    });
    // A captive portal also answers 200, but not with the item's record.
    const isStored =
      response.status === 200 && response.body.includes(upload.id);
    const isDeleted = response.status === 204;
    if (isStored || isDeleted) {
      return null;
    }
    const error = api.reportFailure(response);
    return {
      code: error.serverCode ?? error.code,
      isRetryable: !error.isRefusal,
    };
  } catch (error) {
    if (error instanceof TransferError) {
      return {code: error.reason, isRetryable: true};
    }
    throw error;
  }
}
