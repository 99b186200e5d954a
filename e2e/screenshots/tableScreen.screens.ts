import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { ScoringInput } from '@table-tennis/scoring';
import { createEvent, createPointEvents, getPointsForScore } from '@table-tennis/scoring/test';
import { createPlayer, createSessionFor, getBackendUrl } from '../../apps/server/test/backend/backendClient';
import { createTestClub } from '../../apps/server/test/clubs';
import { startMatch } from '../../apps/server/test/matches';
import { test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { getScreenHalf, pairTableScreen, replaceScreenScore } from '../support/tableScreen';
import { checkAccessibility, OUTPUT_DIRECTORY } from './captureScreen';

const DISPLAYS = {
  'tablet-7-portrait': { width: 600, height: 960 },
  'tablet-10': { width: 1024, height: 768 },
  tv: { width: 1280, height: 720 },
  ...(process.env.SCREENSHOTS === 'quick' ? {} : { 'tv-4k': { width: 3840, height: 2160 } }),
};
const DISTANT_CLUB = { city: 'Kiel', regionCode: 'DE-SH', latitude: 54.32, longitude: 10.13 };
const LONGEST_NAMES = ['Maximiliane-Theodora Oberhuber', 'Konstantinos Papadopoulos-Wald'];

async function captureDisplays(page: Page, name: string) {
  for (const [displayName, size] of Object.entries(DISPLAYS)) {
    await page.setViewportSize(size);
    await page.evaluate(() => document.fonts.ready.then(() => new Promise(requestAnimationFrame)));
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/table-screen/${name}.${displayName}.png` });
  }
  await page.setViewportSize(DISPLAYS.tv);
  await checkAccessibility(page, name);
}

function getPointsForGames(games: [number, number][]) {
  return games.map(([a, b]) => getPointsForScore({ a, b })).join('');
}

/** The options for a match whose points end now. */
function getLiveOptions(points: string) {
  return { points, startMs: Date.now() - points.length * 10_000 };
}

test('pairing, and the demo club’s screens', async ({ openPage }) => {
  const { api } = await createSessionFor('mara@example.com');
  const clubId = String((await api.me.get()).club?.id);
  const { tables } = await api.tables.list({ clubId });

  const unpairedScreen = await openPage();
  await unpairedScreen.goto(`${getBackendUrl()}/screen/`);
  await unpairedScreen.getByLabel('Pairing code').fill('K7M4 QX2D');
  await captureDisplays(unpairedScreen, 'pairing');
  await getButton(unpairedScreen, 'Pair screen').click();
  await unpairedScreen.getByRole('alert').waitFor();
  await captureDisplays(unpairedScreen, 'pairing-error');

  for (const [name, tableId] of Object.entries({ idle: tables[1].id, live: tables[2].id, hall: null })) {
    const { pairingCode } = await api.screens.createPairingCode({ clubId, tableId });
    const tableScreen = await pairTableScreen(await openPage(), pairingCode);
    await captureDisplays(tableScreen, name);

    await tableScreen.context().setOffline(true);
    await tableScreen.getByText('Waiting for connection').hover();
    await captureDisplays(tableScreen, `${name}-waiting`);
  }
});

test('a German best of 7 with the longest names and touch scoring', async ({ openPage }) => {
  const name = 'Tischtennisgemeinschaft Förde-Nord von 1921 e. V.';
  const club = await createTestClub(await createPlayer(), { ...DISTANT_CLUB, name, language: 'de' });
  const { admin, tableId, tableCode } = club;
  await admin.api.tables.update({ tableId, label: 'Wettkampftisch Mitte', isTouchScoringEnabled: true });
  const tableScreen = await pairTableScreen(await openPage(), await club.createPairingCode());
  await captureDisplays(tableScreen, 'long-idle');

  const sixGames = getPointsForGames([
    [11, 7],
    [9, 11],
    [12, 10],
    [13, 15],
    [11, 4],
    [10, 12],
  ]);
  const { matchId } = await startMatch(admin, admin, {
    ...getLiveOptions(sixGames),
    tableCode,
    type: 'doubles',
    bestOf: 7,
    sideA: LONGEST_NAMES.map((guestName) => ({ guestName })),
    sideB: [{ guestName: 'Jonas' }, { guestName: 'Sofia' }],
  });
  await tableScreen.getByRole('timer').waitFor();
  await captureDisplays(tableScreen, 'long-interval');

  const timeOut: ScoringInput = { type: 'timeOutCall', side: 'A' };
  const lastGame = createPointEvents(getPointsForGames([[11, 10]]), { startMs: Date.now() - 600_000 });
  const events = [...lastGame, createEvent(timeOut, { capturedAt: new Date().toISOString() })];
  await admin.api.matches.appendEvents({ matchId, expectedSeq: sixGames.length, events });
  await tableScreen.getByText('Auszeit').waitFor();
  await getButton(tableScreen, 'Hier zählen').click();
  await getButton(tableScreen, 'Rückgängig').click({ trial: true });
  await captureDisplays(tableScreen, 'long-time-out');

  await replaceScreenScore(tableScreen, 'Maximiliane-Theodora & Konstantinos', admin.api, matchId);
  await getButton(tableScreen, 'Stand übernehmen').click({ trial: true });
  await tableScreen.getByText('Warten auf Verbindung').waitFor({ state: 'detached' });
  await captureDisplays(tableScreen, 'long-replaced-score');
  await getButton(tableScreen, 'Stand übernehmen').click();
  await getButton(tableScreen, 'Ergebnis bestätigen').click({ trial: true });
  await captureDisplays(tableScreen, 'long-result');

  await club.pairScreen();
  await tableScreen.getByText('entkoppelt').waitFor();
  await captureDisplays(tableScreen, 'unpaired');
});

test('a result, and a hall of 16 tables', async ({ openPage }) => {
  const admin = await createPlayer({ displayName: 'Ida Petersen', tier: 'pro' });
  const club = await createTestClub(admin, { ...DISTANT_CLUB, name: 'TTC Förde' });
  const sideB = [{ guestName: 'Ole Hansen' }];
  const points = getPointsForGames([
    [11, 7],
    [9, 11],
    [12, 10],
  ]);
  await startMatch(admin, admin, { tableCode: club.tableCode, sideB, points });
  await captureDisplays(await pairTableScreen(await openPage(), await club.createPairingCode()), 'result');

  for (let tableNumber = 2; tableNumber <= 16; tableNumber += 1) {
    const table = await admin.api.tables.create({ clubId: club.clubId, label: `Table ${tableNumber}` });
    if (tableNumber % 5 === 0) continue;
    await startMatch(admin, admin, {
      ...getLiveOptions(
        getPointsForGames([
          [11, 8],
          [tableNumber % 11, tableNumber % 7],
        ]),
      ),
      tableCode: table.code,
      sideB: tableNumber % 3 === 0 ? [{ guestName: LONGEST_NAMES[0] }] : sideB,
    });
  }
  await captureDisplays(await pairTableScreen(await openPage(), await club.createPairingCode(null)), 'hall-large');
});

test('a score that cannot be saved', async ({ openPage }) => {
  const admin = await createPlayer({ displayName: 'Ida Petersen' });
  const { tableId, tableCode, createPairingCode } = await createTestClub(admin, { ...DISTANT_CLUB, name: 'TTC Förde' });
  await admin.api.tables.update({ tableId, isTouchScoringEnabled: true });
  await startMatch(admin, admin, { ...getLiveOptions('AABAB'), tableCode, sideB: [{ guestName: LONGEST_NAMES[0] }] });
  const tableScreen = await pairTableScreen(await openPage(), await createPairingCode());
  await getButton(tableScreen, 'Score here').click();
  await getButton(tableScreen, 'Undo').waitFor();
  await tableScreen.context().setOffline(true);
  await tableScreen.getByText('Waiting for connection').waitFor();
  await getScreenHalf(tableScreen, 'Ida Petersen').click();
  await admin.api.tables.update({ tableId, isTouchScoringEnabled: false });
  await tableScreen.context().setOffline(false);
  await getButton(tableScreen, 'Discard').click({ trial: true });
  await captureDisplays(tableScreen, 'unsaved-live');

  await admin.api.tables.release({ tableId });
  await tableScreen.getByText('Scan to start a match').waitFor();
  await captureDisplays(tableScreen, 'unsaved-idle');
  await getButton(tableScreen, 'Discard').click();
  await tableScreen.getByText('Not saved').waitFor({ state: 'detached' });
});

test('the landing pages in German, dark and 320 wide', async ({ openPage }) => {
  const page = await openPage({ viewport: { width: 320, height: 640 }, locale: 'de-DE', colorScheme: 'dark' });

  for (const [name, path] of Object.entries({ 'landing-club': `/clubs/${randomUUID()}`, 'landing-invalid': '/t/K7' })) {
    await page.goto(getBackendUrl() + path);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/table-screen/${name}.phone.png` });
    await checkAccessibility(page, name);
  }
});

test('the printable codes and the landing page', async ({ openPage }) => {
  const { api } = await createSessionFor('mara@example.com');
  const { url } = await api.tables.createCodeSheetLink({ clubId: String((await api.me.get()).club?.id) });
  const page = await openPage({ viewport: { width: 390, height: 844 } });

  for (const [name, pageUrl] of Object.entries({ landing: `${getBackendUrl()}/t/K7M4QX`, 'code-sheet': url })) {
    await page.goto(pageUrl);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/table-screen/${name}.phone.png` });
    await checkAccessibility(page, name);
  }
  await page.setViewportSize({ width: 720, height: 1040 });
  await page.emulateMedia({ media: 'print' });
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/table-screen/code-sheet.print.png` });
});
