import { PurchaseRefundedError, StoreUnavailableError } from './errors.js';
import { recordPurchase, recordRevocation } from './queries.js';
import { settlePurchase } from './settlement.js';

/**
 * Verifies a receipt and credits it at most once. Resolves to `recorded`, `pending` or
 * `awaiting_consumption`, or rejects with an error from errors.js.
 */
export async function submitReceipt(
  database,
  { verifier, installId, receipt, sandboxCreditsPerDay },
) {
  const storePurchase = await verifier.verifyReceipt(receipt);
  if (storePurchase.state === 'pending') return 'pending';
  if (storePurchase.state === 'refunded') {
    await recordRevocation(database, storePurchase);
    throw new PurchaseRefundedError();
  }

  const purchase = await recordPurchase(database, {
    installId,
    storePurchase,
    sandboxCreditsPerDay,
  });
  if (purchase.revokedAt) throw new PurchaseRefundedError();
  if (purchase.store !== 'google') return 'recorded';

  try {
    await settlePurchase({ verifier, purchase, storePurchase });
    return 'recorded';
  } catch (error) {
    if (!(error instanceof StoreUnavailableError)) throw error;
    // The credits are committed, and the settlement job repeats the call.
    return purchase.remainingCreditCount === 0 ? 'awaiting_consumption' : 'recorded';
  }
}
