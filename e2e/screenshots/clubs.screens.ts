import { randomUUID } from 'node:crypto';
import { getTableUrl } from '@table-tennis/contract';
import { createPlayer, createSessionFor, getBackendUrl } from '../../apps/server/test/backend/backendClient';
import { createTestClub } from '../../apps/server/test/clubs';
import { startMatch } from '../../apps/server/test/matches';
import { test } from '../support/fixtures';
import { getButton } from '../support/phoneActions';
import { pairTableScreen, scanQrCode } from '../support/tableScreen';
import { captureScreen, failRequests, stallRequests } from './captureScreen';

const DISTANT_CLUB = { name: 'TTC Förde', city: 'Kiel', regionCode: 'DE-SH', latitude: 54.32, longitude: 10.13 };

async function createClubWithMatch() {
  const club = await createTestClub(await createPlayer({ displayName: 'Ida Petersen' }), DISTANT_CLUB);
  const opponent = await createPlayer({ displayName: 'Ole Hansen' });
  await startMatch(club.admin, opponent, { tableCode: club.tableCode, points: 'AABABAA' });
  return club;
}

test('the club page of an admin, with members and requests', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createSessionFor('mara@example.com') });
  await getButton(phone, /^TTC Isartal/).click();
  await phone.getByText('Playing now').waitFor();
  await captureScreen(phone, 'clubs/admin');

  await getButton(phone, 'Leave club').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'clubs/admin-bottom');

  await getButton(phone, /^Join requests/).click();
  await getButton(phone, 'Approve').first().waitFor();
  await captureScreen(phone, 'clubs/requests');
  await getButton(phone, 'Back').click();

  await getButton(phone, 'See all').click();
  await getButton(phone, /^Nora Lang/).waitFor();
  await captureScreen(phone, 'clubs/members');
  await getButton(phone, /^Nora Lang/).click();
  await captureScreen(phone, 'clubs/member-actions');
});

test('an admin’s hidden member, and no join requests', async ({ openPhone }) => {
  const admin = await createPlayer({ displayName: 'Ida Petersen' });
  const { clubId, addMember } = await createTestClub(admin, DISTANT_CLUB);
  await addMember(await createPlayer({ displayName: 'Ole Hansen' }));
  const hiddenMember = await addMember(await createPlayer());
  await hiddenMember.api.blocks.create({ userId: admin.id });
  const phone = await openPhone({ player: admin, path: `/clubs/${clubId}` });
  await getButton(phone, 'See all').click();
  await getButton(phone, 'Remove hidden member').waitFor();
  await captureScreen(phone, 'clubs/members-hidden');

  await getButton(phone, 'Back').click();
  await getButton(phone, /^Join requests/).click();
  await phone.getByText('No open requests').waitFor();
  await captureScreen(phone, 'clubs/requests-empty');
});

test('a link to an unknown table', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer(), path: '/t/000000' });
  await phone.getByText('Unknown table code').waitFor();
  await captureScreen(phone, 'scan/link-unknown');
});

test('finding and joining a club', async ({ openPhone }) => {
  const player = await createPlayer({ displayName: 'Ida Petersen' });
  const phone = await openPhone({ player, path: '/clubs' });
  await getButton(phone, /^Topspin Schwabing/).waitFor();
  await captureScreen(phone, 'clubs/find');

  await phone.getByLabel('Club name or city').fill('Atlantis');
  await phone.getByText('No club found').waitFor();
  await captureScreen(phone, 'clubs/find-empty');

  await phone.getByLabel('Club name or city').fill('topspin');
  await getButton(phone, /^Topspin Schwabing/).click();
  await phone.getByText('Table 3').waitFor();
  await captureScreen(phone, 'clubs/visitor');

  await getButton(phone, 'Ask to join').click();
  await getButton(phone, 'Withdraw request').waitFor();
  await captureScreen(phone, 'clubs/applicant');
  await player.api.clubs.withdrawJoinRequest();
});

test('creating a club', async ({ openPhone }) => {
  const phone = await openPhone({ player: await createPlayer({ displayName: 'Ida Petersen' }), path: '/clubs/new' });
  await getButton(phone, 'Create club').click();
  await phone.getByText('Choose a city or use').waitFor();
  await captureScreen(phone, 'clubs/new-invalid');

  await phone.getByLabel('Club name').fill('Tischtennisgemeinschaft Förde-Nord von 1921 e. V.');
  await getButton(phone, 'Choose a city').click();
  await phone.getByLabel('Search for a city').fill('Kiel');
  await getButton(phone, /^Kiel Schleswig/).click();
  await captureScreen(phone, 'clubs/new');

  await getButton(phone, 'Create club').click();
  await getButton(phone, 'Set up tables').waitFor();
  await captureScreen(phone, 'clubs/just-created');

  await getButton(phone, 'Set up tables').click();
  await getButton(phone, 'Add table').waitFor();
  await captureScreen(phone, 'tables/manage-empty');
  await getButton(phone, 'Add table').click();
  await captureScreen(phone, 'tables/add');
});

