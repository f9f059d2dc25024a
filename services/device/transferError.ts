export type TransferFailureReason = 'timeout' | 'cancelled' | 'network';

/** An upload or download that ended without a complete HTTP response. */
export class TransferError extends Error {
  readonly reason: TransferFailureReason;

  constructor(reason: TransferFailureReason, cause?: unknown) {
    super(`File transfer failed with reason "${reason}"`, {cause});
    this.name = 'TransferError';
    this.reason = reason;
  }
}
