import type { CreateMatchInput, Match, MatchPlayer, MatchTable, PlayerInput } from '@table-tennis/contract';
import { getOpposingSide, type MatchSetup } from '@table-tennis/scoring';

/** The placeholder for a player whose name this device does not have. */
const UNKNOWN_GUEST_NAME = '?';

/** `userId` is null for a guest. */
export type DraftPlayer = { userId: string | null; name: string };

export type MatchDraft = MatchSetup & {
  rated: boolean;
  sideA: DraftPlayer[];
  sideB: DraftPlayer[];
  table: MatchTable | null;
  conversationId: string | null;
};

type MatchOrigin = { id: string; creatorId: string | null; scoringDeviceId: string; createdAt: string };

/** Describes a match that the server has not seen yet. */
export function createLocalMatch(draft: MatchDraft, origin: MatchOrigin): Match {
  const hasGuest = [...draft.sideA, ...draft.sideB].some((player) => player.userId === null);
  return {
    ...draft,
    ...origin,
    sideA: draft.sideA.map(convertToMatchPlayer),
    sideB: draft.sideB.map(convertToMatchPlayer),
    rated: draft.rated && !hasGuest,
    unratedReason: draft.rated && hasGuest ? 'guest' : null,
    status: 'pending',
    outcome: null,
    games: [{ a: 0, b: 0 }],
    winningSide: null,
    isReversed: false,
    lastSeq: 0,
    scoringUserId: origin.creatorId,
    endedByUserId: null,
    umpireName: null,
    startedAt: null,
    durationSeconds: null,
  };
}

export function getCreateMatchInput(
  match: Match,
  tableOccupancy: CreateMatchInput['tableOccupancy'],
  nowMs: number,
): CreateMatchInput {
  const { table, conversationId, sideA, sideB, ...settings } = getMatchDraft(match);
  return {
    ...settings,
    matchId: match.id,
    sideA: sideA.map(convertToPlayerInput),
    sideB: sideB.map(convertToPlayerInput),
    scoringDeviceId: match.scoringDeviceId,
    createdAt: match.createdAt,
    sentAt: new Date(nowMs).toISOString(),
    tableCode: table?.code,
    tableOccupancy,
    conversationId: conversationId ?? undefined,
  };
}

/** Returns the settings that `match` was created with. */
export function getMatchDraft(match: Match): MatchDraft {
  const { type, bestOf, firstServingSide, table, conversationId } = match;
  return {
    type,
    bestOf,
    firstServingSide,
    table,
    conversationId,
    rated: match.rated || match.unratedReason !== null,
    sideA: match.sideA.map(convertToDraftPlayer),
    sideB: match.sideB.map(convertToDraftPlayer),
  };
}

/** The same players and settings, with the other side serving first. */
export function getRematchDraft(match: Match): MatchDraft {
  return { ...getMatchDraft(match), firstServingSide: getOpposingSide(match.firstServingSide) };
}

export function convertToMatchPlayer({ userId, name }: DraftPlayer): MatchPlayer {
  return { kind: userId === null ? 'guest' : 'user', userId, name, ratingChange: null };
}

function convertToDraftPlayer({ userId, name }: MatchPlayer): DraftPlayer {
  return { userId, name: name ?? UNKNOWN_GUEST_NAME };
}

function convertToPlayerInput({ userId, name }: DraftPlayer): PlayerInput {
  return userId === null ? { guestName: name } : { userId };
}
