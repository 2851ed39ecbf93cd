import assert from 'node:assert/strict';
import { test } from 'node:test';
import jsonwebtoken from 'jsonwebtoken';
import { findProduct } from '../../../common/products.js';
import { createAppleSigner } from '../support/appleSigner.js';

const { verifier, signTransaction, signNotification } = createAppleSigner();
const REFUSED = { code: 'receipt_refused' };

test('reads the transaction id and the credits of a production purchase', async () => {
  const signedDate = Date.now();
  const receipt = signTransaction({ originalTransactionId: '2000001', signedDate });

  assert.deepEqual(await verifier.verifyReceipt(receipt), {
    store: 'apple',
    environment: 'production',
    transactionId: '2000001',
    productId: 'pack5',
    creditCount: 5,
    state: 'purchased',
    reportedAt: new Date(signedDate),
  });
});

test('multiplies the credits by the quantity', async () => {
  const receipt = signTransaction({ productId: findProduct('single').storeProductId, quantity: 3 });

  assert.equal((await verifier.verifyReceipt(receipt)).creditCount, 3);
});

test('tags a sandbox purchase', async () => {
  const receipt = signTransaction({ environment: 'Sandbox' });

  assert.equal((await verifier.verifyReceipt(receipt)).environment, 'sandbox');
});

test('reports a revoked transaction as refunded', async () => {
  const receipt = signTransaction({ revocationDate: Date.now() });

  assert.equal((await verifier.verifyReceipt(receipt)).state, 'refunded');
});

for (const [description, overrides] of [
  ['another app', { bundleId: 'test.other' }],
  ['another product', { productId: 'seatledger.other' }],
  ['a non-consumable', { type: 'Non-Consumable' }],
  ['a quantity of zero', { quantity: 0 }],
  ['the Xcode environment', { environment: 'Xcode' }],
  ['the LocalTesting environment', { environment: 'LocalTesting' }],
]) {
  test(`refuses a signed transaction for ${description}`, async () => {
    await assert.rejects(verifier.verifyReceipt(signTransaction(overrides)), REFUSED);
  });
}

test('refuses a transaction signed under another root certificate', async () => {
  await assert.rejects(verifier.verifyReceipt(createAppleSigner().signTransaction()), REFUSED);
});

test('refuses an unsigned Xcode transaction', async () => {
  const payload = jsonwebtoken.decode(signTransaction({ environment: 'Xcode' }));
  const receipt = jsonwebtoken.sign(payload, null, { algorithm: 'none' });

  await assert.rejects(verifier.verifyReceipt(receipt), REFUSED);
});

test('refuses a payload that was changed after signing', async () => {
  const [header, , signature] = signTransaction().split('.');
  const [, changedPayload] = signTransaction({ quantity: 10 }).split('.');

  await assert.rejects(verifier.verifyReceipt(`${header}.${changedPayload}.${signature}`), REFUSED);
});

test('refuses text that is not a JWS', async () => {
  await assert.rejects(verifier.verifyReceipt('fake:pack5:1'), REFUSED);
});

test('reads a sandbox refund notification, which has no appAppleId', async () => {
  const notification = signNotification('REFUND', signTransaction({ environment: 'Sandbox' }));

  const { environment, state } = await verifier.verifyNotification(notification);

  assert.deepEqual({ environment, state }, { environment: 'sandbox', state: 'refunded' });
});

test('ignores a notification that is not about a refund', async () => {
  const notification = signNotification('ONE_TIME_CHARGE', signTransaction());

  assert.equal(await verifier.verifyNotification(notification), null);
});
