import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createPlayer, getLatestMail, runSql } from '../../../../server/test/backend/backendClient';
import { createInMemoryAdapters } from '../../../test/inMemoryBackend';
import { enterText, pressButton, renderApp } from '../../../test/renderApp';
import { createAdaptersInTimeZone } from '../../../test/testAdapters';

describe('sign-in with a provider', () => {
  test('Apple opens the account that has the same address', async () => {
    const { email } = await createPlayer({ displayName: 'Mara Keller' });
    renderApp().adapters.signInProviders.setResponse({ email });

    await pressButton('Sign in with Apple');

    expect(await screen.findByText('Hi, Mara')).toBeOnTheScreen();
  });

  test('Google leads a new user to Onboarding', async () => {
    renderApp().adapters.signInProviders.setResponse({ email: `${randomUUID()}@example.com` });

    await pressButton('Sign in with Google');

    expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
  });

  test('Google opens the account of an address that it cannot verify, after a mailed code', async () => {
    const { email } = await createPlayer({ displayName: 'Mara Keller', email: `${randomUUID()}@example.org` });
    renderApp().adapters.signInProviders.setResponse({ email });
    await pressButton('Sign in with Google');
    await screen.findByText(/^Confirm your address/);

    await enterText('Code', (await getLatestMail(email)).code);

    expect(await screen.findByText('Hi, Mara')).toBeOnTheScreen();
  });

  test("a failure in the provider's sheet suggests the email address", async () => {
    renderApp().adapters.signInProviders.setResponse('failed');

    await pressButton('Sign in with Apple');

    expect(await screen.findByText(/That sign-in didn’t work/)).toBeOnTheScreen();
  });

  test('a provider that the server is not configured for has no button', async () => {
    renderApp({ adapters: createInMemoryAdapters({ auth: { listProviders: () => ({ providers: ['google'] }) } }) });

    await screen.findByText('Sign in with Google');

    expect(screen.queryAllByText('Sign in with Apple').length).toBe(0);
  });
});

test('a player whose address has reached its limit of codes signs in with the backup code', async () => {
  const { email, api } = await createPlayer({ displayName: 'Mara Keller' });
  for (let codeIndex = 0; codeIndex < 8; codeIndex += 1) {
    await api.auth.sendEmailCode({ email });
    await getLatestMail(email);
    await runSql(`UPDATE email_codes SET requested_at = now() - interval '1 minute' WHERE email = $1`, [email]);
  }
  renderApp();
  await enterText('Email address', email);
  await pressButton('Send me a code');
  await screen.findByText(/15-digit backup code/);

  await enterText('Code', /\d{5} \d{5} \d{5}/.exec((await getLatestMail(email)).text)[0]);

  expect(await screen.findByText('Hi, Mara')).toBeOnTheScreen();
});

test("the account takes the phone's time zone", async () => {
  const player = await createPlayer();

  renderApp({ player, adapters: createAdaptersInTimeZone('America/Mexico_City') });

  await waitFor(async () => expect((await player.api.me.get()).timeZone).toBe('America/Mexico_City'));
});

describe('a phone in a time zone that the server does not know', () => {
  test('saves a profile', async () => {
    const player = await createPlayer();
    renderApp({ player, adapters: createAdaptersInTimeZone('Europe/Atlantis'), url: '/settings/profile' });
    await enterText('Your name', 'Mara Keller');

    await pressButton('Save');

    await waitFor(async () => expect((await player.api.me.get()).displayName).toBe('Mara Keller'));
  });

  test('saves its language', async () => {
    const player = await createPlayer({ language: 'de' });

    renderApp({ player, adapters: createAdaptersInTimeZone('Europe/Atlantis') });

    await waitFor(async () => expect((await player.api.me.get()).language).toBe('en'));
  });
});

test("Export my data shares the user's data as a JSON file", async () => {
  const player = await createPlayer();
  const { sharedItems } = renderApp({ player, url: '/settings' }).adapters.sharing;

  await pressButton('Export my data');

  await waitFor(() => expect(sharedItems).toHaveLength(1));
  expect(JSON.parse(sharedItems[0].content).sections.account).toMatchObject([{ email: player.email }]);
});

test('deleting the account signs out and leaves none of its data on the phone', async () => {
  const player = await createPlayer();
  const { adapters, getUser } = renderApp({ player, url: '/settings' });
  getUser().storage.setItem('draft', 'See you at seven');

  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');

  await screen.findByText('Every point counts.');
  expect(adapters.storage.getAllKeys().filter((key) => key.includes(player.id))).toEqual([]);
});

test('a deletion that does not reach the server says so and keeps the session', async () => {
  const { adapters, runtime } = renderApp({ player: await createPlayer(), url: '/settings/delete-account' });
  await pressButton('Delete my account');
  act(() => adapters.network.setState({ isOnline: false }));

  await pressButton('Delete for good');

  await screen.findByText('Check your connection and try again.');
  expect(runtime.user.getState()).not.toBeNull();
});
