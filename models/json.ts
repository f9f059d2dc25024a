/** Returns undefined if `text` is null or is not JSON. The caller validates the result. */
export function parseJson(text: string | null): unknown {
  try {
    return text === null ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}
