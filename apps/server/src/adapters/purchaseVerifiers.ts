import type { Environment } from '../config';

export type PurchaseVerifiers = object;

export function createPurchaseVerifiers(_environment: Environment): PurchaseVerifiers {
  return {};
}
