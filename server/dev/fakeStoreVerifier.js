import { findProduct } from '../../common/products.js';
import { ReceiptRefusedError } from '../src/purchases/errors.js';

const RECEIPT_PATTERN = /^fake:(single|pack5):([ -~]{1,200})$/;

function createReceiptVerifier(store) {
  return async function verifyReceipt(receipt) {
    const match = RECEIPT_PATTERN.exec(receipt);
    if (!match) {
      throw new ReceiptRefusedError('receipt is not fake:<single|pack5>:<transaction_id>.');
    }
    const [, productId, transactionId] = match;
    return {
      store,
      // Not `sandbox`, whose daily limit would stop a load test.
      environment: 'production',
      transactionId,
      productId,
      creditCount: findProduct(productId).creditCount,
      state: 'purchased',
      reportedAt: new Date(),
    };
  };
}

/** Verifiers that approve `fake:<single|pack5>:<transaction_id>` and refuse everything else. */
export function createFakeStoreVerifiers() {
  return {
    apple: {
      verifyReceipt: createReceiptVerifier('apple'),
      async verifyNotification() {
        throw new ReceiptRefusedError('The fake store sends no notifications.');
      },
    },
    google: {
      verifyReceipt: createReceiptVerifier('google'),
      async acknowledgePurchase() {},
      async consumePurchase() {},
      listVoidedTokens: async () => [],
    },
  };
}
