import { randomUUID } from 'node:crypto';
import { createStoredValue } from '@table-tennis/client';
import { createManualClock, createMemoryStorage } from '@table-tennis/client/test';
import { ScreenContentSchema } from '@table-tennis/contract';
import { expect, onTestFinished, test } from 'vitest';
import { createScreenSession } from './screenSession';

const CREDENTIALS = { screenId: randomUUID(), screenToken: 'token' };
const IDLE_CONTENT = {
  clubName: 'TTC Isartal',
  language: 'en',
  topPlayers: [],
  ownTable: null,
  boards: [],
  serverTime: '2027-01-15T20:00:00.000Z',
};

/** Never opens. */
class FakeWebSocket extends EventTarget {
  close() {}
}

/** The server answers every request for the content with `contentResponse`. */
function setUpScreen(contentResponse: object) {
  const clock = createManualClock();
  const storage = createMemoryStorage();

  function loadPage() {
    const session = createScreenSession({
      baseUrl: 'http://127.0.0.1',
      fetch: async ({ method }) => Response.json(method === 'GET' ? contentResponse : CREDENTIALS),
      WebSocket: FakeWebSocket,
      generateEventId: randomUUID,
      clock,
      storage,
    });
    onTestFinished(() => session.state.getState().runtime?.stop());
    return session;
  }

  /** Advances the clock by a minute before each call of `getValue`. */
  const pollEachMinute = (getValue: () => unknown) =>
    expect.poll(
      () => {
        clock.advanceBy(60_000);
        return getValue();
      },
      { interval: 5, timeout: 10_000 },
    );

  return { storage, loadPage, pollEachMinute };
}

test('a screen stays paired after the browser has evicted its storage', async () => {
  const { storage, loadPage, pollEachMinute } = setUpScreen(IDLE_CONTENT);
  await loadPage().pairScreen('K7M4QX2D');

  for (const key of storage.getAllKeys()) storage.removeItem(key);

  await pollEachMinute(() => loadPage().state.getState().runtime).not.toBeNull();
});

test('a screen that cannot parse a new release’s content becomes idle despite its last known match', async () => {
  const { storage, loadPage, pollEachMinute } = setUpScreen({ format: 'unknown' });
  const boards = [{ tableId: randomUUID(), label: 'Table 1', matchId: randomUUID() }];
  const format = { schema: ScreenContentSchema, migrations: [] };
  createStoredValue(storage, `screen.${CREDENTIALS.screenId}.content`, format).write({ ...IDLE_CONTENT, boards });
  const session = loadPage();

  await session.pairScreen('K7M4QX2D');

  const { isIdle } = session.state.getState().runtime;
  expect(isIdle()).toBe(false);
  await pollEachMinute(isIdle).toBe(true);
});
