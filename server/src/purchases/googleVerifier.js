import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { findProduct, findProductByStoreId } from '../../../common/products.js';
import { ReceiptRefusedError, StoreUnavailableError } from './errors.js';

const REQUEST_TIMEOUT_MS = 8_000;
const INVALID_TOKEN_STATUSES = [400, 404, 410];
const STATE_BY_PURCHASE_STATE = {
  PURCHASED: 'purchased',
  PENDING: 'pending',
  CANCELLED: 'refunded',
};

/** Returns an auth client for the parsed JSON key of a service account. */
export function createServiceAccountClient(serviceAccount) {
  const authClient = new auth.JWT({ scopes: ['https://www.googleapis.com/auth/androidpublisher'] });
  authClient.fromJSON(serviceAccount);
  return authClient;
}

/** The library's error quotes the URL, which holds the purchase token, so it is not the `cause`. */
function createUnavailableError(operationName, error) {
  const reason = error.status ?? error.code ?? error.name;
  return new StoreUnavailableError(`Google Play ${operationName} failed: ${reason}.`);
}

function parsePurchase(purchaseToken, purchase) {
  const lineItem = purchase.productLineItem?.[0];
  const product = findProductByStoreId(lineItem?.productId);
  const state = STATE_BY_PURCHASE_STATE[purchase.purchaseStateContext?.purchaseState];
  if (!product || !state) {
    throw new ReceiptRefusedError('productId or purchaseState is not that of a credit purchase.');
  }

  const { quantity = 1, consumptionState } = lineItem.productOfferDetails ?? {};
  return {
    store: 'google',
    environment: purchase.testPurchaseContext ? 'sandbox' : 'production',
    transactionId: purchaseToken,
    productId: product.id,
    creditCount: product.creditCount * quantity,
    state,
    reportedAt: new Date(),
    isAcknowledged: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    isConsumed: consumptionState === 'CONSUMPTION_STATE_CONSUMED',
  };
}

/** `rootUrl` replaces the address of Google's API. */
export function createGoogleVerifier({ packageName, authClient, rootUrl }) {
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The app and the settlement job retry; a retry here would outlast the app's own timeout.
    retry: false,
  });

  async function verifyReceipt(purchaseToken) {
    // Fetched apart from the request: the token endpoint answers 400 to a bad key, which must not
    // be read as a verdict on the receipt.
    await authClient.getAccessToken().catch((error) => {
      throw createUnavailableError('authentication', error);
    });
    const { data } = await purchases.productsv2
      .getproductpurchasev2({ packageName, token: purchaseToken })
      .catch((error) => {
        throw INVALID_TOKEN_STATUSES.includes(error.status)
          ? new ReceiptRefusedError(`Google Play answered ${error.status} for the purchase token.`)
          : createUnavailableError('verification', error);
      });
    return parsePurchase(purchaseToken, data);
  }

  function getProductParameters({ productId, transactionId }) {
    return { packageName, productId: findProduct(productId).storeProductId, token: transactionId };
  }

  async function acknowledgePurchase(storePurchase) {
    await purchases.products
      .acknowledge({ ...getProductParameters(storePurchase), requestBody: {} })
      .catch((error) => {
        throw createUnavailableError('acknowledge', error);
      });
  }

  async function consumePurchase(storePurchase) {
    await purchases.products.consume(getProductParameters(storePurchase)).catch((error) => {
      throw createUnavailableError('consume', error);
    });
  }

  /** Returns the tokens of the purchases voided in the last 30 days. */
  async function listVoidedTokens() {
    const purchaseTokens = [];
    let pageToken;
    do {
      const { data } = await purchases.voidedpurchases
        .list({ packageName, token: pageToken })
        .catch((error) => {
          throw createUnavailableError('voidedpurchases.list', error);
        });
      purchaseTokens.push(...(data.voidedPurchases ?? []).map((voided) => voided.purchaseToken));
      pageToken = data.tokenPagination?.nextPageToken;
    } while (pageToken);
    return purchaseTokens;
  }

  return { verifyReceipt, acknowledgePurchase, consumePurchase, listVoidedTokens };
}
