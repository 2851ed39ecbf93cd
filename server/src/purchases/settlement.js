// Google Play refunds a purchase that is not acknowledged within three days, and stops listing it
// once it is consumed. So a purchase is acknowledged when granted, and consumed only when its last
// credit is spent; until then Restore can find it.

import { listUnsettledPurchases, recordRevocation } from './queries.js';

const BATCH_SIZE = 100;

/**
 * Makes the Play call that `purchase` needs, if any. `storePurchase` is Play's current view, which
 * shows whether an earlier call succeeded although its response was lost.
 */
export async function settlePurchase({ verifier, purchase, storePurchase }) {
  const now = new Date();
  const acknowledgedAt = purchase.acknowledgedAt ?? now;

  if (purchase.remainingCreditCount === 0) {
    // Consuming also acknowledges.
    if (!storePurchase.isConsumed) await verifier.consumePurchase(storePurchase);
    await purchase.update({ acknowledgedAt, consumedAt: purchase.consumedAt ?? now });
  } else {
    if (!storePurchase.isAcknowledged) await verifier.acknowledgePurchase(storePurchase);
    await purchase.update({ acknowledgedAt });
  }
}

/** Retries outstanding calls. It is idempotent, so every server instance can run it. */
export async function settleOutstandingPurchases({ database, verifier, logger, signal }) {
  for (const purchase of await listUnsettledPurchases(database, { limit: BATCH_SIZE })) {
    if (signal?.aborted) return;
    await purchase.update({ settlementAttemptedAt: new Date() });
    try {
      const storePurchase = await verifier.verifyReceipt(purchase.transactionId);
      if (storePurchase.state === 'refunded') await recordRevocation(database, storePurchase);
      else await settlePurchase({ verifier, purchase, storePurchase });
    } catch (error) {
      logger.warn({ err: error, purchaseId: purchase.id }, 'Google Play settlement failed');
    }
  }
}
