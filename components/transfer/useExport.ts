import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ApiError} from '../../services/api/errors';
import {TransferError} from '../../services/device/transferError';
import {
  shareCsvExport,
  shareZipExport,
} from '../../services/transfer/exporting';
import {useAccount} from '../generic/AccountContext';
import {useConfirmation} from '../generic/ConfirmationProvider';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {useFormatter} from '../generic/useFormatter';

export type ExportFormat = 'csv' | 'zip';

type ExportState =
  | {status: 'idle'}
  | {status: 'running'; format: ExportFormat; fraction: number}
  | {status: 'failed'; format: ExportFormat; message: string};

interface ExportControls {
  state: ExportState;
  startExport(format: ExportFormat): Promise<void>;
  cancelExport(): void;
}

export function useExport(): ExportControls {
  const {t} = useTranslation();
  const {database, api, sync} = useAccount();
  const device = useDeviceServices();
  const {formatNumber} = useFormatter();
  const requestConfirmation = useConfirmation();
  const [state, setState] = useState<ExportState>({status: 'idle'});
  const runningExport = useRef<AbortController | null>(null);
  useEffect(() => () => runningExport.current?.abort(), []);

  function describeError(error: unknown): string {
    if (error instanceof ApiError) {
      // A download has no response body, and so no error code.
      return error.status === 401
        ? t('accountErrors.signInRequired')
        : t('accountErrors.serverFailed');
    }
    return error instanceof TransferError
      ? t('transfer.exportInterrupted')
      : t('transfer.exportFailedMessage');
  }

  async function confirmUnsentChanges(): Promise<boolean> {
    const {unsentCount} = sync.getStatus();
    return (
      unsentCount === 0 ||
      requestConfirmation({
        title: t('transfer.unsentTitle', {count: unsentCount}),
        message: t('transfer.unsentMessage'),
        confirmLabel: t('transfer.unsentConfirm'),
        cancelLabel: t('transfer.unsentCancel'),
      })
    );
  }

  async function startExport(format: ExportFormat): Promise<void> {
    if (format === 'zip' && !(await confirmUnsentChanges())) {
      return;
    }
    runningExport.current?.abort();
    runningExport.current = new AbortController();
    const {signal} = runningExport.current;
    function updateState(nextState: ExportState): void {
      if (!signal.aborted) {
        setState(nextState);
      }
    }
    const onProgress = (fraction: number): void =>
      updateState({status: 'running', format, fraction});
    const context = {database, api, device};
    const separator = formatNumber(0.5, 1).includes(',') ? ',' : '.';
    try {
      onProgress(0);
      await (format === 'csv'
        ? shareCsvExport(context, separator, {signal, onProgress})
        : shareZipExport(context, {signal, onProgress}));
      updateState({status: 'idle'});
    } catch (error) {
      console.warn(`${format} export rejected`, error);
      updateState({status: 'failed', format, message: describeError(error)});
    }
  }

  function cancelExport(): void {
    runningExport.current?.abort();
    setState({status: 'idle'});
  }
  return {state, startExport, cancelExport};
}
