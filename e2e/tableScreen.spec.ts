import type { Page } from '@playwright/test';
import { createEvent, createPointEvents, GAME_TO_A, getPointsForScore } from '@table-tennis/scoring/test';
import { createPlayer, getBackendUrl } from '../apps/server/test/backend/backendClient';
import { CLUB_FIELDS, createTestClub } from '../apps/server/test/clubs';
import { MATCH_TO_A, startMatch } from '../apps/server/test/matches';
import { UPDATE_CHECK_INTERVAL_MS } from '../apps/table-screen/src/updates';
import { expect, test } from './support/fixtures';
import { getButton, getScoreHalf, tapPoint } from './support/phoneActions';
import {
  decodeQrCode,
  expectScreenScore,
  getScreenHalf,
  pairTableScreen,
  replaceScreenScore,
  scanQrCode,
} from './support/tableScreen';

async function openIdleScreen(page: Page) {
  const club = await createTestClub(await createPlayer({ displayName: 'Mara Keller' }));
  return { ...club, tableScreen: await pairTableScreen(page, await club.createPairingCode()) };
}

/** Shows a best of 3 between Mara, who is side A and the admin, and Jonas. */
async function openLiveScreen(page: Page, points: string) {
  const setup = await openIdleScreen(page);
  const jonas = await createPlayer({ displayName: 'Jonas Weber' });
  const position = await startMatch(setup.admin, jonas, { tableCode: setup.tableCode, points });
  return { ...setup, position, matchId: position.matchId };
}

/** From 1–0, the screen scores a point for Jonas offline, and meanwhile a phone takes over. */
async function openScreenWithReplacedScore(page: Page) {
  const setup = await openLiveScreen(page, 'A');
  await setup.admin.api.tables.update({ tableId: setup.tableId, isTouchScoringEnabled: true });
  await getButton(page, 'Score here').click();
  await replaceScreenScore(page, 'Jonas Weber', setup.admin.api, setup.matchId);
  await page.getByText('This screen had 1–1 (0–0)').waitFor();
  return setup;
}

async function addGuest(phone: Page, slotName: string, guestName: string) {
  await getButton(phone, slotName).first().click();
  await phone.getByLabel('Player or guest name').fill(guestName);
  await getButton(phone, /as a guest/).click();
}

test('acceptance check 6: scanning the idle screen and starting doubles shows the team names and 0–0', async ({
  openPage,
  openPhone,
}) => {
  const { admin, tableScreen } = await openIdleScreen(await openPage());
  const phone = await openPhone({ player: admin });

  await getButton(phone, 'Scan table').click();
  await scanQrCode(phone, await decodeQrCode(tableScreen));
  await phone.getByRole('radio', { name: 'Doubles' }).click();
  await addGuest(phone, 'Choose partner', 'Lena');
  await addGuest(phone, 'Choose opponent', 'Jonas');
  await addGuest(phone, 'Choose opponent', 'Sofia');
  await getButton(phone, 'Start match').click();

  await expectScreenScore(tableScreen, ['Mara & Lena 0', 'Jonas & Sofia 0']);

  await test.step('a point on the phone reaches the screen', async () => {
    await tapPoint(phone, 'Jonas & Sofia');
    await expectScreenScore(tableScreen, ['Mara & Lena 0', 'Jonas & Sofia 1']);
  });
});

test('two phones that start at one table at once get one match and one error', async ({ openPhone }) => {
  const { tableCode } = await createTestClub(await createPlayer());
  const phones = [];
  for (const guestName of ['Lena', 'Sofia']) {
    const phone = await openPhone({ player: await createPlayer(), path: `/t/${tableCode}` });
    await addGuest(phone, 'Choose opponent', guestName);
    phones.push(phone);
  }

  const outcomes = await Promise.all(
    phones.map(async (phone) => {
      await getButton(phone, 'Start match').click();
      return phone.getByText(/^(Game 1$|Another match has just started)/).textContent();
    }),
  );

  expect(outcomes.sort()).toEqual([expect.stringMatching(/^Another match has just started on this table/), 'Game 1']);
});

test('an admin pairs a screen with the code from Manage tables', async ({ openPage, openPhone }) => {
  const { admin, clubId, tableId } = await createTestClub(await createPlayer());
  const phone = await openPhone({ player: admin, path: `/clubs/${clubId}/tables/${tableId}` });
  await getButton(phone, 'Show pairing code').click();

  await pairTableScreen(await openPage(), await phone.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText());

  await getButton(phone, 'Done').click();
  await expect(phone.getByText('Screen connected')).toBeVisible();
});

test('the scoring phone’s table screen icon follows the screen’s connection', async ({ openPage, openPhone }) => {
  const { admin, matchId, tableScreen } = await openLiveScreen(await openPage(), 'A');
  const phone = await openPhone({ player: admin, path: `/matches/${matchId}/live` });
  await getButton(phone, 'Score on this phone').click();
  await expect(phone.getByLabel('Table screen: connected')).toBeVisible();

  await tableScreen.close();

  await expect(phone.getByLabel('Table screen: disconnected')).toBeVisible();
});