for (const [name, beforeLoad, expectedText] of [
  ['loading', stallRequests(), null],
  ['error', failRequests(), 'Couldn’t load the club'],
  ['not-found', undefined, 'Club not found'],
] as const) {
  test(`the club page: ${name}`, async ({ openPhone }) => {
    const phone = await openPhone({ player: await createPlayer(), path: `/clubs/${randomUUID()}`, beforeLoad });
    await (expectedText === null ? getButton(phone, 'Back') : phone.getByText(expectedText)).waitFor();
    await captureScreen(phone, `clubs/${name}`);
  });
}

test('managing tables', async ({ openPage, openPhone }) => {
  const { admin, clubId, createPairingCode, pairScreen } = await createClubWithMatch();
  await pairTableScreen(await openPage(), await createPairingCode());
  await pairScreen((await admin.api.tables.create({ clubId, label: 'Table 2' })).id);
  await admin.api.tables.create({ clubId, label: 'Wettkampftisch Mitte' });
  const phone = await openPhone({ player: admin, path: `/clubs/${clubId}/tables` });
  await phone.getByText('Screen connected').waitFor();
  await captureScreen(phone, 'tables/manage');

  await getButton(phone, /^Print QR codes/).click();
  await captureScreen(phone, 'tables/print');
  await getButton(phone, 'Close').click();

  await getButton(phone, /^Hall view/).click();
  await captureScreen(phone, 'tables/hall-view');
  await getButton(phone, 'Back').click();

  await getButton(phone, /^Table 1/).click();
  await captureScreen(phone, 'tables/table-in-use');
  await getButton(phone, 'Release table').click();
  await captureScreen(phone, 'tables/release');
  await getButton(phone, 'Close').click();
  await getButton(phone, /^Show pairing code/).click();
  await phone.getByText('Works once').waitFor();
  await captureScreen(phone, 'tables/pairing-replacement');
  await pairScreen();
  await getButton(phone, 'Done').waitFor();
  await captureScreen(phone, 'tables/paired');
  await getButton(phone, 'Done').click();
  await getButton(phone, 'Remove table').click();
  await captureScreen(phone, 'tables/remove');
  await getButton(phone, 'Close').click();
  await getButton(phone, 'Back').click();

  await getButton(phone, /^Wettkampftisch/).click();
  await captureScreen(phone, 'tables/table-without-screen');
  await getButton(phone, 'Show pairing code').click();
  await phone.getByText('Works once').waitFor();
  await captureScreen(phone, 'tables/pairing');
});

test('scanning a table', async ({ openPhone }) => {
  const { tableCode } = await createClubWithMatch();
  const phone = await openPhone({ player: await createPlayer(), path: '/scan' });
  await phone.getByLabel('Camera viewfinder').waitFor();
  await captureScreen(phone, 'scan/camera');

  await scanQrCode(phone, 'WIFI:S:Hall;;');
  await captureScreen(phone, 'scan/foreign-code');

  for (const [name, code] of Object.entries({ 'in-use': tableCode, 'unknown-code': '000000', offline: '111111' })) {
    await phone.context().setOffline(name === 'offline');
    await scanQrCode(phone, getTableUrl(getBackendUrl(), code));
    await getButton(phone, 'Score on my phone only').waitFor();
    await captureScreen(phone, `scan/${name}`);
    await getButton(phone, 'Close').click();
  }

  await phone.context().setOffline(false);
  await phone.evaluate(() => window.preview.adapters.camera.reportError());
  await captureScreen(phone, 'scan/camera-failed');
  await phone.evaluate(() => {
    window.preview.adapters.camera.setPermission('denied');
    window.preview.adapters.appState.setState({ isInForeground: false });
    window.preview.adapters.appState.setState({ isInForeground: true });
  });
  await phone.getByLabel('Table code').fill('K7M');
  await getButton(phone, 'Open table').click();
  await phone.getByText('Camera access is off').waitFor();
  await captureScreen(phone, 'scan/denied');
});
