import { countCharacters } from '@table-tennis/contract';
import type { CSSProperties } from 'react';

const MIN_SCALE = 0.55;

/** Shrinks text that is longer than `fittingLength` characters in proportion. Past the minimum size, it wraps. */
export function getFittedStyle(text: string, fittingLength: number): CSSProperties {
  const scale = Math.min(fittingLength / countCharacters(text), 1);
  return { fontSize: `${Math.max(scale, MIN_SCALE)}em` };
}
