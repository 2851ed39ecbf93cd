import { Platform } from 'react-native';
import { findProduct } from '../../common/products';
import { createExpoIapBilling } from './expoIapBilling';

// Only the native module is replaced, so expo-iap's own JavaScript checks every call.
const mockListeners = new Map();
const mockNativeModule = {
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  getAllTransactionsIOS: jest.fn(),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  consumePurchaseAndroid: jest.fn(),
  addListener(eventName, listener) {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  },
};
jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  return {
    ...actual,
    requireNativeModule: (name) =>
      name === 'ExpoIap' ? mockNativeModule : actual.requireNativeModule(name),
  };
});

const isIos = Platform.OS === 'ios';
const packSku = findProduct('pack5').storeProductId;
const billing = createExpoIapBilling();

function createNativePurchase(overrides) {
  return {
    id: '1001',
    transactionId: '1001',
    productId: packSku,
    purchaseToken: 'receipt-1',
    purchaseState: 'purchased',
    store: isIos ? 'apple' : 'google',
    quantity: 1,
    transactionDate: 1_780_000_000_000,
    isAutoRenewing: false,
    ...overrides,
  };
}

/** iOS rejects. Android resolves to no purchases and then emits the error. */
function failNextPurchase(code) {
  mockNativeModule.requestPurchase.mockImplementationOnce(async () => {
    if (isIos) throw Object.assign(new Error('Purchase failed'), { code });
    setTimeout(() => mockListeners.get('purchase-error')({ code }));
    return [];
  });
}

function completeNextPurchase() {
  const purchase = createNativePurchase();
  mockNativeModule.requestPurchase.mockResolvedValueOnce(isIos ? purchase : [purchase]);
}

afterEach(() => jest.useRealTimers());

test('names the platform’s store', () => {
  expect(billing.store).toBe(isIos ? 'apple' : 'google');
});

test('returns the store’s localised prices by product id', async () => {
  mockNativeModule.fetchProducts.mockResolvedValueOnce([
    { id: packSku, platform: Platform.OS, displayPrice: '7,99 €' },
  ]);

  expect(await billing.getPrices()).toEqual({ pack5: '7,99 €' });
});

test('asks the store for the product’s SKU', async () => {
  completeNextPurchase();

  await billing.requestPurchase('pack5');

  expect(mockNativeModule.requestPurchase.mock.calls[0][0]).toMatchObject(
    isIos ? { request: { apple: { sku: packSku } } } : { skus: [packSku], type: 'in-app' },
  );
});

test('returns the purchase token as the receipt', async () => {
  completeNextPurchase();

  expect(await billing.requestPurchase('pack5')).toMatchObject({
    receipt: 'receipt-1',
    productId: 'pack5',
  });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['service-timeout', 'timeout'],
  ['sku-not-found', 'unavailable'],
  ['purchase-error', 'declined'],
])('reports the error code %s as %s', async (code, reason) => {
  failNextPurchase(code);

  await expect(billing.requestPurchase('pack5')).rejects.toMatchObject({ reason });
});

test('removes its error listener after a purchase', async () => {
  completeNextPurchase();

  await billing.requestPurchase('pack5');

  expect(mockListeners.has('purchase-error')).toBe(false);
});

test('times out when the store never answers', async () => {
  jest.useFakeTimers();
  mockNativeModule.requestPurchase.mockReturnValueOnce(new Promise(() => {}));

  const reason = billing.requestPurchase('pack5').catch((error) => error.reason);
  await jest.runAllTimersAsync();

  expect(await reason).toBe('timeout');
});

test('lists unfinished transactions of our products only', async () => {
  const { getPendingTransactionsIOS, getAvailableItems } = mockNativeModule;
  (isIos ? getPendingTransactionsIOS : getAvailableItems).mockResolvedValueOnce([
    createNativePurchase(),
    createNativePurchase({ productId: 'seatledger.other', purchaseToken: 'receipt-2' }),
  ]);

  expect(await billing.listUnfinishedTransactions()).toMatchObject([{ receipt: 'receipt-1' }]);
});

test('lists the account’s history for Restore', async () => {
  const { getAllTransactionsIOS, getAvailableItems } = mockNativeModule;
  (isIos ? getAllTransactionsIOS : getAvailableItems).mockResolvedValueOnce([
    createNativePurchase(),
  ]);

  expect(await billing.listAllTransactions()).toMatchObject([{ receipt: 'receipt-1' }]);
});

test('finishes a transaction on iOS, and leaves that to the server on Android', async () => {
  const purchase = createNativePurchase();

  await billing.finishTransaction({ receipt: 'receipt-1', purchase });

  expect(mockNativeModule.finishTransaction.mock.calls).toEqual(isIos ? [[purchase, true]] : []);
  expect(mockNativeModule.consumePurchaseAndroid).not.toHaveBeenCalled();
  expect(mockNativeModule.acknowledgePurchaseAndroid).not.toHaveBeenCalled();
});

test('reports a transaction that arrives by itself', () => {
  const listener = jest.fn();
  const unsubscribe = billing.subscribeToTransactions(listener);

  mockListeners.get('purchase-updated')(createNativePurchase({ id: '1002' }));
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});
