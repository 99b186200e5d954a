/** The digits are the ASCII characters from '&' to '{', which leaves '%' for escapes and '|' for separators. */
const ZERO_CHARACTER_CODE = '&'.charCodeAt(0);
export const PACKED_INTEGER_RADIX = 86;

/** Writes each of `values` with the number of digits at the same index of `widths`. For the app's bundled data. */
export function packIntegers(values: readonly number[], widths: readonly number[]): string {
  return values.map((value, index) => packInteger(value, widths[index] ?? 0)).join('');
}

/** Reads the values that `packIntegers` wrote with `widths`, starting at `offset` in `text`. */
export function unpackIntegers(text: string, offset: number, widths: readonly number[]): number[] {
  const values: number[] = [];
  let fieldOffset = offset;
  for (const width of widths) {
    let value = 0;
    for (let index = fieldOffset; index < fieldOffset + width; index += 1)
      value = value * PACKED_INTEGER_RADIX + text.charCodeAt(index) - ZERO_CHARACTER_CODE;
    values.push(value);
    fieldOffset += width;
  }
  return values;
}

export function getPackedLength(widths: readonly number[]): number {
  return widths.reduce((sum, width) => sum + width);
}

function packInteger(value: number, width: number): string {
  if (!Number.isInteger(value) || value < 0 || value >= PACKED_INTEGER_RADIX ** width)
    throw new RangeError(`value ${value} is not a non-negative integer that fits width ${width}`);

  let digits = '';
  for (let quotient = value; digits.length < width; quotient = Math.floor(quotient / PACKED_INTEGER_RADIX))
    digits = String.fromCharCode(ZERO_CHARACTER_CODE + (quotient % PACKED_INTEGER_RADIX)) + digits;
  return digits;
}
