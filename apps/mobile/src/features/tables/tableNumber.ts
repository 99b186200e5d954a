/** Returns 3 for the label 'Table 3', and null for a label without digits. */
export function findTableNumber(label: string): number | null {
  const digits = /\d{1,3}/.exec(label)?.[0];
  return digits === undefined ? null : Number(digits);
}
