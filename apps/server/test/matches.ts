import { randomUUID } from 'node:crypto';
import type { CreateMatchInput } from '@table-tennis/contract';
import { createPointEvents, GAME_TO_A, GAME_TO_B } from '@table-tennis/scoring/test';
import type { TestPlayer } from './testServer';

/** Point notation of a whole best-of-3 match. */
export const MATCH_TO_A = GAME_TO_A + GAME_TO_A;
export const MATCH_TO_B = GAME_TO_B + GAME_TO_B;

type MatchOptions = Partial<CreateMatchInput> & { points?: string; startMs?: number };

export function buildMatchInput(
  creator: { id: string },
  opponent: { id: string },
  overrides: Partial<CreateMatchInput> = {},
): CreateMatchInput {
  return {
    matchId: randomUUID(),
    type: 'singles',
    bestOf: 3,
    firstServingSide: 'A',
    rated: true,
    sideA: [{ userId: creator.id }],
    sideB: [{ userId: opponent.id }],
    scoringDeviceId: 'phone-1',
    tableOccupancy: 'ifFree',
    ...overrides,
  };
}

/** Creates a rated best-of-3 singles match with `creator` as side A, and appends `points`. */
export async function startMatch(
  creator: TestPlayer,
  opponent: { id: string },
  { points = '', startMs, ...overrides }: MatchOptions = {},
) {
  const { id: matchId } = await creator.api.matches.create(buildMatchInput(creator, opponent, overrides));
  if (points !== '')
    await creator.api.matches.appendEvents({ matchId, expectedSeq: 0, events: createPointEvents(points, { startMs }) });
  return { matchId, expectedSeq: points.length };
}

/** Plays and confirms a match. By default, `creator` wins 2–0. */
export async function playMatch(creator: TestPlayer, opponent: { id: string }, options: MatchOptions = {}) {
  const position = await startMatch(creator, opponent, { points: MATCH_TO_A, ...options });
  return creator.api.matches.finish({ ...position, outcome: 'completed' });
}
