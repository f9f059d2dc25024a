import {lightFormat} from 'date-fns/lightFormat';
import {formatCsvHeader, formatCsvRows} from '../../models/transfer/csvExport';
import type {DecimalSeparator} from '../../models/transfer/csvExport';
import type {Api} from '../api/client';
import {downloadFromApi} from '../api/downloadFile';
import type {Queryable} from '../database/database';
import {getSessionTotals, listSessions} from '../database/sessionList';
import type {SessionCursor} from '../database/sessionList';
import type {DeviceCapabilities, SharedFile} from '../device/types';
import {TRANSFER_IDLE_TIMEOUT_MS} from '../media/context';
import type {ProgressListener} from './importPreview';

export interface ExportContext {
  database: Queryable;
  api: Pick<Api, 'describeRequest' | 'reportFailure'>;
  device: Pick<DeviceCapabilities, 'files' | 'shareSheet'>;
}

export interface ExportOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

function getFileName(now: Date, extension: string): string {
  return `glassoff-${lightFormat(now, 'yyyy-MM-dd')}.${extension}`;
}

/** Returns every session, newest first, as one snapshot. */
export function buildSessionsCsv(
  database: Queryable,
  separator: DecimalSeparator,
  onProgress?: ProgressListener,
): Promise<string> {
  return database.write(async transaction => {
    const {sessionCount} = await getSessionTotals(transaction);
    const parts = [formatCsvHeader(separator)];
    let exportedCount = 0;
    let cursor: SessionCursor | null = null;
    do {
      const {items, nextCursor} = await listSessions(transaction, {}, cursor);
      parts.push(formatCsvRows(items, separator));
      exportedCount += items.length;
      onProgress?.(exportedCount / Math.max(1, sessionCount));
      cursor = nextCursor;
    } while (cursor);
    return parts.join('');
  });
}

async function shareTemporaryFile(
  {files, shareSheet}: ExportContext['device'],
  file: SharedFile,
  signal: AbortSignal | undefined,
): Promise<void> {
  try {
    if (!signal?.aborted) {
      await shareSheet.shareFile(file);
    }
  } finally {
    await files.deleteTemporaryFile(file.uri);
  }
}

export async function shareCsvExport(
  {database, device}: ExportContext,
  separator: DecimalSeparator,
  {signal, onProgress}: ExportOptions = {},
): Promise<void> {
  const uri = await device.files.writeTemporaryText(
    getFileName(database.getNow(), 'csv'),
    await buildSessionsCsv(database, separator, onProgress),
  );
  await shareTemporaryFile(device, {uri, mimeType: 'text/csv'}, signal);
}

/** Rejects with a `TransferError` or an `ApiError` if the download fails. */
export async function shareZipExport(
  {database, api, device}: ExportContext,
  options: ExportOptions = {},
): Promise<void> {
  const uri = await downloadFromApi(api, device.files, '/account/export', {
    ...options,
    fileName: getFileName(database.getNow(), 'zip'),
    idleTimeoutMs: TRANSFER_IDLE_TIMEOUT_MS,
  });
  const file = {uri, mimeType: 'application/zip'};
  await shareTemporaryFile(device, file, options.signal);
}
