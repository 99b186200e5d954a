import type { UserContext } from '../../runtime/userRuntime';

export type PurchaseSync = { stop: () => void };

export function startPurchaseSync(_context: UserContext): PurchaseSync {
  return { stop: () => undefined };
}
