import type { ProviderCredentials, ProviderName } from '@table-tennis/contract';
import type { SignInProviders } from '../../src/adapters/signInProviders';
import { FakeSignInButton } from './FakeSignInButton';

type FakeResponse = { email: string } | 'cancelled' | 'failed';

export type FakeSignInProviders = SignInProviders & { setResponse: (response: FakeResponse) => void };

/** Signs in without a sheet, by default as a demo account. Only the dev server's fake providers accept its tokens. */
export function createFakeSignInProviders(): FakeSignInProviders {
  let response: FakeResponse = { email: 'mara@example.com' };

  function requestCredentials(provider: ProviderName): Promise<ProviderCredentials | null> {
    if (response === 'cancelled') return Promise.resolve(null);
    if (response === 'failed') return Promise.reject(new Error(`The fake provider ${provider} failed`));
    const tokenId = Math.random().toString(36).slice(2);
    const identityToken = `fake.${tokenId}.${response.email}`;
    return Promise.resolve({ provider, identityToken, nonce: tokenId, authorizationCode: tokenId });
  }

  return {
    apple: { Button: FakeSignInButton, requestCredentials: () => requestCredentials('apple') },
    google: { Button: FakeSignInButton, requestCredentials: () => requestCredentials('google') },
    setResponse: (value) => void (response = value),
  };
}
