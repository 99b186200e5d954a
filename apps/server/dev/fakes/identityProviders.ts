import type { IdentityProviders } from '../../src/adapters/identityProviders';

export type FakeIdentityProviders = IdentityProviders;

export function createFakeIdentityProviders(): FakeIdentityProviders {
  return {};
}
