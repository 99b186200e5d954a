import { expect, type Page } from '@playwright/test';
import type { ApiClient } from '@table-tennis/client';
import { createEvent } from '@table-tennis/scoring/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { createPlayer, getBackendUrl } from '../../apps/server/test/backend/backendClient';
import { createTestClub } from '../../apps/server/test/clubs';
import { startMatch } from '../../apps/server/test/matches';

/** Loads the table screen in `page`, types `pairingCode`, and waits for the club's content. */
export async function pairTableScreen(page: Page, pairingCode: string) {
  await page.goto(`${getBackendUrl()}/screen`);
  await page.getByLabel('Pairing code').fill(pairingCode);
  await page.getByRole('button', { name: 'Pair screen' }).click();
  await page.getByLabel('Pairing code').waitFor({ state: 'detached' });
  await page.getByRole('main').waitFor();
  return page;
}

export async function openIdleScreen(page: Page) {
  const club = await createTestClub(await createPlayer({ displayName: 'Mara Keller' }));
  return { ...club, tableScreen: await pairTableScreen(page, await club.createPairingCode()) };
}

/** Shows a best of 3 between Mara, who is side A and the admin, and Jonas. */
export async function openLiveScreen(page: Page, points: string) {
  const setup = await openIdleScreen(page);
  const jonas = await createPlayer({ displayName: 'Jonas Weber' });
  return { ...setup, ...(await startMatch(setup.admin, jonas, { tableCode: setup.tableCode, points })) };
}

/** Like `openLiveScreen`, with the screen as the scoring device. */
export async function openScoringScreen(page: Page, points: string) {
  const setup = await openLiveScreen(page, points);
  await setup.admin.api.tables.update({ tableId: setup.tableId, isTouchScoringEnabled: true });
  await page.getByRole('button', { name: 'Score here' }).click();
  return setup;
}

/** Decodes the QR code from the pixels that the screen shows. */
export async function decodeQrCode(tableScreen: Page) {
  await tableScreen.getByRole('img', { name: 'QR code of this table' }).waitFor();
  const { data, width, height } = PNG.sync.read(await tableScreen.screenshot());
  const qrCode = jsQR(new Uint8ClampedArray(data), width, height);
  if (qrCode === null) throw new Error('The screenshot holds no readable QR code');
  return qrCode.data;
}

/** Holds a QR code with `text` in front of the phone's fake camera. */
export async function scanQrCode(phone: Page, text: string) {
  await phone.waitForFunction(() => window.preview.adapters.camera.isRunning());
  await phone.evaluate((qrText) => window.preview.adapters.camera.showQrCode(qrText), text);
}

export function getScreenHalf(tableScreen: Page, sideName: string) {
  return tableScreen.getByRole('button', { name: new RegExp(`^${sideName} \\d`) });
}

/** After the screen's takeover, taps a point for `sideName` offline and lets the phone of `api` take over without it. */
export async function replaceScreenScore(tableScreen: Page, sideName: string, api: ApiClient, matchId: string) {
  const listEvents = async () => (await api.matches.listEvents({ matchId, afterSeq: 0 })).events;
  await expect(getScreenHalf(tableScreen, sideName)).toBeEnabled();
  await tableScreen.context().setOffline(true);
  await tableScreen.locator('.connection-banner').waitFor();
  await getScreenHalf(tableScreen, sideName).click();

  const afterSeq = (await listEvents()).length;
  const events = [createEvent({ type: 'takeover', afterSeq })];
  await api.matches.appendEvents({ matchId, expectedSeq: afterSeq, events });
  await tableScreen.context().setOffline(false);
}

/** Each element of `expectedHalves` is a name and its points, such as 'Mara Keller 7', from left to right. */
export async function expectScreenScore(tableScreen: Page, expectedHalves: [string, string]) {
  const halves = tableScreen.getByRole('button', { name: /^\D+ \d+/ });
  for (const [index, expectedHalf] of expectedHalves.entries()) {
    await expect(halves.nth(index)).toHaveAccessibleName(new RegExp(`^${expectedHalf}\\b`));
  }
}
