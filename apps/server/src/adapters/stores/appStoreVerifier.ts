import {
  APIError,
  APIException,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { STORE_TIMEOUT_MS, type PurchaseVerifier, type StoreSubscription } from './purchaseVerifier';

type AppStoreOptions = {
  bundleId: string;
  appId: number;
  rootCertificates: Buffer[];
  checksCertificateRevocation: boolean;
  /** Also accepts Apple's sandbox, which TestFlight and App Review buy in. */
  acceptsTestPurchases: boolean;
  createApiClient: (environment: Environment) => AppStoreServerAPIClient;
};

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { rootCertificates, checksCertificateRevocation, bundleId, appId } = options;
  // XCODE and LOCAL_TESTING must never be listed: for them, the library does not check signatures.
  const environments = options.acceptsTestPurchases
    ? [Environment.PRODUCTION, Environment.SANDBOX]
    : [Environment.PRODUCTION];
  const clients = environments.map((environment) => ({
    environment,
    api: options.createApiClient(environment),
    verifier: new SignedDataVerifier(rootCertificates, checksCertificateRevocation, environment, bundleId, appId),
  }));

  /** Returns '<environment>:<originalTransactionId>' for the environment in which `decodeId` succeeds. */
  async function findSubscriptionId(
    decodeId: (verifier: SignedDataVerifier) => Promise<string | undefined>,
  ): Promise<string | null> {
    for (const { environment, verifier } of clients) {
      try {
        const originalTransactionId = await decodeId(verifier);
        if (originalTransactionId !== undefined) return `${environment}:${originalTransactionId}`;
      } catch (error) {
        const isInvalid =
          error instanceof VerificationException && error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
        if (!isInvalid) throw error;
      }
    }
    return null;
  }

  async function fetchSubscription(storeSubscriptionId: string): Promise<StoreSubscription | null> {
    const client = clients.find(({ environment }) => storeSubscriptionId.startsWith(`${environment}:`));
    if (client === undefined) return null;
    const item = await fetchLastTransaction(client.api, storeSubscriptionId.slice(client.environment.length + 1));
    if (item?.signedTransactionInfo === undefined || item.signedRenewalInfo === undefined) return null;

    const transaction = await client.verifier.verifyAndDecodeTransaction(item.signedTransactionInfo);
    const renewal = await client.verifier.verifyAndDecodeRenewalInfo(item.signedRenewalInfo);
    if (transaction.productId === undefined || transaction.expiresDate === undefined) return null;
    return {
      storeSubscriptionId,
      productId: transaction.productId,
      renewalProductId:
        renewal.autoRenewStatus === AutoRenewStatus.ON ? (renewal.autoRenewProductId ?? transaction.productId) : null,
      isActive: item.status === Status.ACTIVE || item.status === Status.BILLING_GRACE_PERIOD,
      expiresAt: new Date(Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0)),
      accountId: transaction.appAccountToken ?? null,
      replacedSubscriptionId: null,
      acknowledgePurchase: null,
    };
  }

  return {
    fetchSubscription,
    // A signed transaction stays valid after a refund, so it only identifies the subscription to fetch from Apple.
    async verifyPurchase(signedTransaction) {
      const storeSubscriptionId = await findSubscriptionId(
        async (verifier) => (await verifier.verifyAndDecodeTransaction(signedTransaction)).originalTransactionId,
      );
      return storeSubscriptionId === null ? null : fetchSubscription(storeSubscriptionId);
    },
    decodeNotification: (signedPayload) =>
      findSubscriptionId(async (verifier) => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (data?.signedTransactionInfo === undefined) return undefined;
        return (await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo)).originalTransactionId;
      }),
  };
}

async function fetchLastTransaction(
  api: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data: groups = [] } = await rejectAfterTimeout(api.getAllSubscriptionStatuses(originalTransactionId));
    return groups
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (error instanceof APIException && error.apiError === APIError.TRANSACTION_ID_NOT_FOUND) return undefined;
    throw error;
  }
}

/** Apple's client has no timeout option. */
function rejectAfterTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The App Store did not respond within ${STORE_TIMEOUT_MS} ms`)),
      STORE_TIMEOUT_MS,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
