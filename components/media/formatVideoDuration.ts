/** Returns m:ss, and never 0:00 for a clip that is shorter than a second. */
export function formatVideoDuration(durationS: number): string {
  const wholeSeconds = Math.max(1, Math.floor(durationS));
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${Math.floor(wholeSeconds / 60)}:${seconds}`;
}
