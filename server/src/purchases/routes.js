import { Router } from 'express';
import { StoreUnavailableError } from './errors.js';
import { getBalance, recordRevocation } from './queries.js';
import { submitReceipt } from './submitReceipt.js';

/** These routes ignore `purchasesEnabled`: a receipt that reaches them is already paid for. */
export function createPurchaseRouter({ database, config, storeVerifiers, metrics }) {
  const router = Router();

  function getVerifier(store) {
    const verifier = storeVerifiers[store];
    if (!verifier) throw new StoreUnavailableError(`The server has no credentials for ${store}.`);
    return verifier;
  }

  function countFailure(store, error) {
    if (error.receiptStatus) metrics.verificationFailures.inc({ store, reason: error.code });
  }

  /** Returns a function that submits one receipt for the request's install and store. */
  function createSubmitter({ installId, store }) {
    const verifier = getVerifier(store);
    const { sandboxCreditsPerDay } = config;
    return (receipt) =>
      submitReceipt(database, { verifier, installId, receipt, sandboxCreditsPerDay }).catch(
        (error) => {
          countFailure(store, error);
          throw error;
        },
      );
  }

  router.get('/entitlement', async (request, response) => {
    const credits = await getBalance(database, { installId: request.get('X-Install-Id') });
    response.set('Cache-Control', 'no-store').json({ credits });
  });

  router.post('/purchases', async (request, response) => {
    const { installId, receipt } = request.body;
    const status = await createSubmitter(request.body)(receipt);
    response.json({ credits: await getBalance(database, { installId }), status });
  });

  router.post('/purchases/restore', async (request, response) => {
    const { installId, receipts } = request.body;
    const submit = createSubmitter(request.body);
    const statuses = [];
    for (const receipt of receipts) {
      try {
        statuses.push(await submit(receipt));
      } catch (error) {
        if (!error.receiptStatus) throw error;
        request.log.warn({ err: error }, 'Receipt not restored');
        statuses.push(error.receiptStatus);
      }
    }
    response.json({ credits: await getBalance(database, { installId }), statuses });
  });

  router.post('/purchases/apple-notifications', async (request, response) => {
    const storePurchase = await getVerifier('apple')
      .verifyNotification(request.body.signedPayload)
      .catch((error) => {
        countFailure('apple', error);
        throw error;
      });
    if (storePurchase) await recordRevocation(database, storePurchase);
    response.status(204).end();
  });

  return router;
}
