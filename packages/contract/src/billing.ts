import { oc } from '@orpc/contract';
import * as v from 'valibot';
import { EmptyResponseSchema } from './fields';

export const STORES = ['appStore', 'googlePlay'] as const;
const StoreSchema = v.picklist(STORES);
export type Store = v.InferOutput<typeof StoreSchema>;

const PAID_TIERS = ['plus', 'pro'] as const;
const BILLING_PERIODS = ['monthly', 'annual'] as const;

const PlanSchema = v.object({ tier: v.picklist(PAID_TIERS), period: v.picklist(BILLING_PERIODS) });
export type Plan = v.InferOutput<typeof PlanSchema>;
export type PaidTier = Plan['tier'];
export type BillingPeriod = Plan['period'];

export const PLANS: Plan[] = PAID_TIERS.flatMap((tier) => BILLING_PERIODS.map((period) => ({ tier, period })));

/** The plan's product id in both stores, such as 'plus_annual'. */
export function getProductId({ tier, period }: Plan): string {
  return `${tier}_${period}`;
}

export function findPlan(productId: string | null | undefined): Plan | null {
  return PLANS.find((plan) => getProductId(plan) === productId) ?? null;
}

export function isSamePlan(first: Plan, second: Plan): boolean {
  return first.tier === second.tier && first.period === second.period;
}

const SubscriptionSchema = v.object({
  store: StoreSchema,
  plan: PlanSchema,
  expiresAt: v.string(),
  /** The plan that starts at `expiresAt`; null if the subscription has been cancelled. */
  renewalPlan: v.nullable(PlanSchema),
});
export type Subscription = v.InferOutput<typeof SubscriptionSchema>;

const BillingStatusSchema = v.object({
  /** The stores whose purchases this server can verify. */
  enabledStores: v.array(StoreSchema),
  subscription: v.nullable(SubscriptionSchema),
});
export type BillingStatus = v.InferOutput<typeof BillingStatusSchema>;

const MAX_STORE_TOKEN_LENGTH = 64_000;

/** A signed transaction or notification from the App Store, or a purchase token from Google Play. */
export const StoreTokenSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_STORE_TOKEN_LENGTH),
  v.regex(/^[\w-][\w.:-]*$/, 'must consist of letters, digits and _ . : -'),
);

export const billingContract = {
  getStatus: oc
    .route({ method: 'GET', path: '/v1/me/subscription', summary: 'Get the active subscription' })
    .output(BillingStatusSchema),
  recordPurchase: oc
    .route({ method: 'POST', path: '/v1/me/purchases', summary: 'Verify a purchase with its store and apply its tier' })
    .input(v.object({ store: StoreSchema, purchaseToken: StoreTokenSchema }))
    .output(BillingStatusSchema),
  receiveAppStoreNotification: oc
    .route({ method: 'POST', path: '/v1/store-notifications/app-store', summary: 'App Store Server Notifications V2' })
    .input(v.object({ signedPayload: StoreTokenSchema }))
    .output(EmptyResponseSchema),
  receiveGooglePlayNotification: oc
    .route({
      method: 'POST',
      path: '/v1/store-notifications/google-play',
      summary: 'Real-time developer notifications, pushed by Pub/Sub',
    })
    .input(
      v.object({ message: v.object({ data: v.pipe(v.string(), v.maxLength(MAX_STORE_TOKEN_LENGTH), v.base64()) }) }),
    )
    .output(EmptyResponseSchema),
};

export const BILLING_ERROR_STATUSES = {
  PURCHASE_OF_OTHER_ACCOUNT: 409,
  INVALID_PURCHASE: 422,
  PURCHASE_EXPIRED: 422,
} as const;
