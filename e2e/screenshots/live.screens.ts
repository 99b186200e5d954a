import { getPointsForScore } from '@table-tennis/scoring/test';
import { createPlayer } from '../../apps/server/test/backend/backendClient';
import { test } from '../support/fixtures';
import { getButton, openNewMatch, recordPoints, tapPoint } from '../support/phoneActions';
import { captureScreen } from './captureScreen';
import { holdLongTimers } from './holdLongTimers';

function getPointsForGames(...games: [number, number][]) {
  return games.map(([a, b]) => getPointsForScore({ a, b })).join('');
}

function createOpponents() {
  return Promise.all([
    createPlayer({ displayName: 'Mira Kessler', rating: 1330 }),
    createPlayer({ displayName: 'Jan Winter', rating: 1241 }),
  ]);
}

test('live singles and result', async ({ openPhone }) => {
  const [mira, jan] = await createOpponents();
  const phone = await openPhone({ player: mira });
  const matchId = await openNewMatch(phone, [mira], [jan]);
  await recordPoints(phone, getPointsForGames([11, 7], [9, 11], [12, 10], [10, 9]));
  await captureScreen(phone, 'live/match-point');

  await getButton(phone, 'Match options').click();
  await captureScreen(phone, 'live/options');
  await getButton(phone, 'Retire').click();
  await captureScreen(phone, 'live/retire');
  await getButton(phone, 'Keep playing').click();

  await getButton(phone, 'Match options').click();
  await getButton(phone, 'Time-out: Jan').click();
  await captureScreen(phone, 'live/time-out');

  await tapPoint(phone, 'Mira Kessler');
  await captureScreen(phone, 'live/complete');

  await getButton(phone, 'Confirm result').click();
  await getButton(phone, /1342/).waitFor();
  await captureScreen(phone, 'live/result-won');

  const opponentPhone = await openPhone({ player: jan, path: `/matches/${matchId}/live` });
  await getButton(opponentPhone, /1229/).waitFor();
  await captureScreen(opponentPhone, 'live/result-lost');
});

test('live doubles, offline', async ({ openPhone }) => {
  const [mira, jan] = await createOpponents();
  const lea = await createPlayer({ displayName: 'Lea Brandt' });
  const maximiliane = await createPlayer({ displayName: 'Maximiliane Hohenstein-Waldeck' });
  const phone = await openPhone({ player: mira });
  await openNewMatch(phone, [mira, lea], [jan, maximiliane], { bestOf: 7 });
  await phone.context().setOffline(true);
  await recordPoints(phone, getPointsForGames([11, 8]));
  await captureScreen(phone, 'live/landscape-interval', { isLandscape: true });
  await captureScreen(phone, 'live/interval');

  await recordPoints(phone, getPointsForGames([7, 4]));
  await captureScreen(phone, 'live/landscape-offline', { isLandscape: true });
  await captureScreen(phone, 'live/doubles-offline');

  await getButton(phone, 'Match options').click();
  await getButton(phone, 'Correct the serve').click();
  await captureScreen(phone, 'live/serve-correction');
  await getButton(phone, 'Done').click();

  await recordPoints(phone, 'AAAA' + getPointsForGames([9, 11], [10, 12], [11, 5], [12, 14], [13, 11]));
  await captureScreen(phone, 'live/landscape-complete', { isLandscape: true });
  await getButton(phone, 'Confirm result').click();
  await captureScreen(phone, 'live/result-pending');
});

test('hints in the deciding game', async ({ openPhone }) => {
  const [mira, jan] = await createOpponents();
  const phone = await openPhone({ player: mira });
  const matchId = await openNewMatch(phone, [mira], [jan], { bestOf: 7 });
  await recordPoints(phone, getPointsForGames([11, 7], [9, 11], [12, 10], [12, 14], [11, 3], [10, 12], [4, 3]));
  await captureScreen(phone, 'live/seventh-game');

  await recordPoints(phone, 'A');
  await captureScreen(phone, 'live/change-ends-at-5');

  await phone.evaluate((id) => {
    const matchStore = window.preview.runtime.user.getState()?.matchStore;
    matchStore?.recordInput(id, { type: 'point', side: 'B' });
    matchStore?.recordInput(id, { type: 'point', side: 'B' }, { sourceDevice: 'watch', deviceId: 'watch-1' });
  }, matchId);
  await captureScreen(phone, 'live/counted-twice');
  await captureScreen(phone, 'live/landscape-counted-twice', { isLandscape: true });
});

test('coin toss against a guest', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer({ displayName: 'Mira Kessler' }), path: '/new-match' });
  await getButton(phone, 'Choose opponent').click();
  await phone.getByLabel('Player or guest name').fill('Bob Marsh');
  await getButton(phone, /as a guest/).click();
  await phone.getByRole('radio', { name: 'Toss a coin' }).click();
  await holdLongTimers(phone);
  await getButton(phone, 'Start match').click();
  await phone.getByText(/^Coin toss/).waitFor();
  await captureScreen(phone, 'live/coin-toss');
});

test('two phones', async ({ openPhone }) => {
  const [mira, jan] = await createOpponents();
  const phone = await openPhone({ player: mira });
  await openNewMatch(phone, [mira], [jan]);
  await recordPoints(phone, getPointsForGames([11, 7], [6, 6]));

  const opponentPhone = await openPhone({ player: jan });
  await opponentPhone.getByText('6–6').waitFor();
  await captureScreen(opponentPhone, 'live/home-card');
  await getButton(opponentPhone, /^Follow it live/).click();
  await captureScreen(opponentPhone, 'live/landscape-following', { isLandscape: true });
  await captureScreen(opponentPhone, 'live/following');

  await phone.context().setOffline(true);
  await recordPoints(phone, 'AA');
  await getButton(opponentPhone, 'Score on this phone').click();
  await tapPoint(opponentPhone, 'Jan Winter');
  await getButton(opponentPhone, 'Match options').click();
  await getButton(opponentPhone, 'Abandon match').click();
  await captureScreen(opponentPhone, 'live/abandon');
  await phone.context().setOffline(false);
  await phone.getByText('Which one is right?').waitFor();
  await captureScreen(phone, 'live/score-conflict');

  await getButton(opponentPhone, 'Abandon match').click();
  await phone.getByText('This phone has a different score').waitFor();
  await captureScreen(phone, 'live/ended-elsewhere');
});

test('rejected upload', async ({ openPhone }) => {
  const [mira, jan] = await createOpponents();
  const phone = await openPhone({ player: mira });
  await openNewMatch(phone, [mira], [jan], { bestOf: 3, conversationId: 'not-a-uuid' });
  await recordPoints(phone, getPointsForGames([11, 7], [11, 9]));
  await getButton(phone, 'Confirm result').click();
  await phone.getByText('This match couldn’t be synced').waitFor();
  await captureScreen(phone, 'live/result-rejected');

  await getButton(phone, 'Done').click();
  await getButton(phone, /Sync failed/).waitFor();
  await captureScreen(phone, 'live/home-rejected');

  await getButton(phone, /Sync failed/).click();
  await getButton(phone, 'Discard this phone’s score').click();
  await captureScreen(phone, 'live/discard-rejected');
  await getButton(phone, 'Discard').click();
  await phone.getByText('No matches yet').waitFor();
});
