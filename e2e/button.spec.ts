import type { Page } from '@playwright/test';
import { createPlayer } from '../apps/server/test/backend/backendClient';
import { CLUB_FIELDS, createTestClub } from '../apps/server/test/clubs';
import { sendButtonPress, testNewButton } from './support/buttonActions';
import { expect, test } from './support/fixtures';
import { getButton, getScoreHalf, openNewMatch } from './support/phoneActions';
import { expectScreenScore, pairTableScreen } from './support/tableScreen';

let phone: Page;
let tableScreen: Page;

// Mara pairs a Puck.js for her side and an iTag for the other, and starts a match at a table with a screen.
test.beforeEach(async ({ openPage, openPhone }) => {
  const mara = await createPlayer({ displayName: 'Mara Keller' });
  const jonas = await createPlayer({ displayName: 'Jonas Weber' });
  const { clubId, tableId, tableCode, createPairingCode } = await createTestClub(mara);
  tableScreen = await pairTableScreen(await openPage(), await createPairingCode());

  phone = await openPhone({ player: mara, path: '/settings/devices' });
  for (const buttonKey of ['uartButton', 'iTag'] as const) {
    await testNewButton(phone, buttonKey);
    await getButton(phone, 'Finish pairing').click();
    await getButton(phone, 'Finish pairing').waitFor({ state: 'detached' });
  }
  await getButton(phone, 'Back').click();
  const table = { id: tableId, code: tableCode, label: 'Table 1', clubId, clubName: CLUB_FIELDS.name };
  await openNewMatch(phone, [mara], [jonas], { table });
  await expectScreenScore(tableScreen, ['Mara Keller 0', 'Jonas Weber 0']);
});

test('acceptance check 5: one press scores for the button’s side on the phone and the table screen', async () => {
  await getButton(phone, 'Fake devices').click();

  await phone.getByRole('group', { name: 'Score Button 4f2a' }).getByRole('button', { name: '1×' }).click();

  await expect(getScoreHalf(phone, 'Mara Keller')).toHaveAccessibleName(/1 point,/);
  await expectScreenScore(tableScreen, ['Mara Keller 1', 'Jonas Weber 0']);
});

test('after a restart of the app, each of two buttons scores for its own side', async () => {
  await phone.reload();
  await phone.getByLabel('Scoring button: connected').waitFor();

  await sendButtonPress(phone, 'single', 'iTag');
  await sendButtonPress(phone, 'single', 'uartButton');

  await expectScreenScore(tableScreen, ['Mara Keller 1', 'Jonas Weber 1']);
});
