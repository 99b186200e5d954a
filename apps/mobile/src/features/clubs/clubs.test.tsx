import { act, screen, waitFor } from '@testing-library/react-native';
import { createPlayer } from '../../../../server/test/backend/backendClient';
import { createTestClub } from '../../../../server/test/clubs';
import { startMatch } from '../../../../server/test/matches';
import { renderWithFixtures, respondWithServerError } from '../../../test/inMemoryBackend';
import { enterText, pressButton, renderApp } from '../../../test/renderApp';
import { confirmAction } from '../../../test/confirmAction';

const CLUB_PATH = '/clubs/00000000-0000-4000-8000-00000000000c';

test('a club is created from Home, with the region of the phone’s position', async () => {
  renderApp({ player: await createPlayer({ regionCode: 'DE-HH' }) });

  await pressButton(/^Find your club/);
  await pressButton('Create a club');
  await enterText('Club name', 'TTC Au');
  await pressButton('Use my location');
  await enterText('Town or district', 'Au');
  await pressButton('Create club');

  expect(await screen.findByText('Au · Bavaria')).toBeOnTheScreen();
});

test('the club page shows an edit after saving', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  renderApp({ player: admin, url: `/clubs/${clubId}` });

  await pressButton('Edit club');
  await enterText('Town or district', 'Au');
  await pressButton('Save');

  expect(await screen.findByText('Au · Bavaria')).toBeOnTheScreen();
});

test('an empty club form names both missing fields', async () => {
  renderWithFixtures('/clubs/new');

  await pressButton('Create club');

  expect(await screen.findByText('Enter a name of 2 to 50 characters.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a city or use your location.')).toBeOnTheScreen();
});

test('a club is found by its city’s name in another language', async () => {
  await createTestClub(await createPlayer(), { name: 'TT Arno', city: 'Firenze', latitude: 43.77, longitude: 11.25 });
  renderApp({ player: await createPlayer({ regionCode: 'DE-HB' }), url: '/clubs' });

  await enterText('Club name or city', 'florence');

  expect(await screen.findByText('TT Arno')).toBeOnTheScreen();
});

test('an applicant becomes a member as soon as an admin approves', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  const applicant = await createPlayer();
  renderApp({ player: applicant, url: `/clubs/${clubId}` });
  await pressButton('Ask to join');
  await screen.findByText('Request sent. An admin will answer it.');

  await act(() => admin.api.clubs.answerJoinRequest({ clubId, userId: applicant.id, isApproved: true }));

  expect(await screen.findByText('Leave club')).toBeOnTheScreen();
});

test('an admin approves a join request', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer());
  const applicant = await createPlayer();
  await applicant.api.clubs.requestToJoin({ clubId });
  renderApp({ player: admin, url: `/clubs/${clubId}/requests` });

  await pressButton('Approve');

  await screen.findByText('No open requests');
  expect((await applicant.api.me.get()).club?.id).toBe(clubId);
});

test('a member leaves after confirming', async () => {
  const { clubId, addMember } = await createTestClub(await createPlayer());
  renderApp({ player: await addMember(await createPlayer()), url: `/clubs/${clubId}` });

  await confirmAction('Leave club');

  expect(await screen.findByText('Ask to join')).toBeOnTheScreen();
});

test('an admin appoints another admin', async () => {
  const { admin, clubId, addMember } = await createTestClub(await createPlayer());
  const member = await addMember(await createPlayer({ displayName: 'Jonas Weber' }));
  renderApp({ player: admin, url: `/clubs/${clubId}/members` });

  await pressButton(/^Jonas Weber/);
  await confirmAction('Make admin');

  await waitFor(async () => expect((await member.api.clubs.get({ clubId })).role).toBe('admin'));
});

test('an admin removes a member who has blocked them', async () => {
  const { admin, clubId, addMember } = await createTestClub(await createPlayer());
  const member = await addMember(await createPlayer());
  await member.api.blocks.create({ userId: admin.id });
  renderApp({ player: admin, url: `/clubs/${clubId}` });

  await pressButton('See all');
  await confirmAction('Remove hidden member');

  await waitFor(async () => expect((await member.api.me.get()).club).toBeNull());
});

test('the last admin is told why the role cannot be given up', async () => {
  const { admin, clubId } = await createTestClub(await createPlayer({ displayName: 'Mara Keller' }));
  renderApp({ player: admin, url: `/clubs/${clubId}/members` });

  await pressButton(/^Mara Keller/);
  await confirmAction('Remove admin role');

  expect(await screen.findByText(/^A club needs an admin/)).toBeOnTheScreen();
});

test('the club page shows a match that starts while it is open', async () => {
  const { admin, clubId, tableCode } = await createTestClub(await createPlayer());
  const opponent = await createPlayer();
  renderApp({ player: await createPlayer(), url: `/clubs/${clubId}` });
  await screen.findByText('Free');

  await act(() => startMatch(admin, opponent, { tableCode, points: 'AAB' }));

  expect(await screen.findByText('2–1')).toBeOnTheScreen();
});

test('a deleted club says so', async () => {
  renderApp({ player: await createPlayer(), url: CLUB_PATH });

  expect(await screen.findByText('Club not found')).toBeOnTheScreen();
});

test('a club that fails to load shows the error', async () => {
  renderWithFixtures(CLUB_PATH, { clubs: { get: respondWithServerError } });

  expect(await screen.findByText('Couldn’t load the club')).toBeOnTheScreen();
});
