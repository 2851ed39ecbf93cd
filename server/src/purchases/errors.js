import { HttpError, ServiceUnavailableError, UnprocessableError } from '../http/errors.js';

// `receiptStatus` is what POST /purchases/restore reports for a receipt that fails with the error.

/** The receipt is not a genuine purchase of one of our products. */
export class ReceiptRefusedError extends UnprocessableError {
  receiptStatus = 'refused';

  constructor(message) {
    super('receipt_refused', message);
  }
}

export class PurchaseRefundedError extends UnprocessableError {
  receiptStatus = 'refunded';

  constructor() {
    super('purchase_refunded', 'The purchase was refunded or cancelled.');
  }
}

export class SandboxLimitError extends HttpError {
  receiptStatus = 'sandbox_limit_reached';

  constructor() {
    super(429, 'sandbox_limit_reached', 'Sandbox purchases exceed SANDBOX_CREDITS_PER_DAY.');
  }
}

/** The store gave no verdict, so the same receipt can succeed later. */
export class StoreUnavailableError extends ServiceUnavailableError {
  receiptStatus = 'store_unavailable';

  constructor(message) {
    super('store_unavailable', message);
  }
}
