import type { Environment } from '../config';

export type IdentityProviders = object;

export function createIdentityProviders(_environment: Environment): IdentityProviders {
  return {};
}
