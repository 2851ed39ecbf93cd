import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { auth } from '@googleapis/androidpublisher';
import express from 'express';
import { findProduct } from '../../../common/products.js';
import { createGoogleVerifier } from '../../src/purchases/googleVerifier.js';

const PACKAGE_NAME = 'test.seatledger';
const ACCESS_TOKEN = 'test-access-token';
const VOIDED_PAGE_SIZE = 2;

function serialisePurchase(purchase) {
  return {
    kind: 'androidpublisher#productPurchaseV2',
    purchaseStateContext: { purchaseState: purchase.purchaseState },
    testPurchaseContext: purchase.isTest ? { fopType: 'TEST' } : undefined,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    productLineItem: [
      {
        productId: purchase.productId,
        productOfferDetails: {
          quantity: purchase.quantity,
          consumptionState: `CONSUMPTION_STATE_${purchase.isConsumed ? 'CONSUMED' : 'YET_TO_BE_CONSUMED'}`,
        },
      },
    ],
  };
}

function sendError(response, status) {
  response.status(status).json({ error: { code: status, message: 'Mock error' } });
}

function createPurchasesRouter({ purchases, failures }) {
  const router = express.Router();

  router.get('/productsv2/tokens/:token', (request, response) => {
    const purchase = purchases.get(request.params.token);
    if (failures.get) return sendError(response, failures.get);
    if (!purchase) return sendError(response, 400);
    response.json(serialisePurchase(purchase));
  });

  router.post('/products/:productId/tokens/:tokenAndMethod', (request, response) => {
    const [token, method] = request.params.tokenAndMethod.split(':');
    const purchase = purchases.get(token);
    if (failures[method]) return sendError(response, failures[method]);
    const isRepeated = method === 'consume' ? purchase?.isConsumed : purchase?.isAcknowledged;
    if (purchase?.productId !== request.params.productId || isRepeated) {
      return sendError(response, 400);
    }
    purchase.isAcknowledged = true;
    purchase.isConsumed = method === 'consume';
    response.status(204).end();
  });

  router.get('/voidedpurchases', (request, response) => {
    const voided = [...purchases.values()].filter(({ isVoided }) => isVoided);
    const startIndex = Number(request.query.token ?? 0);
    const endIndex = startIndex + VOIDED_PAGE_SIZE;
    const page = voided.slice(startIndex, endIndex).map(({ token }) => ({ purchaseToken: token }));
    response.json({
      voidedPurchases: page.length > 0 ? page : undefined,
      tokenPagination: endIndex < voided.length ? { nextPageToken: String(endIndex) } : undefined,
    });
  });

  return router;
}

/**
 * Starts a loopback mock of the Play Developer API. `verifier` is the production verifier, calling
 * the mock through Google's library. Setting `failures.get`, `.acknowledge` or `.consume` to an
 * HTTP status makes that method fail.
 */
export async function startGooglePlayMock() {
  const purchases = new Map();
  const failures = {};

  const server = express()
    .use((request, response, next) =>
      request.get('Authorization') === `Bearer ${ACCESS_TOKEN}` ? next() : sendError(response, 401),
    )
    .use(
      `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`,
      createPurchasesRouter({ purchases, failures }),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  const authClient = new auth.OAuth2();
  authClient.setCredentials({ access_token: ACCESS_TOKEN });
  const verifierOptions = {
    packageName: PACKAGE_NAME,
    rootUrl: `http://127.0.0.1:${server.address().port}/`,
  };

  /** Adds a paid five-credit purchase, changed by `overrides`, and returns its mutable record. */
  function addPurchase(overrides = {}) {
    const purchase = {
      token: randomUUID(),
      productId: findProduct('pack5').storeProductId,
      purchaseState: 'PURCHASED',
      quantity: 1,
      isAcknowledged: false,
      isConsumed: false,
      ...overrides,
    };
    purchases.set(purchase.token, purchase);
    return purchase;
  }

  function voidPurchase(token) {
    Object.assign(purchases.get(token), { purchaseState: 'CANCELLED', isVoided: true });
  }

  function clearFailures() {
    for (const method of Object.keys(failures)) delete failures[method];
  }

  async function stop() {
    server.closeAllConnections();
    await once(server.close(), 'close');
  }

  return {
    verifier: createGoogleVerifier({ ...verifierOptions, authClient }),
    verifierOptions,
    failures,
    addPurchase,
    voidPurchase,
    clearFailures,
    stop,
  };
}
