import { createPlayer, createSessionFor } from '../../apps/server/test/backend/backendClient';
import { playMatch } from '../../apps/server/test/matches';
import { test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { captureScreen } from './captureScreen';

test("the demo player's doubles result to confirm", async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('mara@example.com') });
  await phone.setViewportSize({ width: 320, height: 568 });
  await getButton(phone, 'Dispute').evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'disputes/home-doubles');
});

test('invented results, and their dispute', async ({ openPhone }) => {
  const player = await createPlayer({ displayName: 'Ida Sommer', regionCode: 'DE-HH' });
  const creator = await createPlayer({ displayName: 'Konstantin Papadopoulos' });
  await Promise.all(Array.from({ length: 4 }, () => playMatch(creator, player)));
  const phone = await openPhone({ player });
  await phone.setViewportSize({ width: 320, height: 568 });
  await getButton(phone, '2 more results to confirm').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'disputes/home-many');

  await getButton(phone, 'Dispute').first().click();
  await getButton(phone, 'This match never happened').click();
  await captureScreen(phone, 'disputes/dispute-all');
});

test('a result to confirm, and its dispute', async ({ openPhone }) => {
  const player = await createPlayer({ displayName: 'Ida Sommer', ratedMatchCount: 12, regionCode: 'DE-HH' });
  await playMatch(await createPlayer({ displayName: 'Konstantin Papadopoulos' }), player);
  const phone = await openPhone({ player });
  await phone.setViewportSize({ width: 320, height: 568 });
  await getButton(phone, 'Dispute').evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await captureScreen(phone, 'disputes/home');

  await getButton(phone, /^Konstantin/)
    .first()
    .click();
  await phone.getByText('You can dispute it until').waitFor();
  await captureScreen(phone, 'disputes/match-detail');

  await getButton(phone, 'Dispute').click();
  await captureScreen(phone, 'disputes/confirmation');

  await getButton(phone, 'Dispute result').click();
  await phone.getByText('Its rating changes are reversed').waitFor();
  await captureScreen(phone, 'disputes/disputed');
});
