import { androidpublisher, auth, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { StoreTokenSchema } from '@table-tennis/contract';
import * as v from 'valibot';
import { STORE_TIMEOUT_MS, type PurchaseVerifier, type StoreSubscription } from './purchaseVerifier';

// A cancelled subscription stays in SUBSCRIPTION_STATE_CANCELED until its paid period ends.
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** The API's response to a malformed, unknown or long-expired token. An OAuth failure has another body. */
const UnknownTokenErrorSchema = v.object({
  response: v.object({
    data: v.object({
      error: v.object({
        code: v.picklist([400, 404, 410]),
        // A wrong packageName also returns 404, and must not end every stored subscription.
        errors: v.optional(
          v.array(v.object({ reason: v.optional(v.pipe(v.string(), v.notValue('applicationNotFound'))) })),
        ),
      }),
    }),
  }),
});

const HttpErrorSchema = v.object({ status: v.number() });

const PurchaseReferenceSchema = v.optional(v.object({ purchaseToken: StoreTokenSchema }));
const NotificationSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ subscriptionNotification: PurchaseReferenceSchema, voidedPurchaseNotification: PurchaseReferenceSchema }),
);

type GooglePlayOptions = {
  packageName: string;
  clientEmail: string;
  privateKey: string;
  /** Also accepts the free purchases of the Play Console's licence testers. */
  acceptsTestPurchases: boolean;
  /** Sends every request, including those for access tokens. */
  fetch: typeof fetch;
};

export function createGooglePlayVerifier(options: GooglePlayOptions): PurchaseVerifier {
  const { purchases } = androidpublisher({
    version: 'v3',
    retry: false,
    auth: new auth.JWT({
      email: options.clientEmail,
      key: options.privateKey,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
      transporterOptions: { fetchImplementation: options.fetch, timeout: STORE_TIMEOUT_MS },
    }),
  });

  async function fetchSubscription(purchaseToken: string): Promise<StoreSubscription | null> {
    try {
      const { data } = await purchases.subscriptionsv2.get({ packageName: options.packageName, token: purchaseToken });
      if (data.testPurchase !== undefined && !options.acceptsTestPurchases) return null;
      return convertPurchase(purchaseToken, data, (productId) => acknowledgePurchase(purchaseToken, productId));
    } catch (error) {
      if (v.is(UnknownTokenErrorSchema, error)) return null;
      throw createRedactedError(error);
    }
  }

  async function acknowledgePurchase(token: string, productId: string): Promise<void> {
    try {
      await purchases.subscriptions.acknowledge({
        packageName: options.packageName,
        subscriptionId: productId,
        token,
        requestBody: {},
      });
    } catch (error) {
      throw createRedactedError(error);
    }
  }

  return {
    fetchSubscription,
    verifyPurchase: fetchSubscription,
    // The message is not signed. It can only trigger a lookup of its purchase token at Google.
    decodeNotification(base64Data) {
      const result = v.safeParse(NotificationSchema, Buffer.from(base64Data, 'base64').toString());
      if (!result.success) return Promise.resolve(null);
      const reference = result.output.subscriptionNotification ?? result.output.voidedPurchaseNotification;
      return Promise.resolve(reference?.purchaseToken ?? null);
    },
  };
}

/** The library's error holds the request, and with it the purchase token, which must not be logged. */
function createRedactedError(error: unknown): Error {
  return new Error(
    v.is(HttpErrorSchema, error) ? `Google Play responded with status ${error.status}` : 'Google Play did not respond',
  );
}

function convertPurchase(
  purchaseToken: string,
  purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
  acknowledgeProduct: (productId: string) => Promise<void>,
): StoreSubscription | null {
  // After a deferred change of plan there are two items. The current one expires last.
  const [item] = (purchase.lineItems ?? []).toSorted((first, second) =>
    (second.expiryTime ?? '').localeCompare(first.expiryTime ?? ''),
  );
  if (!item?.productId || !item.expiryTime) return null;

  const { productId } = item;
  const renewingProductId = item.autoRenewingPlan?.autoRenewEnabled ? productId : null;
  const isActive = ACTIVE_STATES.includes(purchase.subscriptionState ?? '');
  const needsAcknowledgement = isActive && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
  // A resubscription in the Play Store has only the identifiers of the expired subscription.
  const accountIdentifiers =
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers ?? purchase.externalAccountIdentifiers;
  return {
    storeSubscriptionId: purchaseToken,
    productId,
    renewalProductId: item.deferredItemReplacement?.productId ?? renewingProductId,
    isActive,
    expiresAt: new Date(item.expiryTime),
    accountId: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedSubscriptionId: purchase.linkedPurchaseToken ?? null,
    acknowledgePurchase: needsAcknowledgement ? () => acknowledgeProduct(productId) : null,
  };
}
