import { BillingError } from '../src/services/billing';

const ACCOUNT_KEY = 'fakeStoreAccount';
/** The account has to fit in a cookie and in a keychain item. */
const MAX_RECEIPT_COUNT = 40;
const PRICES = { single: '£1.99', pack5: '£6.99' };

/** What the fake store can do with a purchase request. */
export const FAKE_OUTCOMES = [
  { id: 'approve', label: 'Approve' },
  { id: 'refuse', label: 'Refuse' },
  { id: 'cancel', label: 'Cancel' },
  { id: 'timeOut', label: 'Time out' },
  { id: 'defer', label: 'Leave pending' },
  { id: 'repeat', label: 'Repeat last transaction' },
  { id: 'corrupt', label: 'Send invalid receipt' },
];

function createTransaction(receipt) {
  return { receipt, productId: receipt.split(':')[1] };
}

/**
 * A stand-in for the App Store, whose receipts the development server approves.
 *
 * @param {object} options
 * @param {Pick<typeof import('expo-secure-store'), 'getItemAsync' | 'setItemAsync'>} options.accountStorage
 *   Holds the store account. It must outlive the app's own data for Restore to find anything.
 * @param {(request: { productId: string, price: string }) => Promise<string>} options.chooseOutcome
 *   Resolves to an id from FAKE_OUTCOMES.
 * @returns {import('../src/services/billing').Billing}
 */
export function createFakeBilling({ accountStorage, chooseOutcome }) {
  const listeners = new Set();

  async function loadAccount() {
    const json = await accountStorage.getItemAsync(ACCOUNT_KEY);
    return json ? JSON.parse(json) : { receipts: [], unfinishedReceipts: [] };
  }

  function saveAccount(account) {
    return accountStorage.setItemAsync(ACCOUNT_KEY, JSON.stringify(account));
  }

  async function chargeAccount(productId) {
    const receipt = `fake:${productId}:${Math.random().toString(36).slice(2)}`;
    const { receipts, unfinishedReceipts } = await loadAccount();
    await saveAccount({
      receipts: [...receipts, receipt].slice(-MAX_RECEIPT_COUNT),
      unfinishedReceipts: [...unfinishedReceipts, receipt],
    });
    return receipt;
  }

  /** Like a real store, it reports the transaction to the caller and to the listeners. */
  function deliverTransaction(receipt) {
    listeners.forEach((listener) => listener());
    return createTransaction(receipt);
  }

  const outcomeHandlers = {
    approve: async (productId) => deliverTransaction(await chargeAccount(productId)),
    refuse: () => Promise.reject(new BillingError('declined')),
    cancel: () => Promise.reject(new BillingError('cancelled')),
    timeOut: () => Promise.reject(new BillingError('timeout')),
    // Paid unannounced, so the app finds it at the next launch, foreground, purchase or Restore.
    async defer(productId) {
      await chargeAccount(productId);
      throw new BillingError('pending');
    },
    async repeat(productId) {
      const { receipts } = await loadAccount();
      return deliverTransaction(receipts.at(-1) ?? (await chargeAccount(productId)));
    },
    corrupt: async (productId) => createTransaction(`invalid:${productId}`),
  };

  return {
    store: 'apple',
    getPrices: async () => PRICES,
    async requestPurchase(productId) {
      const outcomeId = await chooseOutcome({ productId, price: PRICES[productId] });
      return outcomeHandlers[outcomeId](productId);
    },
    listUnfinishedTransactions: async () =>
      (await loadAccount()).unfinishedReceipts.map(createTransaction),
    listAllTransactions: async () => (await loadAccount()).receipts.map(createTransaction),
    async finishTransaction(transaction) {
      const account = await loadAccount();
      const unfinishedReceipts = account.unfinishedReceipts.filter(
        (receipt) => receipt !== transaction.receipt,
      );
      await saveAccount({ ...account, unfinishedReceipts });
    },
    subscribeToTransactions(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
