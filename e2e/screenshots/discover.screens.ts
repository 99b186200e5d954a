import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { GEOHASH_LENGTH, MAX_SEARCH_ORIGINS_PER_DAY } from '@table-tennis/contract';
import { createPlayer, createSessionFor, runSql } from '../../apps/server/test/backend/backendClient';
import { test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { captureScreen, failRequests, stallRequests } from './captureScreen';

const signInAsMara = () => createSessionFor('mara@example.com');
const selectTab = (phone: Page, name: string) => phone.getByRole('radio', { name }).click();
const denyLocation = (phone: Page) =>
  phone.evaluate(() => window.preview.adapters.location.setResult({ status: 'denied' }));

async function captureWhenShown(phone: Page, text: string | RegExp, name: string) {
  await phone.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(phone, name);
}

async function dragPointer(phone: Page, from: [number, number], to: [number, number]) {
  await phone.mouse.move(...from);
  await phone.mouse.down();
  await phone.mouse.move(...to, { steps: 6 });
  await phone.mouse.up();
}

test('city search without the location permission', async ({ openPhone }) => {
  const phone = await openPhone({ player: await signInAsMara(), path: '/discover' });
  await captureWhenShown(phone, 'Find your next opponent', 'discover/start');

  await denyLocation(phone);
  await getButton(phone, 'Use my location').click();
  await captureWhenShown(phone, 'Location access is off.', 'discover/location-denied');

  await phone.getByLabel('Search for a city').fill('Reyk');
  await captureWhenShown(phone, /Iceland/, 'discover/city-search');

  await getButton(phone, /^Reykjav/)
    .first()
    .click();
  await captureWhenShown(phone, 'No players here yet', 'discover/players-empty');
  await selectTab(phone, 'Clubs & venues');
  await captureWhenShown(phone, 'No venue found', 'discover/venues-empty');
  await selectTab(phone, 'Coaches');
  await captureWhenShown(phone, 'No coaches here yet', 'discover/coaches-empty');
});

test('players and coaches', async ({ openPhone }) => {
  const phone = await openPhone({ player: await signInAsMara(), path: '/discover' });
  await getButton(phone, 'Use my location').click();
  await captureWhenShown(phone, /Within 5 km/, 'discover/players');

  await selectTab(phone, 'Coaches');
  await captureWhenShown(phone, '€45 an hour', 'discover/coaches');

  await phone.getByRole('checkbox', { name: 'Doubles' }).click();
  await captureWhenShown(phone, 'No matching coach', 'discover/coaches-no-match');

  await selectTab(phone, 'Players');
  await phone.getByRole('checkbox', { name: 'Club', exact: true }).click();
  const handle = await getButton(phone, 'Expand the list').boundingBox();
  await dragPointer(phone, [200, handle.y + 10], [200, 150]);
  await getButton(phone, 'Show the map').waitFor();
  await captureWhenShown(phone, /Within 5 km/, 'discover/players-expanded');
});

test('the daily limit of player searches', async ({ openPhone }) => {
  const player = await createPlayer();
  for (let index = 0; index < MAX_SEARCH_ORIGINS_PER_DAY; index += 1) {
    const geohash = String(index).padStart(GEOHASH_LENGTH, '0');
    await Promise.all([player.api.discover.listPlayers({ geohash }), player.api.discover.countPlayers({ geohash })]);
  }
  const phone = await openPhone({ player, path: '/discover' });
  await getButton(phone, 'Use my location').click();
  await captureWhenShown(phone, 'Try this area tomorrow', 'discover/players-limit');

  await denyLocation(phone);
  await getButton(phone, 'Use my location').click();
  await captureWhenShown(phone, 'Where do you play?', 'discover/city-picker');
});

test('venues on the map', async ({ openPhone }) => {
  const phone = await openPhone({ player: await signInAsMara(), path: '/discover' });
  await getButton(phone, 'Use my location').click();
  await selectTab(phone, 'Clubs & venues');
  await captureWhenShown(phone, 'Riverside Sports Hall', 'discover/venues');

  await getButton(phone, 'Nordpark').click();
  await captureWhenShown(phone, 'At this pin', 'discover/venues-pin-selected');

  await dragPointer(phone, [410, 140], [260, 150]);
  await captureWhenShown(phone, 'Search this area', 'discover/venues-panned');
});

test('lists without a map or a server', async ({ openPhone }) => {
  const player = await signInAsMara();
  const loadingPhone = await openPhone({ player, path: '/discover', beforeLoad: stallRequests('**/v1/nearby/**') });
  await getButton(loadingPhone, 'Use my location').click();
  await captureWhenShown(loadingPhone, 'Near you', 'discover/players-loading');

  const offlinePhone = await openPhone({ player, path: '/discover', beforeLoad: failRequests() });
  await getButton(offlinePhone, 'Use my location').click();
  await captureWhenShown(offlinePhone, 'Couldn’t load the players', 'discover/players-error');
  await selectTab(offlinePhone, 'Clubs & venues');
  await captureWhenShown(offlinePhone, 'Maßmannpark', 'discover/venues-offline');

  const phone = await openPhone({ player, path: '/discover' });
  await getButton(phone, 'Use my location').waitFor();
  await phone.evaluate(() => window.preview.adapters.map.setCondition('unavailable'));
  await getButton(phone, 'Use my location').click();
  await captureWhenShown(phone, /Within 5 km/, 'discover/without-map');
});

test('venue page and new venue', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/discover' });
  await getButton(phone, 'Use my location').click();
  await selectTab(phone, 'Clubs & venues');
  await phone.getByText('Riverside Sports Hall').click();
  await captureWhenShown(phone, 'Directions', 'venues/venue');

  await getButton(phone, 'Back').click();
  await getButton(phone, 'Add a missing venue').click();
  await getButton(phone, 'Add venue').click();
  await captureWhenShown(phone, 'Mark where the tables are.', 'venues/new-invalid');

  await phone.getByLabel('Name', { exact: true }).fill('Nordpark');
  await phone.mouse.click(260, 420);
  await phone.getByLabel('Chosen position').waitFor();
  await captureScreen(phone, 'venues/new');

  const [position] = await runSql(`SELECT latitude, longitude FROM venues WHERE name = 'Nordpark'`);
  await phone.evaluate((result) => window.preview.adapters.location.setResult(result), { status: 'found', position });
  await getButton(phone, 'Use my location').click();
  await getButton(phone, 'Add venue').click();
  await captureWhenShown(phone, 'Show it', 'venues/new-duplicate');
});

