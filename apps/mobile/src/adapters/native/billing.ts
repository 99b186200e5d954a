import { findPlan, getProductId, PLANS } from '@table-tennis/contract';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { Billing, Offering, StoreFailure, StorePurchase, StoreResult } from '../billing';

const StoreErrorSchema = v.object({ code: v.enum(Iap.ErrorCode) });

const FAILURES: Partial<Record<Iap.ErrorCode, StoreFailure>> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [Iap.ErrorCode.DuplicatePurchase]: 'alreadyOwned',
  [Iap.ErrorCode.InitConnection]: 'storeUnreachable',
  [Iap.ErrorCode.NetworkError]: 'storeUnreachable',
  [Iap.ErrorCode.NotPrepared]: 'storeUnreachable',
  [Iap.ErrorCode.QueryProduct]: 'storeUnreachable',
  [Iap.ErrorCode.ServiceDisconnected]: 'storeUnreachable',
  [Iap.ErrorCode.ServiceError]: 'storeUnreachable',
  [Iap.ErrorCode.ServiceTimeout]: 'storeUnreachable',
  [Iap.ErrorCode.SyncError]: 'storeUnreachable',
};

/** Each store request starts with `initConnection`, because Google Play can drop the connection at any time. */
export function createNativeBilling(): Billing {
  let accountId: string | null = null;

  return {
    store: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
    attachAccount(userId, onPurchasesChanged) {
      accountId = userId;
      const subscription = Iap.purchaseUpdatedListener(onPurchasesChanged);
      return () => {
        accountId = null;
        subscription.remove();
      };
    },
    getOfferings: async () => (await fetchSubscriptionProducts()).flatMap(convertToOfferings),
    purchase: (tier, period) => runStoreFlow(() => requestSubscription(getProductId({ tier, period }), accountId)),
    restore: () =>
      runStoreFlow(async () => {
        await Iap.initConnection();
        await Iap.restorePurchases();
        return convertToResult(await getOwnedPurchases());
      }),
    async getUnfinishedPurchases() {
      await Iap.initConnection();
      if (Platform.OS === 'ios') return convertPaidPurchases(await getUnfinishedAppStorePurchases());
      return convertPaidPurchases((await Iap.getAvailablePurchases()).filter((purchase) => !isAcknowledged(purchase)));
    },
    async openSubscriptionManagement(plan) {
      await Iap.initConnection();
      await Iap.deepLinkToSubscriptions({
        skuAndroid: getProductId(plan),
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
  };
}

/** By default, Google Play leaves out a subscription that is paused or unpaid. */
function getOwnedPurchases(): Promise<Iap.Purchase[]> {
  return Iap.getAvailablePurchases({ includeSuspendedAndroid: true });
}

/** Some releases of the native library list these with their id as `purchaseToken`, which the server cannot verify. */
async function getUnfinishedAppStorePurchases(): Promise<Iap.Purchase[]> {
  const purchases = await Iap.getPendingTransactionsIOS();
  return Promise.all(
    purchases.map(async (purchase) => ({
      ...purchase,
      purchaseToken: await Iap.getTransactionJwsIOS(purchase.productId),
    })),
  );
}

async function fetchSubscriptionProducts(): Promise<Iap.ProductSubscription[]> {
  await Iap.initConnection();
  const products: Iap.ProductOrSubscription[] =
    (await Iap.fetchProducts({ skus: PLANS.map(getProductId), type: 'subs' })) ?? [];
  return products.filter((product) => product.type === 'subs');
}

/** On Google Play, the base plan is the offer with a single pricing phase: no trial and no introductory price. */
function findBasePlanOffer(product: Iap.ProductSubscription | undefined): Iap.SubscriptionOffer | undefined {
  return product?.subscriptionOffers?.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
}

function convertToOfferings(product: Iap.ProductSubscription): Offering[] {
  const plan = findPlan(product.id);
  const pricing = product.platform === 'ios' ? product : findBasePlanOffer(product);
  if (plan === null || !pricing?.price) return [];
  return [{ ...plan, price: pricing.price, currencyCode: pricing.currency ?? product.currency }];
}

async function requestSubscription(sku: string, accountId: string | null): Promise<StoreResult> {
  await Iap.initConnection();
  // The App Store replaces the current plan by itself, because all plans are in one subscription group.
  if (Platform.OS === 'ios') return requestPurchase({ apple: { sku, appAccountToken: accountId } });

  const ownedPurchases = await getOwnedPurchases();
  const currentPurchase = ownedPurchases.find(isPaidSubscription);
  // Once it resumed, a suspended subscription would be billed in addition to the new one.
  if (currentPurchase === undefined && ownedPurchases.some(isSuspended)) return { status: 'suspended' };
  return requestPurchase({ google: await buildGooglePlayRequest(sku, accountId, currentPurchase) });
}

/** The library guarantees a purchase only to its listener. One that is missing from the result stays unfinished. */
async function requestPurchase(request: Iap.RequestSubscriptionPropsByPlatforms): Promise<StoreResult> {
  return convertToResult([(await Iap.requestPurchase({ type: 'subs', request })) ?? []].flat());
}

async function buildGooglePlayRequest(
  sku: string,
  accountId: string | null,
  currentPurchase: Iap.Purchase | undefined,
): Promise<Iap.RequestSubscriptionAndroidProps> {
  const products = await fetchSubscriptionProducts();
  const offerToken = findBasePlanOffer(products.find(({ id }) => id === sku))?.offerTokenAndroid;
  if (!offerToken) throw new Error(`Google Play has no base plan for productId ${sku}`);

  const request = { skus: [sku], subscriptionOffers: [{ sku, offerToken }], obfuscatedAccountId: accountId };
  if (currentPurchase === undefined || currentPurchase.productId === sku) return request;
  // Without these fields, Google Play would bill both plans.
  return {
    ...request,
    purchaseToken: currentPurchase.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: currentPurchase.productId,
      replacementMode: 'with-time-proration',
    },
  };
}

async function runStoreFlow(startFlow: () => Promise<StoreResult>): Promise<StoreResult> {
  try {
    return await startFlow();
  } catch (error) {
    const failure = v.is(StoreErrorSchema, error) ? FAILURES[error.code] : undefined;
    if (failure === undefined) console.warn(error);
    return { status: failure ?? 'failed' };
  }
}

function convertToResult(purchases: Iap.Purchase[]): StoreResult {
  const paidPurchases = convertPaidPurchases(purchases);
  if (paidPurchases.length === 0) {
    if (purchases.some(({ purchaseState }) => purchaseState === 'pending')) return { status: 'pending' };
    if (purchases.some(isSuspended)) return { status: 'suspended' };
  }
  return { status: 'completed', purchases: paidPurchases };
}

function isPaidSubscription(purchase: Iap.Purchase): boolean {
  return purchase.purchaseState === 'purchased' && !isSuspended(purchase) && findPlan(purchase.productId) !== null;
}

function isSuspended(purchase: Iap.Purchase): boolean {
  return 'isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid === true;
}

function isAcknowledged(purchase: Iap.Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true;
}

function convertPaidPurchases(purchases: Iap.Purchase[]): StorePurchase[] {
  return purchases.flatMap((purchase): StorePurchase[] => {
    const { purchaseToken } = purchase;
    if (!isPaidSubscription(purchase) || !purchaseToken) return [];
    async function finishTransaction(): Promise<void> {
      if (!isAcknowledged(purchase)) await Iap.finishTransaction({ purchase, isConsumable: false });
    }
    return [{ purchaseToken, finishTransaction }];
  });
}
