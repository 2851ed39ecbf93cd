import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { findProduct, findProductByStoreId, PRODUCTS } from '../../common/products';
import { BillingError } from './billing';

const { ErrorCode } = Iap;

/** Long enough to add a card. A payment completed later arrives as an unfinished transaction. */
const PURCHASE_TIMEOUT_MS = 5 * 60 * 1000;

/** Any other code is reported as `declined`. */
const REASON_BY_ERROR_CODE = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'pending',
  [ErrorCode.NetworkError]: 'timeout',
  [ErrorCode.ServiceTimeout]: 'timeout',
  [ErrorCode.ServiceDisconnected]: 'timeout',
  [ErrorCode.IapNotAvailable]: 'unavailable',
  [ErrorCode.InitConnection]: 'unavailable',
  [ErrorCode.ItemUnavailable]: 'unavailable',
  [ErrorCode.NotPrepared]: 'unavailable',
  [ErrorCode.SkuNotFound]: 'unavailable',
};

function convertError(error) {
  return new BillingError(REASON_BY_ERROR_CODE[error.code] ?? 'declined', { cause: error });
}

function convertPurchases(purchases) {
  return purchases.flatMap((purchase) => {
    const product = findProductByStoreId(purchase.productId);
    const receipt = purchase.purchaseToken;
    return product && receipt ? [{ receipt, productId: product.id, purchase }] : [];
  });
}

/** `initConnection` returns at once while connected, and reconnects after Play has dropped it. */
async function callStore(operation) {
  await Iap.initConnection();
  return operation();
}

async function getPrices() {
  const skus = PRODUCTS.map((product) => product.storeProductId);
  const storeProducts = await callStore(() => Iap.fetchProducts({ skus, type: 'in-app' }));
  return Object.fromEntries(
    storeProducts.map(({ id, displayPrice }) => [findProductByStoreId(id).id, displayPrice]),
  );
}

/**
 * On iOS a failure rejects `Iap.requestPurchase`. On Android that resolves to an empty array, and
 * the cause reaches the error listener, before or after it.
 */
async function requestPurchase(productId) {
  const sku = findProduct(productId).storeProductId;
  const request = { apple: { sku }, google: { skus: [sku] } };
  let errorSubscription;
  let timer;
  try {
    return await new Promise((resolve, reject) => {
      const rejectWithStoreError = (error) => reject(convertError(error));
      errorSubscription = Iap.purchaseErrorListener(rejectWithStoreError);
      timer = setTimeout(() => reject(new BillingError('timeout')), PURCHASE_TIMEOUT_MS);
      callStore(() => Iap.requestPurchase({ request, type: 'in-app' })).then((result) => {
        const [transaction] = convertPurchases([result ?? []].flat());
        if (transaction) resolve(transaction);
      }, rejectWithStoreError);
    });
  } finally {
    errorSubscription?.remove();
    clearTimeout(timer);
  }
}

function subscribeToTransactions(listener) {
  const subscription = Iap.purchaseUpdatedListener(() => listener());
  return () => subscription.remove();
}

async function listTransactions(getPurchases) {
  return convertPurchases(await callStore(getPurchases));
}

// `restorePurchases` and `syncIOS` are not used, because they ask for the account's password.
const appStore = {
  store: 'apple',
  listUnfinishedTransactions: () => listTransactions(Iap.getPendingTransactionsIOS),
  listAllTransactions: () => listTransactions(Iap.getAllTransactionsIOS),
  finishTransaction: ({ purchase }) => Iap.finishTransaction({ purchase, isConsumable: true }),
};

const googlePlay = {
  store: 'google',
  listUnfinishedTransactions: () => listTransactions(Iap.getAvailablePurchases),
  listAllTransactions: () => listTransactions(Iap.getAvailablePurchases),
  // The server acknowledges and consumes. Consuming here would hide unspent credits from Restore.
  async finishTransaction() {},
};

/** @returns {import('./billing').Billing} */
export function createExpoIapBilling() {
  return {
    getPrices,
    requestPurchase,
    subscribeToTransactions,
    ...(Platform.OS === 'ios' ? appStore : googlePlay),
  };
}
