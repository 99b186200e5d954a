import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { createPlayer } from '../../server/test/backend/backendClient';
import { playMatch } from '../../server/test/matches';
import { FINISHED_MATCH, renderWithFixtures, respondNever, respondWithServerError } from './inMemoryBackend';
import { openLiveMatch } from './liveMatch';
import { enterText, pressButton, renderApp, signInByEmail } from './renderApp';
import { createTestAdapters } from './testAdapters';
import { startTestRuntime } from './testRuntime';

describe('sign-in', () => {
  test('an unreachable server offers a retry, which then sends the code', async () => {
    const { adapters } = renderApp();
    adapters.network.setState({ isOnline: false });
    await enterText('Email address', `${randomUUID()}@example.com`);
    await pressButton('Send me a code');
    await screen.findByText('Check your connection and try again.');
    adapters.network.setState({ isOnline: true });

    await pressButton('Try again');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });
});

describe('a cached session', () => {
  test('sends no request and opens no socket before the first screen renders', async () => {
    const contactedUrls: string[] = [];
    const adapters = createTestAdapters({
      fetch: (request) => new Promise(() => contactedUrls.push(request.url)),
      WebSocket: class extends EventTarget {
        constructor(url: string) {
          super();
          contactedUrls.push(url);
        }
      },
    });
    const player = await createPlayer();

    startTestRuntime({ player, adapters });
    await player.api.me.get();

    expect(contactedUrls).toEqual([]);
  });

  test('shows Home without loading the city list or the venue list', async () => {
    renderApp({ player: await createPlayer() });
    await screen.findByText('Your rating');

    const isLoaded = (name: string) => require.resolve(`../src/features/${name}`) in require.cache;
    const moduleNames = ['home/HomeScreen', 'geography/cities.generated.json', 'venues/venues.generated.json'];
    expect(moduleNames.filter(isLoaded)).toEqual(['home/HomeScreen']);
  });

  test('starts a match against a recent opponent offline, in three taps from Home', async () => {
    const [mara, jonas] = await Promise.all([createPlayer(), createPlayer({ displayName: 'Jonas Weber' })]);
    await playMatch(mara, jonas);
    const { adapters, getUser, killApp } = renderApp({ player: mara });
    await waitFor(() => expect(getUser().storage.getItem('queryCache')).toContain('recentPlayers'));
    killApp();
    adapters.network.setState({ isOnline: false });
    renderApp({ adapters });

    await pressButton('New match');
    await pressButton('Add Jonas Weber');
    await pressButton('Start match');

    expect(await screen.findByText('Game 1')).toBeOnTheScreen();
  });

  test('is renewed when it is more than a day old', async () => {
    const { adapters, getUser } = renderApp({ player: await createPlayer() });
    const { renewedAtMs } = getUser().session.getState();

    adapters.advanceClock(25 * 3_600_000);

    await waitFor(() => expect(getUser().session.getState().renewedAtMs).toBeGreaterThan(renewedAtMs));
  });

  test('that the server has revoked prompts a sign-out, and its unsent points upload at the next sign-in', async () => {
    const { mara, jonas, matchId, tapPoints, waitForUpload } = await openLiveMatch();
    await waitForUpload();
    await mara.api.auth.deleteSession();
    tapPoints('AAB');
    await pressButton('Minimise the match');

    await pressButton('Sign out');
    await screen.findByText(/1 match hasn’t been synced yet/);
    await pressButton('Sign out now');
    await signInByEmail(mara.email);

    await waitFor(async () => expect((await jonas.api.matches.get({ matchId })).games).toEqual([{ a: 2, b: 1 }]));
  });
});

describe('match history', () => {
  test('shows a skeleton while loading', async () => {
    renderWithFixtures('/history', { matches: { listHistory: respondNever } });

    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });

  test('offers a first match when it is empty', async () => {
    renderWithFixtures('/history');

    expect(await screen.findByRole('button', { name: 'Play a match' })).toBeOnTheScreen();
  });

  test('shows each result with its rating change', async () => {
    renderWithFixtures('/history', {
      matches: { listHistory: () => ({ matches: [FINISHED_MATCH], nextCursor: null }) },
    });

    expect(await screen.findByRole('button', { name: 'Jonas Weber' })).toHaveTextContent(/Won.*2–0\+12/);
  });

  test('dates a match as yesterday when the app returns to the foreground a day later', async () => {
    const match = { ...FINISHED_MATCH, startedAt: new Date().toISOString() };
    const { adapters } = renderWithFixtures('/history', {
      matches: { listHistory: () => ({ matches: [match], nextCursor: null }) },
    });
    await screen.findByText('Jonas Weber');
    act(() => adapters.appState.setState({ isInForeground: false }));

    adapters.clock.getNowMs = () => addDays(match.startedAt, 1).getTime();
    act(() => adapters.appState.setState({ isInForeground: true }));

    expect(screen.getByText(/Yesterday/)).toBeOnTheScreen();
  });

  test('offers a retry after an error', async () => {
    renderWithFixtures('/history', { matches: { listHistory: respondWithServerError } });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
