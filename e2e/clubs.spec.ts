import { createPlayer } from '../apps/server/test/backend/backendClient';
import { expect, test } from './support/fixtures';
import { getButton } from './support/phoneActions';

test('a club is created from Home, with the region of the phone’s position', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer({ regionCode: 'DE-HH' }) });

  await getButton(phone, /^Find your club/).click();
  await getButton(phone, 'Create a club').click();
  await phone.getByLabel('Club name', { exact: true }).fill('TTC Au');
  await getButton(phone, 'Use my location').click();
  await phone.getByLabel('Town or district').fill('Au');
  await getButton(phone, 'Create club').click();

  await expect(phone.getByText('Au · Bavaria')).toBeVisible();
});
