import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { inspect } from 'node:util';
import { auth } from '@googleapis/androidpublisher';
import { createGoogleVerifier } from '../../src/purchases/googleVerifier.js';
import { startGooglePlayMock } from '../support/googlePlayMock.js';

const play = await startGooglePlayMock();
const { verifier } = play;
afterEach(play.clearFailures);
after(play.stop);

test('reads the credits and the settlement state of a paid purchase', async () => {
  const { token } = play.addPurchase({ quantity: 2, isAcknowledged: true });

  const { reportedAt, ...storePurchase } = await verifier.verifyReceipt(token);

  assert.deepEqual(storePurchase, {
    store: 'google',
    environment: 'production',
    transactionId: token,
    productId: 'pack5',
    creditCount: 10,
    state: 'purchased',
    isAcknowledged: true,
    isConsumed: false,
  });
});

test('tags a licence tester’s purchase as sandbox', async () => {
  const { token } = play.addPurchase({ isTest: true });

  assert.equal((await verifier.verifyReceipt(token)).environment, 'sandbox');
});

for (const [description, overrides] of [
  ['another product', { productId: 'seatledger.other' }],
  ['an unspecified state', { purchaseState: 'PURCHASE_STATE_UNSPECIFIED' }],
]) {
  test(`refuses a purchase with ${description}`, async () => {
    const { token } = play.addPurchase(overrides);

    await assert.rejects(verifier.verifyReceipt(token), { code: 'receipt_refused' });
  });
}

test('refuses a token that Google does not know', async () => {
  await assert.rejects(verifier.verifyReceipt('a/b?c=d'), { code: 'receipt_refused' });
});

for (const status of [401, 403, 429, 500]) {
  test(`treats status ${status} as an outage, not as a refusal`, async () => {
    play.failures.get = status;

    await assert.rejects(verifier.verifyReceipt(play.addPurchase().token), {
      code: 'store_unavailable',
    });
  });
}

test('treats a failure to obtain an access token as an outage', async () => {
  const authClient = new auth.OAuth2();
  authClient.getAccessToken = () => Promise.reject(Object.assign(new Error(), { status: 400 }));
  const unauthorisedVerifier = createGoogleVerifier({ ...play.verifierOptions, authClient });

  await assert.rejects(unauthorisedVerifier.verifyReceipt(play.addPurchase().token), {
    code: 'store_unavailable',
  });
});

test('keeps the purchase token out of its errors', async () => {
  const { token } = play.addPurchase();
  play.failures.get = 500;

  await assert.rejects(
    verifier.verifyReceipt(token),
    (error) => !inspect(error, { depth: null }).includes(token),
  );
});

test('lists no voided purchases when Google omits the array', async (context) => {
  const emptyPlay = await startGooglePlayMock();
  context.after(emptyPlay.stop);

  assert.deepEqual(await emptyPlay.verifier.listVoidedTokens(), []);
});

test('reads every page of the voided purchases', async () => {
  const tokens = Array.from({ length: 5 }, () => play.addPurchase().token);
  tokens.forEach(play.voidPurchase);

  assert.deepEqual(await verifier.listVoidedTokens(), tokens);
});
