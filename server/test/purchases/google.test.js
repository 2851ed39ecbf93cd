import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import pino from 'pino';
import { findProduct } from '../../../common/products.js';
import { startBillingJobs } from '../../src/purchases/jobs.js';
import { listUnsettledPurchases } from '../../src/purchases/queries.js';
import { settleOutstandingPurchases } from '../../src/purchases/settlement.js';
import { createTestApp } from '../support/app.js';
import { createInstall, createStubRenderer, getProblem } from '../support/billing.js';
import { startGooglePlayMock } from '../support/googlePlayMock.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const { database, drop } = await createSampleDatabase();
const play = await startGooglePlayMock();
afterEach(play.clearFailures);
after(() => Promise.all([drop(), play.stop()]));

const logger = pino({ level: 'silent' });
const storeVerifiers = { google: play.verifier };
const app = createTestApp({ database, storeVerifiers, renderer: createStubRenderer() });

function createAndroidInstall() {
  return createInstall(app, { store: 'google' });
}

function runSettlementJob() {
  return settleOutstandingPurchases({ database, verifier: play.verifier, logger });
}

async function buyProduct(productId) {
  const install = createAndroidInstall();
  const purchase = play.addPurchase({ productId: findProduct(productId).storeProductId });
  await install.buy(purchase.token).expect(200);
  return { install, purchase };
}

async function buyAndSpendSingle() {
  const { install, purchase } = await buyProduct('single');
  await install.exportDraft().expect(200);
  return { install, purchase };
}

test('granting acknowledges the purchase', async () => {
  const { purchase } = await buyProduct('pack5');

  assert.equal(purchase.isAcknowledged, true);
});

test('a purchase with credits left is not consumed', async () => {
  const { install, purchase } = await buyProduct('pack5');
  await install.exportDraft().expect(200);

  await runSettlementJob();

  assert.equal(purchase.isConsumed, false);
});

test('the job consumes a purchase once its last credit is spent', async () => {
  const { purchase } = await buyAndSpendSingle();

  await runSettlementJob();

  assert.equal(purchase.isConsumed, true);
});

test('credits are granted although acknowledging fails', async () => {
  play.failures.acknowledge = 500;

  const { install } = await buyProduct('pack5');

  assert.equal(await install.getCredits(), 5);
});

test('the job retries acknowledging until it succeeds', async () => {
  play.failures.acknowledge = 500;
  const { purchase } = await buyProduct('pack5');
  await runSettlementJob();
  play.clearFailures();

  await runSettlementJob();

  assert.equal(purchase.isAcknowledged, true);
});

test('the job stops retrying a consume call that succeeded without a response', async () => {
  const { purchase } = await buyAndSpendSingle();
  purchase.isConsumed = true;

  await runSettlementJob();

  assert.deepEqual(await listUnsettledPurchases(database, { limit: 10 }), []);
});

test('submitting a spent purchase consumes it', async () => {
  const { install, purchase } = await buyAndSpendSingle();

  await install.restore([purchase.token]).expect(200);

  assert.equal(purchase.isConsumed, true);
});

test('a spent purchase that cannot be consumed yet is reported as such', async () => {
  const { install, purchase } = await buyAndSpendSingle();
  play.failures.consume = 503;

  const response = await install.buy(purchase.token);

  assert.deepEqual(response.body, { credits: 0, status: 'awaiting_consumption' });
});

test('a pending purchase grants nothing', async () => {
  const { token } = play.addPurchase({ purchaseState: 'PENDING' });

  const response = await createAndroidInstall().buy(token);

  assert.deepEqual(response.body, { credits: 0, status: 'pending' });
});

test('a pending purchase is credited once it is paid', async () => {
  const install = createAndroidInstall();
  const purchase = play.addPurchase({ purchaseState: 'PENDING' });
  await install.buy(purchase.token);

  purchase.purchaseState = 'PURCHASED';

  assert.equal((await install.buy(purchase.token)).body.credits, 5);
});

test('an unknown token that is already consumed is refused', async () => {
  const { token } = play.addPurchase({ isAcknowledged: true, isConsumed: true });

  const response = await createAndroidInstall().buy(token);

  assert.deepEqual(getProblem(response), { status: 422, code: 'receipt_refused' });
});

test('a cancelled purchase grants nothing', async () => {
  const { token } = play.addPurchase({ purchaseState: 'CANCELLED' });

  const response = await createAndroidInstall().restore([token]);

  assert.deepEqual(response.body, { credits: 0, statuses: ['refunded'] });
});

test('Restore reports an outage per receipt', async () => {
  play.failures.get = 500;

  const response = await createAndroidInstall().restore([play.addPurchase().token]);

  assert.deepEqual(response.body, { credits: 0, statuses: ['store_unavailable'] });
});

test('the background jobs revoke a voided purchase', async () => {
  const { install, purchase } = await buyProduct('pack5');
  play.voidPurchase(purchase.token);

  await startBillingJobs({ database, storeVerifiers, logger }).stop();

  assert.equal(await install.getCredits(), 0);
});
