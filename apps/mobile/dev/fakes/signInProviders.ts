import type { SignInProviders } from '../../src/adapters/signInProviders';

export type FakeSignInProviders = SignInProviders;

export function createFakeSignInProviders(): FakeSignInProviders {
  return {};
}
