import { createPlayer, createSessionFor, runSql } from '../../apps/server/test/backend/backendClient';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { captureScreen, failRequests, stallRequests } from './captureScreen';

test('rankings of a club member', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('mara@example.com'), path: '/rankings' });
  await phone.getByText(/^\d+ ranked/).waitFor();
  await captureScreen(phone, 'rankings/club');
});

test('rankings with the own row far down', async ({ openPhone }) => {
  await runSql(`
    WITH created_users AS (INSERT INTO users (created_at) SELECT now() FROM generate_series(1, 1400) RETURNING id)
    INSERT INTO players (id, display_name, level, country_code, region_code, rating, rated_match_count)
    SELECT id, (ARRAY['Anna-Katharina Oberhuber-Maier', 'Bo Li', 'Konstantin Papadopoulos'])[1 + number % 3],
           'casual', 'AT', 'AT-9', 1000 - number / 2, 5 + number % 200
    FROM (SELECT id, row_number() OVER () AS number FROM created_users) AS numbered_users`);
  const profile = { displayName: 'Ida Sommer', countryCode: 'AT', regionCode: 'AT-9' };
  const player = await createPlayer({ ...profile, rating: 291, ratedMatchCount: 8 });
  const phone = await openPhone({ player, path: '/rankings' });
  await phone.getByText(/points behind/).waitFor();
  await captureScreen(phone, 'rankings/pinned');

  await phone.mouse.move(200, 500);
  await expect(async () => {
    await phone.mouse.wheel(0, 600);
    await expect(getButton(phone, /^Rank [7-9]\d:/).first()).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await captureScreen(phone, 'rankings/third-page');
});

test('rankings of a new player', async ({ openPhone }) => {
  const player = await createPlayer({ ratedMatchCount: 2, regionCode: 'DE-MV' });
  const phone = await openPhone({ player, path: '/rankings' });
  await phone.getByText('Nobody is ranked here yet').waitFor();
  await captureScreen(phone, 'rankings/empty');

  await phone.getByRole('radio', { name: 'World' }).click();
  await phone.getByText('Worldwide').waitFor();
  await captureScreen(phone, 'rankings/provisional');

  await phone.getByRole('radio', { name: 'Club' }).click();
  await captureScreen(phone, 'rankings/no-club');
});

test('rankings while loading', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/rankings', beforeLoad: stallRequests() });
  await phone.getByRole('progressbar').waitFor();
  await captureScreen(phone, 'rankings/loading');
});

test('rankings without a server or a cache', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/rankings', beforeLoad: failRequests() });
  await phone.getByText('Couldn’t load the rankings').waitFor();
  await captureScreen(phone, 'rankings/error');
});
