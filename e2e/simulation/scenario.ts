import { createStoredValue } from '@table-tennis/client';
import { getEffectiveEvents } from '@table-tennis/scoring';
import { insertTableWithScreen } from '../../apps/server/test/insertTableWithScreen';
import { DAY_MS, HOUR_MS } from '../../apps/server/src/time';
import type { TestServer } from '../../apps/server/test/testServer';
import { getOwnVersionEvents, matchRecordFormat } from '../../packages/client/src/matches/matchRecord';
import { buildDraft, createDevice, type Device } from '../sync/device';
import { createRandom } from './random';
import { createSimulatedWatch } from './simulatedWatch';

const CLOCK_ERRORS_MS = [0, 0, 1_700, -HOUR_MS, 5 * HOUR_MS, -45 * DAY_MS, 400 * DAY_MS];

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** One match with two phones, a watch and a button on the first phone, and a table screen. Every clock may be wrong. */
export async function createScenario(server: TestServer, seed: number) {
  const random = createRandom(`actions-${seed}`);
  const getDeviceTimeMs = () => server.context.clock.getNow().getTime() + random.chooseItem(CLOCK_ERRORS_MS);
  const [creator, opponent] = await Promise.all([server.createPlayer(), server.createPlayer()]);
  const code = String(seed).padStart(6, '0');
  const { clubId, tableId, screenToken } = await insertTableWithScreen(server.db, code);
  const table = { id: tableId, code, label: 'Table 1', clubId, clubName: 'Club' };

  const devices = [creator, opponent, { id: null, token: screenToken }].map(({ id, token }, deviceIndex) => {
    const device = createDevice({ baseUrl: server.url, token, userId: id, startMs: getDeviceTimeMs() });
    const faultRandom = createRandom(`faults-${seed}-${deviceIndex}`);
    device.network.setFaults(() =>
      faultRandom.chooseKey({ none: 17, loseRequest: 1, loseResponse: 1, duplicateRequest: 1 }),
    );
    return device;
  });
  const [creatorPhone] = devices;
  creatorPhone.setOnline(random.chooseKey({ online: 4, offline: 1 }) === 'online');
  const matchId = creatorPhone.store.createMatch({ ...buildDraft(creator, opponent), table });
  const watch = createSimulatedWatch(creatorPhone, creator.id, getDeviceTimeMs(), random);
  watch.transmitReliably();

  /** The inputs from a phone, the button or the screen that the device accepted. */
  const recordedEventIds = new Set<string>();
  /** The events of every replaced score that a device has shown to its player. */
  const reportedEventIds = new Set<string>();

  function recordReplacedScore(device: Device) {
    const record = createStoredValue(device.storage, `match.${matchId}`, matchRecordFormat).read();
    for (const { id } of getEffectiveEvents(getOwnVersionEvents(record, record.ownVersion))) reportedEventIds.add(id);
  }

  async function hasOccupiedTable() {
    const { currentMatchId, previousMatchId } = await server.db
      .selectFrom('clubTables')
      .selectAll()
      .where('id', '=', table.id)
      .executeTakeFirstOrThrow();
    return (currentMatchId ?? previousMatchId) === matchId;
  }

  return {
    hasOccupiedTable,
    server,
    random,
    creator,
    opponent,
    matchId,
    devices,
    creatorPhone,
    watch,
    recordedEventIds,
    reportedEventIds,
    recordReplacedScore,
  };
}
