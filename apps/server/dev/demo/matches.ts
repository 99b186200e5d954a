import { randomUUID } from 'node:crypto';
import { replayMatch, type MatchEvent, type MatchSetup } from '@table-tennis/scoring';
import seedrandom from 'seedrandom';
import type { ServerContext } from '../../src/context';
import { appendMatchEvents } from '../../src/features/matches/appendMatchEvents';
import { createMatch } from '../../src/features/matches/createMatch';
import { finishMatch } from '../../src/features/matches/finishMatch';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/time';
import { createContextAt } from './pastContext';
import { DEMO_PROFILES, type DemoPlayerKey, type DemoPlayers } from './players';

type Lineup = { sideA: [DemoPlayerKey, ...DemoPlayerKey[]]; sideB: DemoPlayerKey[] };

const EVENING_AGES_IN_DAYS = [150, 120, 95, 70, 56, 42, 35, 28, 25, 21, 18, 14, 11, 7, 5, 3, 2, 1];
const MARA_OPPONENTS: DemoPlayerKey[] = [
  'theo',
  'sofia',
  'jonas',
  'luca',
  'ana',
  'max',
  'camille',
  'yusuf',
  'emil',
  'greta',
  'chen',
  'nora',
  'diego',
  'paul',
  'lena',
];
const DEMO_DEVICE_ID = 'demo-phone';

/** Plays a round-robin over several months through the real services, with the same results on every run. */
export async function loadDemoMatches(context: ServerContext, players: DemoPlayers): Promise<void> {
  const getRandom = seedrandom('demo');
  for (const [eveningIndex, ageInDays] of EVENING_AGES_IN_DAYS.entries()) {
    const eveningStart = addMilliseconds(context.clock.getNow(), -ageInDays * DAY_MS);
    if (eveningIndex % 4 === 2) {
      const lineup: Lineup = { sideA: ['lena', 'mara'], sideB: ['jonas', 'sofia'] };
      await playDemoMatch(
        createContextAt(context, addMilliseconds(eveningStart, -HOUR_MS)),
        players,
        lineup,
        getRandom,
      );
    }
    for (const lineup of getRoundRobinLineups(eveningIndex)) {
      await playDemoMatch(createContextAt(context, eveningStart), players, lineup, getRandom);
    }
  }
}

/** The circle method: Mara keeps her position and the others rotate by one each round. */
function getRoundRobinLineups(roundIndex: number): Lineup[] {
  const offset = roundIndex % MARA_OPPONENTS.length;
  const circle: DemoPlayerKey[] = ['mara', ...MARA_OPPONENTS.slice(offset + 1), ...MARA_OPPONENTS.slice(0, offset + 1)];
  const opponents = circle.splice(circle.length / 2).reverse();
  return circle.map((player, index) => ({ sideA: [player], sideB: opponents.slice(index, index + 1) }));
}

async function playDemoMatch(
  context: ServerContext,
  players: DemoPlayers,
  lineup: Lineup,
  getRandom: () => number,
): Promise<void> {
  const matchId = randomUUID();
  const creatorId = players.getUserId(lineup.sideA[0]);
  const setup: MatchSetup = {
    type: lineup.sideA.length === 1 ? 'singles' : 'doubles',
    bestOf: 5,
    firstServingSide: getRandom() < 0.5 ? 'A' : 'B',
  };
  await createMatch(context, creatorId, {
    ...setup,
    matchId,
    rated: true,
    sideA: lineup.sideA.map((key) => ({ userId: players.getUserId(key) })),
    sideB: lineup.sideB.map((key) => ({ userId: players.getUserId(key) })),
    scoringDeviceId: DEMO_DEVICE_ID,
    tableOccupancy: 'none',
  });

  const pointProbabilityOfSideA = 0.5 + (getStrength(lineup.sideA) - getStrength(lineup.sideB)) / 2_500;
  const events: MatchEvent[] = [];
  let time = context.clock.getNow();
  for (let state = replayMatch(setup, events); state.winningSide === null; state = replayMatch(setup, events)) {
    const serveAdvantage = state.servingPlayer.side === 'A' ? 0.06 : -0.06;
    const side = getRandom() < pointProbabilityOfSideA + serveAdvantage ? 'A' : 'B';
    time = addMilliseconds(time, (12 + getRandom() * 20) * SECOND_MS);
    events.push({
      type: 'point',
      side,
      id: randomUUID(),
      sourceDevice: 'phone',
      deviceId: DEMO_DEVICE_ID,
      capturedAt: time.toISOString(),
    });
  }

  const endContext = createContextAt(context, addMilliseconds(time, MINUTE_MS));
  await appendMatchEvents(endContext, creatorId, { matchId, expectedSeq: 0, events });
  await finishMatch(
    endContext,
    { kind: 'user', id: creatorId },
    { matchId, expectedSeq: events.length, outcome: 'completed' },
  );
}

/** Mara plays above her initial rating, so that her rating chart rises. */
function getStrength(side: DemoPlayerKey[]): number {
  let totalStrength = 0;
  for (const key of side) totalStrength += DEMO_PROFILES[key].initialRating + (key === 'mara' ? 250 : 0);
  return totalStrength / side.length;
}
