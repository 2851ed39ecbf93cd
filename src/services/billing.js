/**
 * The app's view of a store. expoIapBilling.js implements it for phones.
 *
 * @typedef {object} Billing
 * @property {'apple' | 'google'} store
 * @property {() => Promise<Record<string, string>>} getPrices Localised prices by product id.
 *   A product that the store does not offer is absent.
 * @property {(productId: string) => Promise<StoreTransaction>} requestPurchase Shows the store's
 *   payment sheet.
 * @property {() => Promise<StoreTransaction[]>} listUnfinishedTransactions Those that the server
 *   may not have recorded yet.
 * @property {() => Promise<StoreTransaction[]>} listAllTransactions Those that Restore submits.
 * @property {(transaction: StoreTransaction) => Promise<void>} finishTransaction Call it only
 *   after the server has recorded the transaction: the store may then forget it.
 * @property {(listener: () => void) => () => void} subscribeToTransactions Reports new and changed
 *   transactions. Returns a function that unsubscribes.
 */

/**
 * @typedef {object} StoreTransaction
 * @property {string} receipt What the server verifies.
 * @property {string} productId An id from common/products.js.
 */

/** Why `requestPurchase` gave no transaction. */
export class BillingError extends Error {
  /** @param {'cancelled' | 'pending' | 'declined' | 'timeout' | 'unavailable'} reason */
  constructor(reason, options) {
    super(`The store request ended with reason=${reason}`, options);
    this.name = 'BillingError';
    this.reason = reason;
  }
}
