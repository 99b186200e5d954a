import { deepStrictEqual, strictEqual } from 'node:assert';
import { getEffectiveEvents, hasEverReachedPointCount, replayMatch } from '@table-tennis/scoring';
import { selectMatchEvents } from '../../apps/server/src/features/matches/eventQueries';
import { selectMatch } from '../../apps/server/src/features/matches/matchQueries';
import type { TestServer } from '../../apps/server/test/testServer';
import { openMatch, performRandomAction, tapInput } from './actions';
import { createScenario, type Scenario } from './scenario';

const ACTION_COUNT = 60;
const CONVERGENCE_TIMEOUT_MS = 50_000;

function advanceClocks({ devices, watch }: Scenario, durationMs: number) {
  for (const { clock } of [...devices, watch]) clock.advanceBy(durationMs);
}

/** Gives requests that are under way the time of one database round trip, so that they overlap with later actions. */
function waitForRoundTrip({ server }: Scenario) {
  return server.context.pool.query('SELECT pg_sleep(0.002)');
}

async function waitForConvergence(scenario: Scenario) {
  const { devices, matchId, watch } = scenario;
  const deadlineMs = Date.now() + CONVERGENCE_TIMEOUT_MS;
  for (;;) {
    if (watch.hasPendingInputs()) watch.transmitReliably();
    const views = devices.map(({ store }) => store.getMatch(matchId));
    const summaries = views.map(
      (view) => `${view?.events.length} events, ${view?.match.status}, isUploaded ${view?.isUploaded}`,
    );
    if (views[0]?.isUploaded && new Set(summaries).size === 1 && !watch.hasPendingInputs()) return;
    if (Date.now() > deadlineMs) throw new Error(`The devices did not converge: ${summaries.join('; ')}`);
    await waitForRoundTrip(scenario);
  }
}

/** Ends the faults and reconnects every device, then finishes the match on the creator's phone if it is still open. */
async function finishWithoutFaults(scenario: Scenario) {
  const { devices, creatorPhone, matchId } = scenario;
  for (const device of devices) {
    device.network.setFaults(() => 'none');
    device.setOnline(false);
    device.setOnline(true);
  }
  await creatorPhone.store.uploadPendingMatches();
  // A match that is already complete when it uploads does not occupy the table, so the screen never shows it.
  if (!(await scenario.hasOccupiedTable())) devices.pop()?.stop();
  await Promise.all(devices.map((device) => openMatch(scenario, device)));
  await waitForConvergence(scenario);

  const getView = () => creatorPhone.store.getMatch(matchId);
  if (getView().hasEnded) return;
  if (getView().ownVersionState !== null) scenario.recordReplacedScore(creatorPhone);
  creatorPhone.store.takeOverScoring(matchId);
  while (getView().state.winningSide === null) {
    creatorPhone.clock.advanceBy(400);
    tapInput(scenario, creatorPhone, 'pointA');
  }
  creatorPhone.store.endMatch(matchId, { outcome: 'completed' });
  await waitForConvergence(scenario);
}

async function checkInvariants(scenario: Scenario) {
  const {
    server: { db },
    creator,
    opponent,
    matchId,
    devices,
    watch,
    recordedEventIds,
    reportedEventIds,
  } = scenario;
  const match = await selectMatch(db, matchId, creator.id);
  const events = await selectMatchEvents(db, matchId);

  for (const device of devices) {
    const view = device.store.getMatch(matchId);
    deepStrictEqual(view.state, replayMatch(match, events), "A device's score differs from the server's");
    strictEqual(view.match.winningSide, match.winningSide, "A device's winner differs from the server's");
    if (view.ownVersionState !== null) scenario.recordReplacedScore(device);
  }

  const enteredEventIds = new Set([...recordedEventIds, ...watch.enteredEventIds]);
  const duplicateEvents = events.filter((event) => event.type !== 'takeover' && !enteredEventIds.delete(event.id));
  deepStrictEqual(duplicateEvents, [], 'An input is in the log twice');

  const countedEventIds = new Set(getEffectiveEvents(events).map((event) => event.id));
  const isSilentlyDropped = (id: string) => !countedEventIds.has(id) && !reportedEventIds.has(id);
  deepStrictEqual([...recordedEventIds].filter(isSilentlyDropped), [], 'An input was dropped without a notice');
  strictEqual(
    watch.enteredEventIds.filter(isSilentlyDropped).length,
    watch.getRejectedInputCount(),
    "The watch's notice does not match its dropped inputs",
  );

  const players = await db
    .selectFrom('players')
    .select(['id', 'rating'])
    .where('id', 'in', [creator.id, opponent.id])
    .execute();
  const expectedRatings = { A: [1216, 1184], B: [1184, 1216], none: [1200, 1200] }[match.winningSide ?? 'none'];
  deepStrictEqual(
    [creator, opponent].map(({ id }) => players.find((player) => player.id === id).rating),
    expectedRatings,
    'The rating was not applied exactly once',
  );

  const quotaMonths = await db
    .selectFrom('quotaMonths')
    .select(['userId', 'usedMatchCount'])
    .where('userId', 'in', [creator.id, opponent.id])
    .where('usedMatchCount', '>', 0)
    .execute();
  const isRefunded = match.status === 'abandoned' && !hasEverReachedPointCount(match, events, 5);
  deepStrictEqual(
    quotaMonths,
    isRefunded ? [] : [{ userId: creator.id, usedMatchCount: 1 }],
    'The quota was not charged exactly once',
  );

  return {
    inputCount: recordedEventIds.size + watch.enteredEventIds.length,
    takeoverCount: events.filter((event) => event.type === 'takeover').length,
    reportedInputCount:
      [...reportedEventIds].filter((id) => !countedEventIds.has(id)).length + watch.getRejectedInputCount(),
  };
}

/**
 * Plays one match under faults, and throws if an invariant does not hold afterwards. `seed` fixes the random
 * choices; how requests interleave also depends on real timing.
 */
export async function simulateMatch(server: TestServer, seed: number) {
  const scenario = await createScenario(server, seed);
  try {
    for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
      advanceClocks(scenario, 400 + scenario.random.getInteger(2_000));
      performRandomAction(scenario);
      scenario.watch.transmitUnreliably();
      await waitForRoundTrip(scenario);
    }
    await finishWithoutFaults(scenario);
    return await checkInvariants(scenario);
  } finally {
    for (const device of scenario.devices) device.stop();
  }
}
