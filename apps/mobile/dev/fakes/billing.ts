import type { Billing } from '../../src/adapters/billing';

export type FakeBilling = Billing;

export function createFakeBilling(): FakeBilling {
  return {};
}
