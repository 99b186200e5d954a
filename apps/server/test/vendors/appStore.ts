import { APIError, AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { jwtVerify } from 'jose';
import { createAppStoreVerifier } from '../../src/adapters/stores/appStoreVerifier';
import { createAppStoreSigner } from './appStoreSigner';
import { APPLICATION_ID, generateTestKeys, startLoopbackServer } from './loopbackServer';
import { createSubscriptionState, type SubscriptionState } from './subscriptionState';

const APP_ID = 1234;
const FIRST_TRANSACTION_ID = 2_000_000_000;
const STATUSES = {
  active: Status.ACTIVE,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
  unpaid: Status.BILLING_RETRY,
};

/** Runs the production App Store adapter and Apple's library against an App Store Server API on loopback. */
export async function startAppStore() {
  const { rootCertificate, signPayload } = createAppStoreSigner();
  const apiKeys = generateTestKeys('ec');
  const stateById = new Map<string, SubscriptionState>();

  const { url, startOutage } = await startLoopbackServer((app) => {
    app.get<{ Params: { id: string } }>('/inApps/v1/subscriptions/:id', async ({ params: { id }, headers }, reply) => {
      await jwtVerify(headers.authorization.replace('Bearer ', ''), apiKeys.publicKey, {
        audience: 'appstoreconnect-v1',
      });
      const state = stateById.get(id);
      if (state === undefined) return reply.status(404).send({ errorCode: APIError.TRANSACTION_ID_NOT_FOUND });
      const item = {
        originalTransactionId: id,
        status: STATUSES[state.status],
        signedTransactionInfo: await signPayload(buildTransaction(id, state)),
        signedRenewalInfo: await signPayload(buildRenewalInfo(state)),
      };
      return { data: [{ lastTransactions: [item] }] };
    });
  });

  class LoopbackApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(path, _query, method, _body, headers) {
      return fetch(url + path, { method, headers });
    }
  }

  function createVerifier({ acceptsTestPurchases = false } = {}) {
    return createAppStoreVerifier({
      bundleId: APPLICATION_ID,
      appId: APP_ID,
      rootCertificates: [rootCertificate],
      checksCertificateRevocation: false,
      acceptsTestPurchases,
      createApiClient: (environment) =>
        new LoopbackApiClient(apiKeys.privatePem, 'key-id', 'issuer-id', APPLICATION_ID, environment),
    });
  }

  /** The store reports later changes to the returned `state`. */
  async function sellSubscription(overrides: Partial<SubscriptionState>) {
    const id = String(FIRST_TRANSACTION_ID + stateById.size);
    const state = createSubscriptionState(overrides);
    stateById.set(id, state);
    const purchaseToken = await signPayload(buildTransaction(id, state));
    const data = {
      bundleId: APPLICATION_ID,
      appAppleId: APP_ID,
      environment: 'Production',
      signedTransactionInfo: purchaseToken,
    };
    const signedPayload = await signPayload({ notificationType: 'DID_RENEW', data });
    return {
      state,
      purchaseToken,
      sendNotification: (api) => api.billing.receiveAppStoreNotification({ signedPayload }),
    };
  }

  return { createVerifier, sellSubscription, signPayload, startOutage };
}

function buildTransaction(originalTransactionId: string, state: SubscriptionState) {
  return {
    originalTransactionId,
    bundleId: state.applicationId,
    environment: state.isTestPurchase ? 'Sandbox' : 'Production',
    productId: state.productId,
    expiresDate: state.expiresAt.getTime(),
    appAccountToken: state.accountId,
  };
}

function buildRenewalInfo(state: SubscriptionState) {
  return {
    environment: state.isTestPurchase ? 'Sandbox' : 'Production',
    autoRenewStatus: state.willRenew ? 1 : 0,
    autoRenewProductId: state.nextProductId ?? state.productId,
  };
}
