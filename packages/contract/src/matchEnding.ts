import { getMatchDurationMs, getOpposingSide, type MatchState } from '@table-tennis/scoring';
import type { Match, MatchEnding } from './matches';

// A longer duration comes from a wrong device clock.
const MAX_DURATION_SECONDS = 24 * 60 * 60;

type EndedMatchFields = Pick<Match, 'status' | 'outcome' | 'games' | 'winningSide' | 'durationSeconds'>;

/** A complete match can only be confirmed; an incomplete one can only be retired from or abandoned. */
export function isEndingAllowed({ outcome }: MatchEnding, state: MatchState): boolean {
  return (state.winningSide !== null) === (outcome === 'completed');
}

/** The server stores these fields; a device shows the same ones while its ending is not uploaded yet. */
export function getEndedMatchFields({ outcome, retiringSide }: MatchEnding, state: MatchState): EndedMatchFields {
  return {
    status: outcome === 'abandoned' ? 'abandoned' : 'finished',
    outcome,
    games: state.games,
    winningSide: retiringSide === undefined ? state.winningSide : getOpposingSide(retiringSide),
    durationSeconds: Math.min(Math.round(getMatchDurationMs(state) / 1_000), MAX_DURATION_SECONDS),
  };
}