test('venue page without data', async ({ openPhone }) => {
  const options = { player: await signInAsMara(), path: `/venues/${randomUUID()}` };
  await captureWhenShown(await openPhone({ ...options, beforeLoad: stallRequests() }), /^Venue$/, 'venues/loading');
  await captureWhenShown(await openPhone(options), 'No venue found', 'venues/removed');
});

test('location sharing', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/settings/location' });
  await captureWhenShown(phone, 'Players nearby can’t find you.', 'location/off');

  await denyLocation(phone);
  await phone.getByRole('switch').click();
  await captureWhenShown(phone, 'Location access is off.', 'location/denied');

  await getButton(phone, 'Choose a city').click();
  await phone.getByLabel('Search for a city').fill('Graz');
  await getButton(phone, /^Graz/).first().click();
  await captureWhenShown(phone, /Your area: near/, 'location/on');
});

test('profiles', async ({ openPhone }) => {
  const player = await signInAsMara();
  const openProfile = async (key: string, beforeLoad?) =>
    openPhone({ player, path: `/p/${(await createSessionFor(`${key}@example.com`)).id}`, beforeLoad });

  await captureWhenShown(await openProfile('ana'), 'Request coaching', 'profiles/coach');
  await captureWhenShown(await openProfile('max'), 'Play now', 'profiles/player');
  await captureWhenShown(await openProfile('mara'), 'My player code', 'profiles/own');
  await captureWhenShown(await openProfile('ana', failRequests()), 'Couldn’t load the profile', 'profiles/error');
  await captureWhenShown(
    await openPhone({ player, path: `/p/${randomUUID()}` }),
    'Find players',
    'profiles/unavailable',
  );

  const loadingPhone = await openProfile('ana', stallRequests());
  await getButton(loadingPhone, 'Back').waitFor();
  await captureScreen(loadingPhone, 'profiles/loading');
});

test('player code', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('max@example.com'), path: '/settings/code' });
  await captureWhenShown(phone, 'Share my link', 'profiles/code');

  await getButton(phone, 'Scan a player code').click();
  await phone.waitForFunction(() => window.preview.adapters.camera.isRunning());
  await phone.evaluate(() => window.preview.adapters.camera.showQrCode('WIFI:S:Hall;;'));
  await captureWhenShown(phone, 'That isn’t a player code.', 'profiles/scan');
});

test('coach profile', async ({ openPhone }) => {
  const path = '/settings/coach';
  await captureWhenShown(await openPhone({ player: await signInAsMara(), path }), 'Get Pro', 'coaches/without-pro');
  const anaPhone = await openPhone({ player: await createSessionFor('ana@example.com'), path });
  await captureWhenShown(anaPhone, 'List me as a coach', 'coaches/form');

  const player = await createPlayer({ tier: 'pro' });
  const phone = await openPhone({ player, path });
  await getButton(phone, 'Save').click();
  await captureWhenShown(phone, 'Choose at least one.', 'coaches/form-invalid');

  await phone.getByRole('radio', { name: 'At a club or venue' }).click();
  await phone.getByLabel('Search for a city').fill('Munich');
  await getButton(phone, /^Munich/)
    .first()
    .click();
  await captureWhenShown(phone, 'Riverside Sports Hall', 'venues/picker');

  const location = { kind: 'city', name: 'Graz', latitude: 47.07, longitude: 15.44 };
  await player.api.coaches.saveProfile({ specialisations: ['para'], bio: '', rateNote: '', location, isActive: true });
  await runSql(`UPDATE users SET tier = 'free' WHERE id = $1`, [player.id]);
  await captureWhenShown(await openPhone({ player, path }), 'Your coach profile is hidden', 'coaches/lapsed');
});