test('reloading at 7–5 shows 7–5', async ({ openPage }) => {
  const { tableScreen } = await openLiveScreen(await openPage(), getPointsForScore({ a: 7, b: 5 }));

  await tableScreen.reload();

  await expectScreenScore(tableScreen, ['Mara Keller 7', 'Jonas Weber 5']);
});

test('without a network the screen waits with the last score, and then catches up', async ({ openPage }) => {
  const { admin, position, tableScreen } = await openLiveScreen(await openPage(), 'AAB');
  await expectScreenScore(tableScreen, ['Mara Keller 2', 'Jonas Weber 1']);

  await tableScreen.context().setOffline(true);
  await expect(tableScreen.getByText('Waiting for connection')).toBeVisible();
  await admin.api.matches.appendEvents({ ...position, events: createPointEvents('BB') });
  await expectScreenScore(tableScreen, ['Mara Keller 2', 'Jonas Weber 1']);

  await tableScreen.context().setOffline(false);
  await expectScreenScore(tableScreen, ['Mara Keller 2', 'Jonas Weber 3']);
  await expect(tableScreen.getByText('Waiting for connection')).toBeHidden();
});

test('the halves change with the players’ ends', async ({ openPage }) => {
  const { tableScreen } = await openLiveScreen(await openPage(), `${GAME_TO_A}A`);

  await expectScreenScore(tableScreen, ['Jonas Weber 0', 'Mara Keller 1']);
});

test('the mirror setting swaps the halves', async ({ openPage }) => {
  const { admin, tableId, tableScreen } = await openLiveScreen(await openPage(), 'A');

  await admin.api.tables.update({ tableId, isMirrored: true });

  await expectScreenScore(tableScreen, ['Jonas Weber 0', 'Mara Keller 1']);
});

test('a time-out shows its countdown', async ({ openPage }) => {
  const { admin, position, tableScreen } = await openLiveScreen(await openPage(), 'A');

  const timeOut = createEvent({ type: 'timeOutCall', side: 'B' }, { capturedAt: new Date().toISOString() });
  await admin.api.matches.appendEvents({ ...position, events: [timeOut] });

  await expect(tableScreen.getByText('Time-out: Jonas Weber')).toBeVisible();
  await expect(tableScreen.getByRole('timer')).toHaveText(/^[01]:\d\d$/);
});

test('points and an undo on the screen reach the phone', async ({ openPage, openPhone }) => {
  const { admin, tableId, matchId, tableScreen } = await openLiveScreen(await openPage(), 'A');
  const phone = await openPhone({ player: admin, path: `/matches/${matchId}/live` });
  await admin.api.tables.update({ tableId, isTouchScoringEnabled: true });

  await getButton(tableScreen, 'Score here').click();
  await getScreenHalf(tableScreen, 'Jonas Weber').click();
  await getScreenHalf(tableScreen, 'Mara Keller').click();
  await expect(getScoreHalf(phone, 'Mara Keller')).toHaveAccessibleName(/2 points/);
  await getButton(tableScreen, 'Undo').click();

  await expect(getScoreHalf(phone, 'Mara Keller')).toHaveAccessibleName(/1 point,/);
  await expect(getScoreHalf(phone, 'Jonas Weber')).toHaveAccessibleName(/1 point,/);
  const { events } = await admin.api.matches.listEvents({ matchId, afterSeq: 1 });
  expect(events.map((event) => event.sourceDevice)).toEqual(['screen', 'screen', 'screen', 'screen']);
});

test('“Use that score” uploads the point that a takeover replaced', async ({ openPage }) => {
  const { admin, matchId, tableScreen } = await openScreenWithReplacedScore(await openPage());

  await getButton(tableScreen, 'Use that score').click();

  await expect.poll(() => admin.api.matches.get({ matchId })).toMatchObject({ games: [{ a: 1, b: 1 }] });
});

test('“Score here” returns only after the replaced score is discarded', async ({ openPage }) => {
  const { tableScreen } = await openScreenWithReplacedScore(await openPage());
  await expect(getButton(tableScreen, 'Score here')).toBeHidden();

  await getButton(tableScreen, 'Discard').click();

  await expect(getButton(tableScreen, 'Score here')).toBeVisible();
});

test('a match is finished on the screen', async ({ openPage }) => {
  const { admin, tableId, matchId, tableScreen } = await openLiveScreen(await openPage(), MATCH_TO_A.slice(1));
  await tableScreen.getByText('Match point').waitFor();
  await admin.api.tables.update({ tableId, isTouchScoringEnabled: true });

  await getButton(tableScreen, 'Score here').click();
  await getScreenHalf(tableScreen, 'Mara Keller').click();
  await getButton(tableScreen, 'Confirm result').click();

  await expect.poll(() => admin.api.matches.get({ matchId })).toMatchObject({ status: 'finished', winningSide: 'A' });
});

