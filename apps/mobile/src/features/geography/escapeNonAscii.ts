/**
 * Hermes stores a string in one byte per character only if it is all ASCII, so escaping a few accents halves the
 * size of bundled Latin text. `decodeURIComponent` reverses it.
 */
export function escapeNonAscii(text: string): string {
  return text.replace(/%|[^ -~]/gu, encodeURIComponent);
}
