import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createMatchStore } from '@table-tennis/client';
import { buildMatchDraft, createManualClock, createMemoryStorage } from '@table-tennis/client/test';
import { createStore } from 'zustand/vanilla';
import { createFakeBluetooth } from '../dev/fakes/bluetooth';
import { startButtonService } from '../src/features/buttons/buttonService';
import { startDeviceRegistry } from '../src/features/devices/deviceRegistry';

const RALLY_DURATION_MS = 5_000;
const TIME_STEP_MS = 500;

export const OWN_PLAYER = { userId: randomUUID(), name: 'Mara' };
export const OTHER_PLAYER = { userId: randomUUID(), name: 'Jonas' };

/** The button service with a real match store, on a phone whose requests get no answer. */
export function setUpButtonService() {
  const stallRequest = () => new Promise(() => undefined);
  const clock = createManualClock();
  const adapters = { bluetooth: createFakeBluetooth(clock), clock, generateId: randomUUID };
  const context = {
    adapters,
    userId: OWN_PLAYER.userId,
    storage: createMemoryStorage(),
    api: { matches: { create: stallRequest }, devices: { save: stallRequest, delete: stallRequest } },
    realtime: { status: createStore(() => ({ isConnected: false })) },
  };
  const matchStore = createMatchStore({ ...context, ...adapters, deviceId: 'phone-1', sourceDevice: 'phone' });
  const deviceRegistry = startDeviceRegistry(context);
  const noticeTypes = [];
  const startService = () =>
    startButtonService({ ...context, matchStore, deviceRegistry, onNotice: ({ type }) => noticeTypes.push(type) });
  const service = startService();

  async function pairButton(button, side) {
    const protocol = button.name.includes('iTAG') ? 'iTag' : 'uart';
    service.pairButton({ peripheralId: button.id, name: button.name, protocol, side, batteryPercent: null });
    await flushPromises();
    return service.pairings.getState().at(-1).deviceId;
  }

  function startMatch(overrides = {}) {
    return matchStore.createMatch(buildMatchDraft({ sideA: [OWN_PLAYER], sideB: [OTHER_PLAYER], ...overrides }));
  }

  /** Sends each press, one rally apart. */
  function sendPresses(button, kinds) {
    for (const kind of kinds) {
      button.sendPress(kind);
      clock.advanceBy(RALLY_DURATION_MS);
    }
  }

  /** Also runs the promise callbacks before, between and after the timers. */
  async function advanceTime(durationMs) {
    await flushPromises();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
      clock.advanceBy(TIME_STEP_MS);
      await flushPromises();
    }
  }

  /** Sends the clicks with no time between them, and waits until their gesture has ended. */
  async function sendITagClicksTogether(clickCount) {
    for (let index = 0; index < clickCount; index += 1) adapters.bluetooth.iTag.sendBytes([0x01]);
    await advanceTime(2_000);
  }

  const getGames = () => matchStore.getCurrentMatch()?.state.games;
  return {
    ...adapters,
    storage: context.storage,
    matchStore,
    deviceRegistry,
    service,
    noticeTypes,
    startService,
    pairButton,
    startMatch,
    sendPresses,
    sendITagClicksTogether,
    advanceTime,
    getGames,
  };
}