test('an unconfirmed result is shown beside the QR code for the next players', async ({ openPage }) => {
  const { tableCode, tableScreen } = await openLiveScreen(await openPage(), MATCH_TO_A);

  await expect(tableScreen.getByRole('heading', { name: 'Mara Keller' })).toBeVisible();
  expect(await decodeQrCode(tableScreen)).toBe(`${getBackendUrl()}/t/${tableCode}`);
});

test('the screen changes to the club’s language', async ({ openPage }) => {
  const { admin, clubId, tableScreen } = await openIdleScreen(await openPage());

  await admin.api.clubs.update({ ...CLUB_FIELDS, clubId, language: 'it' });

  await expect(tableScreen.getByText('Scansiona per giocare')).toBeVisible();
});

test('a replaced screen says that it was unpaired', async ({ openPage }) => {
  const { pairScreen, tableScreen } = await openIdleScreen(await openPage());

  await pairScreen();

  await expect(tableScreen.getByText('This screen was unpaired')).toBeVisible();
});

test('the hall view shows a new table and its match', async ({ openPage }) => {
  const { admin, clubId, createPairingCode } = await createTestClub(await createPlayer({ displayName: 'Mara Keller' }));
  const hallScreen = await pairTableScreen(await openPage(), await createPairingCode(null));

  const { code } = await admin.api.tables.create({ clubId, label: 'Table 2' });
  await startMatch(admin, await createPlayer({ displayName: 'Jonas Weber' }), { tableCode: code, points: 'AAAB' });

  await expect(hallScreen.getByRole('region', { name: 'Table 2' })).toHaveText(/Mara Keller03Jonas Weber01$/);
  await expect(hallScreen.getByRole('region', { name: 'Table 1' })).toContainText('Free');
});

test('an idle screen reloads when the server offers another build', async ({ openPage }) => {
  const page = await openPage();
  await page.clock.install();
  await openIdleScreen(page);
  await page.route('**/build.json', async (route) => {
    const manifest = await (await route.fetch()).text();
    await route.fulfill({ body: manifest.replace('.js"', '-next.js"') });
  });

  const reload = page.waitForEvent('load');
  await page.clock.fastForward(UPDATE_CHECK_INTERVAL_MS);
  await reload;

  await expect(page.getByText('Scan to start a match')).toBeVisible();
});

test('an idle screen that runs the current build does not reload', async ({ openPage }) => {
  const page = await openPage();
  await page.clock.install();
  await openIdleScreen(page);
  await page.evaluate(() => document.body.setAttribute('data-load', 'first'));

  for (let checkIndex = 0; checkIndex < 2; checkIndex += 1) {
    const response = page.waitForResponse('**/build.json');
    await page.clock.fastForward(UPDATE_CHECK_INTERVAL_MS);
    await (await response).finished();
  }

  await expect(page.locator('body')).toHaveAttribute('data-load', 'first');
});

test('the corner button enters full screen', async ({ openPage }) => {
  const { tableScreen } = await openIdleScreen(await openPage());

  await getButton(tableScreen, 'Full screen').click();

  await expect.poll(() => tableScreen.evaluate(() => document.fullscreenElement?.tagName)).toBe('HTML');
});

test('the screen scores without the APIs that old browsers and plain HTTP lack', async ({ openPage }) => {
  const page = await openPage();
  await page.addInitScript(() => {
    const missingApis: [object, string[]][] = [
      [window, ['structuredClone', 'TransformStream', 'TextDecoderStream']],
      [Array.prototype, ['at', 'findLast', 'findLastIndex', 'toSorted', 'toReversed', 'with']],
      [String.prototype, ['at', 'isWellFormed']],
      [Object, ['hasOwn', 'groupBy']],
      [Promise, ['withResolvers', 'try']],
      [AbortSignal, ['timeout', 'any']],
      [AbortSignal.prototype, ['throwIfAborted', 'reason']],
      [URL, ['canParse', 'parse']],
      [URLSearchParams.prototype, ['size']],
      [Crypto.prototype, ['randomUUID']],
      [Navigator.prototype, ['wakeLock']],
    ];
    for (const [owner, names] of missingApis) for (const name of names) Reflect.deleteProperty(owner, name);
  });
  const { admin, tableId, matchId } = await openLiveScreen(page, '');
  await admin.api.tables.update({ tableId, isTouchScoringEnabled: true });

  await getButton(page, 'Score here').click();
  await getScreenHalf(page, 'Jonas Weber').click();

  await expect.poll(() => admin.api.matches.get({ matchId })).toMatchObject({ games: [{ a: 0, b: 1 }] });
});
