import { OpenAPIHandler } from '@orpc/openapi/fetch';
import { implement } from '@orpc/server';
import { createRequestError, type ApiClient } from '@table-tennis/client';
import { apiContract, type CurrentUser, type Match } from '@table-tennis/contract';
import { renderApp } from './renderApp';
import { createTestAdapters } from './testAdapters';

type Handler<Route> = Route extends (input: infer Input) => Promise<infer Output>
  ? (input: Input) => Output | Promise<Output>
  : never;
export type RouteHandlers = {
  [Group in keyof ApiClient]?: { [Name in keyof ApiClient[Group]]?: Handler<ApiClient[Group][Name]> };
};

export const CURRENT_USER: CurrentUser = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'mara@example.com',
  displayName: 'Mara Keller',
  level: 'club',
  countryCode: 'DE',
  regionCode: 'DE-BY',
  language: 'en',
  timeZone: 'Europe/Berlin',
  shareLocation: false,
  club: null,
  rating: 1342,
  ratedMatchCount: 20,
  recentRatings: [1330, 1342],
  tier: 'free',
  remainingMatchCount: 7,
  quotaResetsAt: '2099-01-01T00:00:00.000Z',
};

export const OPPONENT_ID = '00000000-0000-4000-8000-000000000002';

export const FINISHED_MATCH: Match = {
  id: '00000000-0000-4000-8000-000000000003',
  type: 'singles',
  bestOf: 3,
  firstServingSide: 'A',
  sideA: [{ kind: 'user', userId: CURRENT_USER.id, name: 'Mara Keller', ratingChange: { before: 1330, after: 1342 } }],
  sideB: [{ kind: 'user', userId: OPPONENT_ID, name: 'Jonas Weber', ratingChange: { before: 1241, after: 1229 } }],
  rated: true,
  unratedReason: null,
  status: 'finished',
  outcome: 'completed',
  games: [
    { a: 11, b: 7 },
    { a: 11, b: 9 },
  ],
  winningSide: 'A',
  isReversed: false,
  lastSeq: 0,
  creatorId: CURRENT_USER.id,
  scoringDeviceId: 'another-phone',
  scoringUserId: CURRENT_USER.id,
  endedByUserId: CURRENT_USER.id,
  umpireName: null,
  table: null,
  conversationId: null,
  createdAt: '2027-01-05T18:00:00.000Z',
  startedAt: '2027-01-05T18:01:00.000Z',
  durationSeconds: 900,
};

/** A handler for a screen's loading state. */
export const respondNever = () => new Promise<never>(() => undefined);

/** A handler for a screen's error state. */
export function respondWithServerError(): never {
  throw createRequestError('INTERNAL_SERVER_ERROR', 'Internal server error');
}

const DEFAULT_HANDLERS: RouteHandlers = {
  me: { get: () => CURRENT_USER },
  matches: { listOpen: () => ({ matches: [] }), listHistory: () => ({ matches: [], nextCursor: null }) },
  players: { listSuggestions: () => ({ recentPlayers: [], recentGuestNames: [], clubMembers: [] }) },
};

/** Never connects, so a screen gets its data from the handlers alone. */
class UnconnectedWebSocket extends EventTarget {
  readyState = 0;
  close() {
    this.readyState = 3;
  }
}

/** Serves fixture rows through the API contract, which validates them. A route without a handler answers NOT_FOUND. */
export function createInMemoryAdapters(handlers: RouteHandlers) {
  const procedures = implement(apiContract);
  const router = {};
  for (const [group, routes] of [...Object.entries(DEFAULT_HANDLERS), ...Object.entries(handlers)]) {
    for (const [name, getResponse] of Object.entries(routes)) {
      router[`${group}.${name}`] = procedures[group][name].handler(({ input }) => getResponse(input));
    }
  }
  const handler = new OpenAPIHandler(router);

  return createTestAdapters({
    WebSocket: UnconnectedWebSocket,
    fetch: async (request) => (await handler.handle(request)).response ?? new Response(null, { status: 404 }),
  });
}

/** Renders `url` for CURRENT_USER on fixture rows. Use it for a screen's states, and the real server for flows. */
export function renderWithFixtures(
  url: string,
  handlers: RouteHandlers = {},
  adapters = createInMemoryAdapters(handlers),
) {
  return renderApp({ url, adapters, player: { ...CURRENT_USER, token: 'fixture-token' } });
}
