import { MATCH_TO_A } from '../apps/server/test/matches';
import { expect, test } from './support/fixtures';
import { getButton } from './support/phoneActions';
import { getScreenHalf, openScoringScreen, replaceScreenScore } from './support/tableScreen';

test('a tap and an undo are stored as the screen’s events', async ({ openPage }) => {
  const { admin, matchId, tableScreen } = await openScoringScreen(await openPage(), '');

  await getScreenHalf(tableScreen, 'Jonas Weber').click();
  await getButton(tableScreen, 'Undo').click();

  await expect
    .poll(() => admin.api.matches.listEvents({ matchId, afterSeq: 0 }))
    .toMatchObject({
      events: [
        { sourceDevice: 'screen', type: 'takeover' },
        { sourceDevice: 'screen', type: 'point', side: 'B' },
        { sourceDevice: 'screen', type: 'undo' },
      ],
    });
});

test('“Use that score” uploads the point that a takeover replaced', async ({ openPage }) => {
  const { admin, matchId, tableScreen } = await openScoringScreen(await openPage(), 'A');
  await replaceScreenScore(tableScreen, 'Jonas Weber', admin.api, matchId);

  await getButton(tableScreen, 'Use that score').click();

  await expect.poll(() => admin.api.matches.get({ matchId })).toMatchObject({ games: [{ a: 1, b: 1 }] });
});

test('a match is finished on the screen', async ({ openPage }) => {
  const { admin, matchId, tableScreen } = await openScoringScreen(await openPage(), MATCH_TO_A.slice(1));

  await getScreenHalf(tableScreen, 'Mara Keller').click();
  await getButton(tableScreen, 'Confirm result').click();

  await expect.poll(() => admin.api.matches.get({ matchId })).toMatchObject({ status: 'finished', winningSide: 'A' });
});
