import { randomUUID } from 'node:crypto';
import type { ClubFields, ManagedTable } from '@table-tennis/contract';
import type { MatchEvent, Side } from '@table-tennis/scoring';
import type { ServerContext } from '../../src/context';
import { createClub } from '../../src/features/clubs/clubs';
import { answerJoinRequest, requestToJoin } from '../../src/features/clubs/joinRequests';
import { updateMember } from '../../src/features/clubs/membership';
import { appendMatchEvents } from '../../src/features/matches/appendMatchEvents';
import { createMatch } from '../../src/features/matches/createMatch';
import { createTable } from '../../src/features/tables/tableManagement';
import { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } from '../../src/time';
import { createContextAt } from './pastContext';
import type { DemoPlayerKey, DemoPlayers } from './players';

type DemoClub = Pick<ClubFields, 'name' | 'latitude' | 'longitude'> & {
  founder: DemoPlayerKey;
  members: DemoPlayerKey[];
  tableCount: number;
};

type LiveMatch = {
  tableLabel: string;
  creator: DemoPlayerKey;
  opponent: DemoPlayerKey;
  games: [number, number][];
};

const MAIN_CLUB: DemoClub = {
  name: 'TTC Isartal',
  latitude: 48.1301,
  longitude: 11.5772,
  founder: 'mara',
  members: ['lena', 'jonas', 'ana', 'theo', 'emil', 'sofia', 'nora', 'chen'],
  tableCount: 6,
};

const NEARBY_CLUB: DemoClub = {
  name: 'Topspin Schwabing',
  latitude: 48.1668,
  longitude: 11.5739,
  founder: 'paul',
  members: ['greta'],
  tableCount: 3,
};

const LIVE_MATCHES: LiveMatch[] = [
  {
    tableLabel: 'Table 1',
    creator: 'ana',
    opponent: 'emil',
    games: [
      [11, 8],
      [7, 4],
    ],
  },
  {
    tableLabel: 'Table 3',
    creator: 'theo',
    opponent: 'sofia',
    games: [
      [11, 7],
      [9, 11],
      [12, 10],
      [10, 9],
    ],
  },
  { tableLabel: 'Table 4', creator: 'nora', opponent: 'chen', games: [[2, 5]] },
];

const CLUB_AGE_IN_DAYS = 400;
const DAYS_BETWEEN_JOINS = 25;
const RALLY_DURATION_MS = 22 * SECOND_MS;
const LIVE_MATCH_LIFETIME_MS = 8 * HOUR_MS;
const DEMO_DEVICE_ID = 'demo-phone';

export async function loadDemoClubs(context: ServerContext, players: DemoPlayers): Promise<void> {
  const { clubId, tables } = await createDemoClub(context, players, MAIN_CLUB);
  await createDemoClub(context, players, NEARBY_CLUB);
  await updateMember(context, players.getUserId('mara'), { clubId, userId: players.getUserId('lena'), isAdmin: true });
  await requestToJoin(createContextDaysAgo(context, 1), players.getUserId('max'), clubId);
  await requestToJoin(context, players.getUserId('yusuf'), clubId);

  for (const table of tables) {
    const liveMatch = LIVE_MATCHES.find(({ tableLabel }) => tableLabel === table.label);
    if (liveMatch !== undefined) await startLiveMatch(context, players, liveMatch, table.code);
  }
  // Nobody scores these matches, so their tables would be released after 15 minutes.
  await context.db
    .updateTable('clubTables')
    .from('matches')
    .set((expression) => ({
      observedSeq: expression.ref('matches.lastSeq'),
      lastActivityAt: addMilliseconds(context.clock.getNow(), LIVE_MATCH_LIFETIME_MS),
    }))
    .whereRef('matches.id', '=', 'clubTables.currentMatchId')
    .execute();
}

function createContextDaysAgo(context: ServerContext, dayCount: number): ServerContext {
  return createContextAt(context, addMilliseconds(context.clock.getNow(), -dayCount * DAY_MS));
}

async function createDemoClub(
  context: ServerContext,
  players: DemoPlayers,
  { founder, members, tableCount, ...fields }: DemoClub,
): Promise<{ clubId: string; tables: ManagedTable[] }> {
  const adminId = players.getUserId(founder);
  const { id: clubId } = await createClub(createContextDaysAgo(context, CLUB_AGE_IN_DAYS), adminId, {
    ...fields,
    city: 'Munich',
    regionCode: 'DE-BY',
    language: 'en',
  });

  for (const [index, key] of members.entries()) {
    const joinContext = createContextDaysAgo(context, CLUB_AGE_IN_DAYS - (index + 1) * DAYS_BETWEEN_JOINS);
    const userId = players.getUserId(key);
    await requestToJoin(joinContext, userId, clubId);
    await answerJoinRequest(joinContext, adminId, { clubId, userId, isApproved: true });
  }

  const tables: ManagedTable[] = [];
  for (let tableNumber = 1; tableNumber <= tableCount; tableNumber += 1) {
    tables.push(await createTable(context, adminId, { clubId, label: `Table ${tableNumber}` }));
  }
  return { clubId, tables };
}

async function startLiveMatch(
  context: ServerContext,
  players: DemoPlayers,
  { creator, opponent, games }: LiveMatch,
  tableCode: string,
): Promise<void> {
  const matchId = randomUUID();
  const creatorId = players.getUserId(creator);
  await createMatch(context, creatorId, {
    matchId,
    type: 'singles',
    bestOf: 5,
    firstServingSide: 'A',
    rated: true,
    sideA: [{ userId: creatorId }],
    sideB: [{ userId: players.getUserId(opponent) }],
    scoringDeviceId: DEMO_DEVICE_ID,
    tableCode,
    tableOccupancy: 'required',
  });

  const rallyWinners = games.flatMap(getRallyWinners);
  const events = rallyWinners.map((side, index): MatchEvent => {
    const capturedAt = addMilliseconds(context.clock.getNow(), (index - rallyWinners.length) * RALLY_DURATION_MS);
    const origin = { id: randomUUID(), deviceId: DEMO_DEVICE_ID, capturedAt: capturedAt.toISOString() };
    return { ...origin, sourceDevice: 'phone', type: 'point', side };
  });
  await appendMatchEvents(context, creatorId, { matchId, expectedSeq: 0, events });
}

/** The sides alternate until one has all its points. */
function getRallyWinners([pointsOfA, pointsOfB]: [number, number]): Side[] {
  const winners: Side[] = [];
  for (let index = 0; index < Math.max(pointsOfA, pointsOfB); index += 1) {
    if (index < pointsOfA) winners.push('A');
    if (index < pointsOfB) winners.push('B');
  }
  return winners;
}
