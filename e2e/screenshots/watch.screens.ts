import type { Page } from '@playwright/test';
import { GAME_TO_A, getPointsForScore } from '@table-tennis/scoring/test';
import { createPlayer } from '../../apps/server/test/backend/backendClient';
import { test } from '../support/fixtures';
import { getButton, openNewMatch, recordPoints } from '../support/phoneActions';
import { captureScreen, OUTPUT_DIRECTORY } from './captureScreen';

function getWatchFace(phone: Page) {
  return phone.getByRole('group', { name: 'Watch face' });
}

async function tapWatch(phone: Page, name: string) {
  await getWatchFace(phone).getByRole('button', { name }).click();
  await phone.evaluate(() => window.preview.adapters.watch.advanceClock(10_000));
}

async function captureWatch(phone: Page, name: string, expectedText: string) {
  await getWatchFace(phone).getByText(expectedText).waitFor();
  await phone.screenshot({ path: `${OUTPUT_DIRECTORY}/watch/fake-${name}.png` });
}

test('watch settings', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/settings/devices' });
  await phone.getByText('Score from your wrist').waitFor();
  await captureScreen(phone, 'watch/not-paired');
  await phone.evaluate(() => window.preview.adapters.watch.setStatus('appNotInstalled'));
  await captureScreen(phone, 'watch/app-not-installed');

  await phone.evaluate(() => window.preview.adapters.watch.setStatus('reachable'));
  await captureScreen(phone, 'watch/connected');
  await phone.evaluate(() => window.preview.adapters.watch.setBatteryPercent(9));
  await phone.evaluate(() => window.preview.adapters.watch.setStatus('unreachable'));
  await captureScreen(phone, 'watch/disconnected');

  await getButton(phone, /^Apple Watch/).click();
  await getButton(phone, 'Forget device').click();
  await getButton(phone, 'Forget device').click();
  await getButton(phone, 'Pair watch again').waitFor();
  await captureScreen(phone, 'watch/forgotten');
});

test('fake watch', async ({ openPhone }) => {
  const nora = await createPlayer({ displayName: 'Nora Lindt' });
  const paul = await createPlayer({ displayName: 'Paul Adler' });
  const phone = await openPhone({ player: nora });
  await openNewMatch(phone, [nora], [paul], { bestOf: 3 });
  await getButton(phone, 'Fake devices').click();
  await getButton(phone, 'Open the watch app').click();
  await recordPoints(phone, GAME_TO_A + getPointsForScore({ a: 9, b: 8 }));
  await captureWatch(phone, 'score', 'Games 1–0');

  await phone.getByRole('switch', { name: 'Watch in range' }).click();
  await tapWatch(phone, 'Point for Nora');
  await tapWatch(phone, 'Point for Paul');
  await captureWatch(phone, 'out-of-range', '2 waiting');

  await recordPoints(phone, 'BA');
  await phone.getByRole('switch', { name: 'Watch in range' }).click();
  await captureWatch(phone, 'not-counted', 'Taps not counted: 2');

  await tapWatch(phone, 'OK');
  await tapWatch(phone, 'Point for Nora');
  await captureWatch(phone, 'confirm', 'Confirm result');
  await tapWatch(phone, 'Confirm result');
  await captureWatch(phone, 'result', 'Rating +16');
});
