import type { Page } from '@playwright/test';
import { createPointEvents, getPointsForScore } from '@table-tennis/scoring/test';
import { createPlayer, getBackendUrl } from '../apps/server/test/backend/backendClient';
import { createTestClub } from '../apps/server/test/clubs';
import { MATCH_TO_A, startMatch } from '../apps/server/test/matches';
import { expect, test } from './support/fixtures';
import { getButton, tapPoint } from './support/phoneActions';
import {
  decodeQrCode,
  expectScreenScore,
  openIdleScreen,
  openLiveScreen,
  pairTableScreen,
  scanQrCode,
} from './support/tableScreen';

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

test('reloading at 7–5 shows 7–5', async ({ openPage }) => {
  const { tableScreen } = await openLiveScreen(await openPage(), getPointsForScore({ a: 7, b: 5 }));

  await tableScreen.reload();

  await expectScreenScore(tableScreen, ['Mara Keller 7', 'Jonas Weber 5']);
});

test('without a network the screen waits with the last score, and then catches up', async ({ openPage }) => {
  const { admin, matchId, expectedSeq, tableScreen } = await openLiveScreen(await openPage(), 'AAB');
  await expectScreenScore(tableScreen, ['Mara Keller 2', 'Jonas Weber 1']);

  await tableScreen.context().setOffline(true);
  await expect(tableScreen.getByText('Waiting for connection')).toBeVisible();
  await admin.api.matches.appendEvents({ matchId, expectedSeq, events: createPointEvents('BB') });
  await expectScreenScore(tableScreen, ['Mara Keller 2', 'Jonas Weber 1']);

  await tableScreen.context().setOffline(false);
  await expectScreenScore(tableScreen, ['Mara Keller 2', 'Jonas Weber 3']);
  await expect(tableScreen.getByText('Waiting for connection')).toBeHidden();
});

test('an unconfirmed result is shown beside the QR code for the next players', async ({ openPage }) => {
  const { tableCode, tableScreen } = await openLiveScreen(await openPage(), MATCH_TO_A);

  await expect(tableScreen.getByRole('heading', { name: 'Mara Keller' })).toBeVisible();
  expect(await decodeQrCode(tableScreen)).toBe(`${getBackendUrl()}/t/${tableCode}`);
});

test('a replaced screen says in its club’s language that it was unpaired', async ({ openPage }) => {
  const { createPairingCode, pairScreen } = await createTestClub(await createPlayer(), { language: 'de' });
  const tableScreen = await pairTableScreen(await openPage(), await createPairingCode());

  await pairScreen();

  await expect(tableScreen.getByText('Diese Anzeige wurde entkoppelt')).toBeVisible();
});

test('the hall view shows a new table and its match', async ({ openPage }) => {
  const { admin, clubId, createPairingCode } = await createTestClub(await createPlayer({ displayName: 'Mara Keller' }));
  const hallScreen = await pairTableScreen(await openPage(), await createPairingCode(null));

  const { code } = await admin.api.tables.create({ clubId, label: 'Table 2' });
  await startMatch(admin, await createPlayer({ displayName: 'Jonas Weber' }), { tableCode: code, points: 'AAAB' });

  await expect(hallScreen.getByRole('region', { name: 'Table 2' })).toHaveText(/Mara Keller03Jonas Weber01$/);
  await expect(hallScreen.getByRole('region', { name: 'Table 1' })).toContainText('Free');
});
