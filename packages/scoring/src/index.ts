export * from './format';
export { getRemainingBreakMs } from './hints';
export { hasEverReachedPointCount } from './pointCount';
export * from './pointStatistics';
export { getMatchDurationMs, replayMatch } from './replayMatch';
export { countGamesWon, getGameWinner, getOpposingSide, getSideScore, SIDES } from './score';
export { getEffectiveEvents } from './takeover';
export type * from './types';
