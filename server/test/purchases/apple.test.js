import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import request from 'supertest';
import { createTestApp } from '../support/app.js';
import { createAppleSigner } from '../support/appleSigner.js';
import { createInstall, createStubRenderer, getProblem } from '../support/billing.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const { database, drop } = await createSampleDatabase();
after(drop);
const { verifier, signTransaction, signNotification } = createAppleSigner();
const app = createTestApp({
  database,
  storeVerifiers: { apple: verifier },
  renderer: createStubRenderer(),
  config: { sandboxCreditsPerDay: 10 },
});

function postNotification(signedPayload) {
  return request(app).post('/purchases/apple-notifications').send({ signedPayload });
}

function sendNotification(notificationType, receipt, options) {
  return postNotification(signNotification(notificationType, receipt, options)).expect(204);
}

async function buyPack(overrides) {
  const install = createInstall(app);
  const receipt = signTransaction(overrides);
  await install.buy(receipt).expect(200);
  return { install, receipt };
}

describe('refunds', () => {
  test('a refund removes the unspent credits', async () => {
    const { install, receipt } = await buyPack();

    await sendNotification('REFUND', receipt);

    assert.equal(await install.getCredits(), 0);
  });

  test('a refunded credit cannot be spent', async () => {
    const { install, receipt } = await buyPack();
    await sendNotification('REFUND', receipt);

    await install.exportDraft().expect(402);
  });

  test('a reversed refund returns only the unspent credits', async () => {
    const { install, receipt } = await buyPack();
    await install.exportDraft().expect(200);
    await sendNotification('REFUND', receipt, { signedDate: Date.now() - 1000 });

    await sendNotification('REFUND_REVERSED', receipt);

    assert.equal(await install.getCredits(), 4);
  });

  test('a refund delivered after its reversal is ignored', async () => {
    const { install, receipt } = await buyPack();
    await sendNotification('REFUND_REVERSED', receipt);

    await sendNotification('REFUND', receipt, { signedDate: Date.now() - 1000 });

    assert.equal(await install.getCredits(), 5);
  });

  test('a receipt first submitted after its refund grants nothing', async () => {
    const receipt = signTransaction();
    await sendNotification('REFUND', receipt);

    const response = await createInstall(app).buy(receipt);

    assert.deepEqual(getProblem(response), { status: 422, code: 'purchase_refunded' });
  });

  test('a revoked receipt removes the credits without a notification', async () => {
    const { install } = await buyPack({ originalTransactionId: '3000001' });
    const revokedReceipt = signTransaction({
      originalTransactionId: '3000001',
      revocationDate: Date.now(),
    });

    const response = await install.restore([revokedReceipt]);

    assert.deepEqual(response.body, { credits: 0, statuses: ['refunded'] });
  });

  test('a notification signed under another root certificate changes nothing', async () => {
    const { install, receipt } = await buyPack();

    await postNotification(createAppleSigner().signNotification('REFUND', receipt)).expect(422);

    assert.equal(await install.getCredits(), 5);
  });
});

describe('the daily sandbox limit', () => {
  const signSandboxTransaction = () => signTransaction({ environment: 'Sandbox' });

  function ageSandboxPurchases() {
    return database.query(
      "UPDATE purchases SET created_at = now() - interval '25 hours' WHERE environment = 'sandbox'",
    );
  }

  async function reachLimit() {
    await ageSandboxPurchases();
    await buyPack({ environment: 'Sandbox' });
    return buyPack({ environment: 'Sandbox' });
  }

  test('holds across simultaneous purchases by different installs', async () => {
    await ageSandboxPurchases();

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => createInstall(app).buy(signSandboxTransaction())),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 429, 429, 429]);
  });

  test('does not apply to production purchases', async () => {
    await reachLimit();

    assert.equal((await createInstall(app).buy(signTransaction())).body.credits, 5);
  });

  test('does not apply to restoring a known purchase', async () => {
    const { receipt } = await reachLimit();

    assert.equal((await createInstall(app).restore([receipt])).body.credits, 5);
  });

  test('accepts a deferred purchase on the next day', async () => {
    await reachLimit();
    const install = createInstall(app);
    const receipt = signSandboxTransaction();
    await install.buy(receipt).expect(429);

    await ageSandboxPurchases();

    assert.equal((await install.buy(receipt)).body.credits, 5);
  });
});
