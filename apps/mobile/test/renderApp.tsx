import path from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler, type PropsWithChildren } from 'react';
import { getLatestMail } from '../../server/test/backend/backendClient';
import { AppProviders } from '../src/features/shell/AppProviders';
import { startTestRuntime, type PhoneOptions } from './testRuntime';

/** Renders the app's real routes at `url`, signed in as `player` if one is given. */
export function renderApp({ url = '/', ...phoneOptions }: PhoneOptions & { url?: string } = {}) {
  const phone = startTestRuntime(phoneOptions);
  let commitCount = 0;
  const { unmount, getPathname } = renderRouter(path.join(__dirname, '../src/app'), {
    initialUrl: url,
    wrapper: function Providers({ children }: PropsWithChildren) {
      // renderRouter installs fake timers just before it renders, and real requests need real ones.
      jest.useRealTimers();
      return (
        <Profiler id="app" onRender={() => (commitCount += 1)}>
          <AppProviders runtime={phone.runtime}>{children}</AppProviders>
        </Profiler>
      );
    },
  });

  /** Ends the app as the system would. Render again with the same `adapters` to restart it. */
  function killApp() {
    unmount();
    phone.runtime.stop();
  }

  return { ...phone, getPathname, getCommitCount: () => commitCount, killApp };
}

/** Waits for an enabled button and presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function signInByEmail(email: string) {
  await enterText('Email address', email);
  await pressButton('Send me a code');
  await screen.findByText('Check your email');
  await enterText('Code', (await getLatestMail(email)).code);
}
