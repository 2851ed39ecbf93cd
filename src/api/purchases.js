// Carries transactions from the store to the server. The server is idempotent and a transaction is
// finished only after the server has recorded it, so any step can be interrupted and repeated.

import { BillingError } from '../services/billing';

/** The server calls the store for each receipt, which can outlast the default timeout. */
const REQUEST_OPTIONS = { timeout: 30_000 };
const RESTORE_BATCH_SIZE = 20;

/** A refused receipt stays unfinished: if the server was misconfigured, it is credited later. */
const FINAL_STATUSES = ['recorded', 'refunded'];
const RETRYABLE_STATUSES = ['store_unavailable', 'sandbox_limit_reached'];
const PENDING_STATUSES = ['pending', 'awaiting_consumption'];

async function finishIfFinal(billing, { transaction, status }) {
  if (!FINAL_STATUSES.includes(status)) return;
  // If this fails the store lists the transaction again, and the next upload finishes it.
  await billing.finishTransaction(transaction).catch(() => {});
}

/** Makes at least one request. Resolves to the balance and a status for each transaction. */
async function uploadTransactions({ apiClient, billing, getInstallId }, transactions) {
  const installId = await getInstallId();
  const results = [];
  let credits;
  do {
    const batch = transactions.slice(results.length, results.length + RESTORE_BATCH_SIZE);
    const body = { installId, store: billing.store, receipts: batch.map(({ receipt }) => receipt) };
    const { data } = await apiClient.post('/purchases/restore', body, REQUEST_OPTIONS);
    credits = data.credits;
    for (const [index, transaction] of batch.entries()) {
      const result = { transaction, status: data.statuses[index] };
      await finishIfFinal(billing, result);
      results.push(result);
    }
  } while (results.length < transactions.length);
  return { credits, results };
}

function hasStatus(results, statuses) {
  return results.some(({ status }) => statuses.includes(status));
}

/** Resolves to whether there was anything to upload. */
export async function uploadUnfinishedTransactions(services) {
  const transactions = await services.billing.listUnfinishedTransactions();
  if (transactions.length > 0) await uploadTransactions(services, transactions);
  return transactions.length > 0;
}

/** Resolves to `{ credits, outcome }`, where `outcome` is `complete`, `pending` or `unconfirmed`. */
export async function restorePurchases(services) {
  const transactions = await services.billing.listAllTransactions();
  const { credits, results } = await uploadTransactions(services, transactions);
  if (hasStatus(results, RETRYABLE_STATUSES)) return { credits, outcome: 'unconfirmed' };
  return { credits, outcome: hasStatus(results, ['pending']) ? 'pending' : 'complete' };
}

async function uploadNewTransaction({ apiClient, billing, getInstallId }, transaction) {
  let response;
  try {
    const body = {
      installId: await getInstallId(),
      store: billing.store,
      receipt: transaction.receipt,
    };
    response = await apiClient.post('/purchases', body, REQUEST_OPTIONS);
  } catch (error) {
    const isRefused = ['receipt_refused', 'purchase_refunded'].includes(error.code);
    return { outcome: isRefused ? 'refused' : 'unconfirmed' };
  }

  const { credits, status } = response.data;
  await finishIfFinal(billing, { transaction, status });
  if (credits > 0) return { credits, outcome: 'credited' };
  return { credits, outcome: PENDING_STATUSES.includes(status) ? 'pending' : 'repeated' };
}

/**
 * Resolves to `{ outcome, credits? }`. `outcome` is `credited`, `refused`, `unconfirmed` (paid but
 * not recorded yet), `repeated` (the store returned a spent purchase) or a BillingError reason.
 * It rejects only before the store is asked for payment.
 */
export async function buyProduct(services, productId) {
  const { billing } = services;
  // Besides recovering an earlier payment, this proves that the server can accept a new one.
  const unfinished = await billing.listUnfinishedTransactions();
  const { credits, results } = await uploadTransactions(services, unfinished);
  if (credits > 0) return { credits, outcome: 'credited' };
  if (hasStatus(results, RETRYABLE_STATUSES)) return { credits, outcome: 'unconfirmed' };

  const productResults = results.filter(({ transaction }) => transaction.productId === productId);
  if (hasStatus(productResults, PENDING_STATUSES)) return { credits, outcome: 'pending' };

  try {
    return await uploadNewTransaction(services, await billing.requestPurchase(productId));
  } catch (error) {
    if (error instanceof BillingError) return { outcome: error.reason };
    throw error;
  }
}
