const MAX_SHORT_NAME_LENGTH = 24;

/** A long name takes smaller type, so that it is neither cut off nor fills the screen. */
export function isLongName(name: string): boolean {
  return name.length > MAX_SHORT_NAME_LENGTH;
}
