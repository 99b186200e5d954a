import type { PurchaseVerifiers } from '../../src/adapters/purchaseVerifiers';

export type FakePurchaseVerifiers = PurchaseVerifiers;

export function createFakePurchaseVerifiers(): FakePurchaseVerifiers {
  return {};
}
