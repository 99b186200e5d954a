import type { SignInProviders } from '../signInProviders';

export function createNativeSignInProviders(): SignInProviders {
  return {};
}
