import { addMilliseconds, DAY_MS } from '../../src/time';
import { TEST_START_TIME } from '../setUpTestServer';
import { APPLICATION_ID } from './loopbackServer';

export const FIRST_PERIOD_END = addMilliseconds(TEST_START_TIME, 30 * DAY_MS);

/** What a test store knows about a subscription. Each store reports it in its own wire format. */
export type SubscriptionState = {
  applicationId: string;
  productId: string;
  status: 'active' | 'expired' | 'refunded' | 'unpaid';
  expiresAt: Date;
  willRenew: boolean;
  accountId?: string;
  nextProductId?: string;
  replacedPurchaseToken?: string;
  isTestPurchase?: boolean;
  isAcknowledged: boolean;
  /** Bought in the Play Store, after a subscription of `accountId` had expired. */
  isResubscription?: boolean;
};

export function createSubscriptionState(overrides: Partial<SubscriptionState>): SubscriptionState {
  return {
    applicationId: APPLICATION_ID,
    productId: 'plus_monthly',
    status: 'active',
    expiresAt: FIRST_PERIOD_END,
    willRenew: true,
    isAcknowledged: false,
    ...overrides,
  };
}
