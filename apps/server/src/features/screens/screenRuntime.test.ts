import { createEvent, createPointEvents } from '@table-tennis/scoring/test';
import { expect, test, vi } from 'vitest';
import { CLUB_FIELDS } from '../../../test/clubs';
import { MATCH_TO_A, playMatch, startMatch } from '../../../test/matches';
import { SCREEN_WAIT_OPTIONS, startPairedScreen } from '../../../test/pairedScreen';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
const { createPlayer } = server;

const pollValue = (getValue: () => unknown) => expect.poll(getValue, SCREEN_WAIT_OPTIONS);

/** The screen takes over at 2–1, loses its connection and scores 2–2. */
async function startScreenWithUnsentPoint() {
  const screen = await startPairedScreen(server);
  await screen.getRuntime().requestTakeover(screen.matchId);
  await screen.dropConnection();
  screen.getRuntime().matchStore.recordInput(screen.matchId, { type: 'point', side: 'B' });
  return {
    ...screen,
    expectedSeq: screen.expectedSeq + 1,
    getUnsavedMatchIds: () => screen.getContentState().unsavedMatchIds,
  };
}

/** The server rejects the screen's point, because touch scoring was turned off during the outage. */
async function startScreenWithRejectedPoint() {
  const screen = await startScreenWithUnsentPoint();
  await screen.admin.api.tables.update({ tableId: screen.tableId, isTouchScoringEnabled: false });
  screen.restoreConnection();
  await vi.waitUntil(() => screen.getUnsavedMatchIds().includes(screen.matchId), SCREEN_WAIT_OPTIONS);
  return screen;
}

test('after a server restart the screen shows the points that it missed', async () => {
  const screenInstance = await server.startInstance();
  const { admin, matchId, expectedSeq, getView } = await startPairedScreen(server, screenInstance.url);
  await screenInstance.stop();
  await admin.api.matches.appendEvents({ matchId, expectedSeq, events: createPointEvents('BB') });

  await server.startInstance({ PORT: new URL(screenInstance.url).port });

  await pollValue(() => getView().state.currentGame).toEqual({ a: 2, b: 3 });
});

test('a reload without a server shows the last known score', async () => {
  const { matchId, getContentState, getView, dropConnection, reloadPage } = await startPairedScreen(server);
  await dropConnection();

  reloadPage();

  expect(getContentState().content.boards).toMatchObject([{ matchId }]);
  expect(getView().state.currentGame).toEqual({ a: 2, b: 1 });
});

test('the screen follows a change of the club’s language', async () => {
  const { admin, clubId, getContentState } = await startPairedScreen(server);

  await admin.api.clubs.update({ ...CLUB_FIELDS, clubId, language: 'it' });

  await pollValue(() => getContentState().content.language).toBe('it');
});

test('a takeover that failed to upload does not replace the points that the phone scored since', async () => {
  const { admin, matchId, expectedSeq, getRuntime, ...screen } = await startPairedScreen(server);
  await screen.dropConnection();
  await getRuntime().requestTakeover(matchId);
  await admin.api.matches.appendEvents({ matchId, expectedSeq, events: createPointEvents('BB') });

  screen.restoreConnection();
  await getRuntime().matchStore.uploadPendingMatches();

  expect(await screen.getServerGames()).toEqual([{ a: 2, b: 3 }]);
});

test('an unsent point is uploaded once after a reload', async () => {
  const screen = await startScreenWithUnsentPoint();

  screen.reloadPage();
  screen.restoreConnection();

  await pollValue(screen.getServerGames).toEqual([{ a: 2, b: 2 }]);
});

test('an unsent point is uploaded even though the table was released meanwhile', async () => {
  const screen = await startScreenWithUnsentPoint();

  await screen.admin.api.tables.release({ tableId: screen.tableId });
  screen.restoreConnection();

  await pollValue(screen.getServerGames).toEqual([{ a: 2, b: 2 }]);
});

test('an unsent point does not take the table from the next players’ unconfirmed result', async () => {
  const { admin, tableId, tableCode, getContentState, ...screen } = await startScreenWithUnsentPoint();
  await admin.api.tables.release({ tableId });
  const nextMatch = await startMatch(await createPlayer(), await createPlayer(), { tableCode, points: MATCH_TO_A });

  screen.restoreConnection();
  await vi.waitUntil(() => getContentState().content.boards[0].matchId === nextMatch.matchId, SCREEN_WAIT_OPTIONS);
  // Refreshes run one at a time, so the new label shows that the previous refresh has finished.
  await admin.api.tables.update({ tableId, label: 'Centre' });
  await vi.waitUntil(() => getContentState().content.boards[0].label === 'Centre', SCREEN_WAIT_OPTIONS);

  expect(await screen.getCurrentMatchId()).toBe(nextMatch.matchId);
});

test('a point for a match that the screen can no longer read is reported as unsaved', async () => {
  const { admin, matchId, expectedSeq, tableCode, ...screen } = await startScreenWithUnsentPoint();
  await admin.api.matches.finish({ matchId, expectedSeq, outcome: 'abandoned' });
  await playMatch(await createPlayer(), await createPlayer(), { tableCode });

  screen.restoreConnection();

  await pollValue(screen.getUnsavedMatchIds).toEqual([matchId]);
});

test('a replaced score is reported as unsaved once its match has left the table', async () => {
  const { admin, matchId, expectedSeq, tableId, ...screen } = await startScreenWithUnsentPoint();
  const events = [createEvent({ type: 'takeover', afterSeq: expectedSeq })];
  await admin.api.matches.appendEvents({ matchId, expectedSeq, events });
  screen.restoreConnection();
  await vi.waitUntil(() => screen.getView().ownVersionState, SCREEN_WAIT_OPTIONS);

  await admin.api.tables.release({ tableId });

  await pollValue(screen.getUnsavedMatchIds).toEqual([matchId]);
});

test('discarding a rejected point returns to the server’s score', async () => {
  const { matchId, getRuntime, getView } = await startScreenWithRejectedPoint();

  getRuntime().discardUnsavedScore(matchId);

  expect(getView()).toMatchObject({ isUploaded: true, state: { currentGame: { a: 2, b: 1 } } });
});

test('a rejected point is uploaded when touch scoring is turned on again', async () => {
  const { admin, tableId, getServerGames } = await startScreenWithRejectedPoint();

  await admin.api.tables.update({ tableId, isTouchScoringEnabled: true });

  await pollValue(getServerGames).toEqual([{ a: 2, b: 2 }]);
});

test('a match that has left the table is removed from the screen’s storage', async () => {
  const { admin, tableId, matchId, storage, getRuntime } = await startPairedScreen(server);
  await getRuntime().requestTakeover(matchId);

  await admin.api.tables.release({ tableId });

  await pollValue(() => storage.getAllKeys().join()).not.toContain(matchId);
});

test('an unpaired screen keeps nothing', async () => {
  const { pairScreen, storage, getRuntime } = await startPairedScreen(server);

  await pairScreen();

  await pollValue(getRuntime).toBeNull();
  expect(storage.getAllKeys()).toEqual([]);
});
