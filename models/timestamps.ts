/** Maps a register name to the timestamp of its last write. */
export type FieldTimestamps = Record<string, string>;

const MILLISECOND_DIGIT_COUNT = 15;

/** Identifies who writes, and when by that device's clock. */
export interface WriteContext {
  now: Date;
  deviceId: string;
}

export const OLDEST_TIMESTAMP = '000000000000000:server';

/**
 * Returns a timestamp above `previousTimestamp` even if the device clock is
 * behind. Timestamps sort as text, with ties broken by device id.
 */
export function createTimestamp(
  {now, deviceId}: WriteContext,
  previousTimestamp: string = OLDEST_TIMESTAMP,
): string {
  const previousMs = Number(
    previousTimestamp.slice(0, MILLISECOND_DIGIT_COUNT),
  );
  const timestampMs = Math.max(now.getTime(), previousMs + 1);
  return `${String(timestampMs).padStart(MILLISECOND_DIGIT_COUNT, '0')}:${deviceId}`;
}
