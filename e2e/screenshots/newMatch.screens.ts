import { createSessionFor } from '../../apps/server/test/backend/backendClient';
import { test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { captureScreen } from './captureScreen';

test('new match', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('mara@example.com'), path: '/new-match' });
  await getButton(phone, 'Add Jonas Weber').waitFor();
  await captureScreen(phone, 'new-match/no-opponent');

  await getButton(phone, 'Add Jonas Weber').click();
  await phone.getByText('Chance to win').waitFor();
  await captureScreen(phone, 'new-match/singles');

  await phone.getByRole('radio', { name: 'Doubles' }).click();
  await getButton(phone, 'Choose partner').click();
  await captureScreen(phone, 'new-match/picker');

  await phone.getByLabel('Player or guest name').fill('Max');
  await captureScreen(phone, 'new-match/picker-search');
  await getButton(phone, /^Maximiliane Oberhuber/).click();

  await getButton(phone, 'Choose opponent').click();
  await phone.context().setOffline(true);
  await phone.getByLabel('Player or guest name').fill('Uncle Bob');
  await phone.getByText('Search is unavailable').waitFor();
  await captureScreen(phone, 'new-match/picker-offline');

  await getButton(phone, /as a guest/).click();
  await captureScreen(phone, 'new-match/doubles-with-guest');
});
