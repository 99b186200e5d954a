import { randomInt } from 'node:crypto';
import { TABLE_LIMITS } from '@table-tennis/contract';
import type { Database } from '../../database/connection';

// Without look-alikes: 0 and O; 1, I and L; B (8), G (6), S (5), V (U) and Z (2).
const CODE_ALPHABET = '23456789ACDEFHJKMNPQRTUWXY';

export function generateTypedCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length))).join('');
}

export async function generateUnusedTableCode(db: Database): Promise<string> {
  for (;;) {
    const code = generateTypedCode(TABLE_LIMITS.codeLength);
    const table = await db.selectFrom('clubTables').select('id').where('code', '=', code).executeTakeFirst();
    if (table === undefined) return code;
  }
}
