import { getOpposingSide, getSideScore } from './score';
import type { Score, Side } from './types';

/** '11–7', or '11:7' in German, with `firstSide`'s count first. */
export function formatScore(score: Score, firstSide: Side, language: string): string {
  const separator = language === 'de' ? ':' : '–';
  return `${getSideScore(score, firstSide)}${separator}${getSideScore(score, getOpposingSide(firstSide))}`;
}

/** '07:12', or '1:07:12' from one hour on. */
export function formatElapsedTime(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(durationMs, 0) / 1_000);
  const hours = Math.floor(totalSeconds / 3_600);
  const minutesAndSeconds = `${padToTwoDigits(Math.floor(totalSeconds / 60) % 60)}:${padToTwoDigits(totalSeconds % 60)}`;
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
}

/** '0:48' */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.ceil(remainingMs / 1_000);
  return `${Math.floor(totalSeconds / 60)}:${padToTwoDigits(totalSeconds % 60)}`;
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
