import { randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createGooglePlayVerifier } from '../../src/adapters/stores/googlePlayVerifier';
import { APPLICATION_ID, generateTestKeys, startLoopbackServer } from './loopbackServer';
import { createSubscriptionState, type SubscriptionState } from './subscriptionState';

const CLIENT_EMAIL = 'verifier@example.com';
const ACCESS_TOKEN = 'access-token';

/** Runs the production Google Play adapter and Google's library against a token endpoint and an API on loopback. */
export async function startGooglePlay() {
  const serviceAccountKeys = generateTestKeys('rsa');
  const stateByToken = new Map<string, SubscriptionState>();

  const { url, startOutage } = await startLoopbackServer((app) => {
    app.post<{ Body: { assertion: string } }>('/token', async ({ body }) => {
      await jwtVerify(body.assertion, serviceAccountKeys.publicKey, { issuer: CLIENT_EMAIL });
      return { access_token: ACCESS_TOKEN, token_type: 'Bearer', expires_in: 3_600 };
    });
    app.get<{ Params: { packageName: string; token: string } }>(
      '/androidpublisher/v3/applications/:packageName/purchases/subscriptionsv2/tokens/:token',
      async ({ params, headers }, reply) => {
        if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return reply.status(401).send({ error: { code: 401 } });
        if (params.packageName !== APPLICATION_ID)
          return reply.status(404).send({ error: { code: 404, errors: [{ reason: 'applicationNotFound' }] } });
        const state = stateByToken.get(params.token);
        if (state?.applicationId !== params.packageName)
          return reply.status(400).send({ error: { code: 400, message: 'Invalid Value' } });
        return buildPurchase(state);
      },
    );
    app.post<{ Params: { productId: string; token: string } }>(
      `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptions/:productId/tokens/:token([^:]+)::acknowledge`,
      async ({ params }, reply) => {
        const state = stateByToken.get(params.token);
        if (state?.productId !== params.productId) return reply.status(400).send({ error: { code: 400 } });
        state.isAcknowledged = true;
        return reply.status(204).send();
      },
    );
  });

  function createVerifier({ acceptsTestPurchases = false, packageName = APPLICATION_ID } = {}) {
    return createGooglePlayVerifier({
      packageName,
      clientEmail: CLIENT_EMAIL,
      privateKey: serviceAccountKeys.privatePem,
      acceptsTestPurchases,
      // Only the path of the library's URL is kept, so no request can leave this machine.
      fetch: (libraryUrl, { method, headers, body }) =>
        fetch(url + new URL(libraryUrl).pathname, { method, headers, body }),
    });
  }

  /** The store reports later changes to the returned `state`. */
  async function sellSubscription(overrides: Partial<SubscriptionState>) {
    const purchaseToken = randomUUID();
    const state = createSubscriptionState(overrides);
    stateByToken.set(purchaseToken, state);
    const data = Buffer.from(JSON.stringify({ subscriptionNotification: { purchaseToken } })).toString('base64');
    return {
      state,
      purchaseToken,
      sendNotification: (api) => api.billing.receiveGooglePlayNotification({ message: { data } }),
    };
  }

  return { createVerifier, sellSubscription, startOutage };
}

function buildPurchase(state: SubscriptionState) {
  const stateNames = {
    active: state.willRenew ? 'ACTIVE' : 'CANCELED',
    expired: 'EXPIRED',
    refunded: 'EXPIRED',
    unpaid: 'ON_HOLD',
  };
  const identifiers = { obfuscatedExternalAccountId: state.accountId };
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${stateNames[state.status]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${state.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    externalAccountIdentifiers: state.isResubscription ? undefined : identifiers,
    outOfAppPurchaseContext: state.isResubscription ? { expiredExternalAccountIdentifiers: identifiers } : undefined,
    linkedPurchaseToken: state.replacedPurchaseToken,
    testPurchase: state.isTestPurchase ? {} : undefined,
    lineItems: [
      {
        productId: state.productId,
        expiryTime: state.expiresAt.toISOString(),
        autoRenewingPlan: { autoRenewEnabled: state.willRenew },
        deferredItemReplacement: state.nextProductId && { productId: state.nextProductId },
      },
    ],
  };
}
