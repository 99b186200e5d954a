import type { Page } from '@playwright/test';
import { GAME_TO_A, GAME_TO_B, getPointsForScore } from '@table-tennis/scoring/test';
import { createPlayer, createSessionFor } from '../../apps/server/test/backend/backendClient';
import { playMatch } from '../../apps/server/test/matches';
import { test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { captureScreen, failRequests, stallRequests } from './captureScreen';

/** Scrolls at the smallest size that `captureScreen` uses, where there is the most room to scroll. */
async function scrollToHeading(phone: Page, name: string) {
  await phone.setViewportSize({ width: 320, height: 568 });
  await phone.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test('stats of a free player', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('mara@example.com'), path: '/stats' });
  await phone.getByText('Win rate by opponent').waitFor();
  await captureScreen(phone, 'statistics/filled');

  await scrollToHeading(phone, 'Under pressure');
  await captureScreen(phone, 'statistics/filled-end');

  await phone.getByRole('radio', { name: '1 year' }).click();
  await captureScreen(phone, 'statistics/needs-pro');
});

test('all-time stats with the cursor on a result', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('ana@example.com'), path: '/stats' });
  await phone.getByRole('radio', { name: 'All' }).click();
  await phone.getByText(/in total/).waitFor();
  await captureScreen(phone, 'statistics/all-time');

  const { x, y, width, height } = await phone.getByRole('slider').boundingBox();
  const devTools = await phone.context().newCDPSession(phone);
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
  });
  await phone.getByText(/· against/).waitFor();
  await captureScreen(phone, 'statistics/cursor');
});

for (const { state, beforeLoad, text } of [
  { state: 'empty', beforeLoad: undefined, text: 'No matches in this period' },
  { state: 'loading', beforeLoad: stallRequests('**/v1/me/statistics*'), text: '30 days' },
  { state: 'error', beforeLoad: failRequests(), text: 'Couldn’t load your stats' },
]) {
  test(`stats: ${state}`, async ({ openPhone }) => {
    const phone = await openPhone({ player: await createPlayer(), path: '/stats', beforeLoad });
    await phone.getByText(text).waitFor();
    await captureScreen(phone, `statistics/${state}`);
  });
}

test('highlights, picture, point analysis and head to head of a best of 7', async ({ openPhone }) => {
  const player = await createPlayer({ displayName: 'Ida Sommer', ratedMatchCount: 12, regionCode: 'DE-HH' });
  const opponent = await createPlayer({ displayName: 'Maximiliane-Theodora Oberhuber' });
  await playMatch(opponent, player);
  await playMatch(player, opponent);
  await playMatch(player, opponent);
  const { id: matchId } = await playMatch(player, opponent, {
    bestOf: 7,
    points:
      (getPointsForScore({ a: 11, b: 7 }) + getPointsForScore({ a: 10, b: 12 })).repeat(2) +
      GAME_TO_A +
      GAME_TO_B +
      'ABBABBAABBBAABABBAAAAA',
  });
  const phone = await openPhone({ player, path: `/matches/${matchId}/live` });
  await phone.getByText('Your best rating yet.').waitFor();
  await captureScreen(phone, 'statistics/result-highlights');

  await getButton(phone, 'Share result').click();
  await captureScreen(phone, 'statistics/share');
  await getButton(phone, 'Close').click();

  await getButton(phone, 'Details').click();
  await scrollToHeading(phone, 'Point by point');
  await captureScreen(phone, 'statistics/point-analysis');

  await getButton(phone, /^Maximiliane/).click();
  await scrollToHeading(phone, 'Head to head');
  await captureScreen(phone, 'statistics/head-to-head');
});
