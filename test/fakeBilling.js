import { createFakeBilling } from '../dev/billing';

/**
 * The development store with an in-memory account. Its `chooseOutcome` is a mock that resolves to
 * `outcomeId`, and records each time the store is asked for payment.
 */
export function createTestBilling(outcomeId = 'approve') {
  const items = new Map();
  const accountStorage = {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
  };
  const chooseOutcome = jest.fn(async () => outcomeId);
  return { ...createFakeBilling({ accountStorage, chooseOutcome }), chooseOutcome };
}

/** Routes for `createFakeApiClient` that credit each fake receipt once. */
export function createPurchaseRoutes() {
  const receipts = new Set();
  const getCredits = () =>
    [...receipts].reduce((sum, receipt) => sum + (receipt.includes('pack5') ? 5 : 1), 0);

  function recordReceipt(receipt) {
    receipts.add(receipt);
    return 'recorded';
  }

  return {
    'GET /entitlement': () => ({ credits: getCredits() }),
    'POST /purchases': ({ data }) => ({
      status: recordReceipt(JSON.parse(data).receipt),
      credits: getCredits(),
    }),
    'POST /purchases/restore': ({ data }) => ({
      statuses: JSON.parse(data).receipts.map(recordReceipt),
      credits: getCredits(),
    }),
  };
}
