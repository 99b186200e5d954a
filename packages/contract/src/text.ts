import * as v from 'valibot';
import { LIMITS } from './limits';

// Control characters other than tab and line feed, unpaired surrogates, and bidirectional overrides.
const FORBIDDEN_CHARACTER_PATTERN = /(?![\t\n])[\p{Cc}\p{Cs}\u202D\u202E]/u;
// Zero-width spaces and directional marks, which contact lists and web pages add to copied text.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\u200E\u200F\u202A-\u202C\u2066-\u2069\uFEFF]/g;

const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

type TextSchema = v.GenericSchema<string, string>;

/** Counts code points, as PostgreSQL's `char_length` does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Text that may have several lines. Surrounding white space is removed before the length is checked. */
export function createMultilineTextSchema(minLength: number, maxLength: number): TextSchema {
  return v.pipe(
    v.string(),
    v.transform((text) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim()),
    v.check(
      (text) => !FORBIDDEN_CHARACTER_PATTERN.test(text),
      'must not contain control characters or unpaired surrogates',
    ),
    v.check(
      (text) => countCharacters(text) >= minLength && countCharacters(text) <= maxLength,
      `must have ${minLength} to ${maxLength} characters`,
    ),
  );
}

/** A name or a query: each run of white space becomes one space. */
export function createSingleLineTextSchema(minLength: number, maxLength: number): TextSchema {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ')),
    createMultilineTextSchema(minLength, maxLength),
  );
}

export const SearchTextSchema = createSingleLineTextSchema(1, LIMITS.searchTextMaxLength);

/** Maps spellings that differ in case, accents or punctuation to one key: 'München', 'munchen', 'MUENCHEN'. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[ßæœøłđðþı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/([aou])e+/g, '$1')
    .replace(/[\p{P}\s]+/gu, ' ')
    .trim();
}

/** Returns the normalized words of `text`. They hold only letters and digits. */
export function getSearchWords(text: string): string[] {
  return normalizeSearchText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}
