import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import request from 'supertest';
import { createFakeStoreVerifiers } from '../../dev/fakeStoreVerifier.js';
import { setFlags } from '../../src/flags/queries.js';
import { createTestApp } from '../support/app.js';
import {
  createFakeReceipt,
  createInstall,
  createStubRenderer,
  getProblem,
} from '../support/billing.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const { database, drop } = await createSampleDatabase();
after(drop);
const app = createTestApp({
  database,
  storeVerifiers: createFakeStoreVerifiers(),
  renderer: createStubRenderer(),
});

test('a new install has no credits', async () => {
  assert.equal(await createInstall(app).getCredits(), 0);
});

for (const [productId, credits] of [
  ['single', 1],
  ['pack5', 5],
]) {
  test(`${productId} adds ${credits} to the balance`, async () => {
    const response = await createInstall(app).buy(createFakeReceipt(productId));

    assert.deepEqual(response.body, { credits, status: 'recorded' });
  });
}

test('a repeated receipt is credited once', async () => {
  const install = createInstall(app);
  const receipt = createFakeReceipt();
  await install.buy(receipt);

  assert.equal((await install.buy(receipt)).body.credits, 5);
});

test('a repeated transaction id cannot upgrade the product', async () => {
  const install = createInstall(app);
  await install.buy('fake:single:upgrade');

  assert.equal((await install.buy('fake:pack5:upgrade')).body.credits, 1);
});

test('a refused receipt grants nothing', async () => {
  const install = createInstall(app);

  const response = await install.buy('not a receipt');

  assert.deepEqual(getProblem(response), { status: 422, code: 'receipt_refused' });
  assert.equal(await install.getCredits(), 0);
});

test('Restore on a new install returns the remaining credits', async () => {
  const receipt = createFakeReceipt();
  const oldInstall = createInstall(app);
  await oldInstall.buy(receipt);
  await oldInstall.exportDraft().expect(200);

  assert.equal((await createInstall(app).restore([receipt])).body.credits, 4);
});

test('installs that restored the same purchase share its credits', async () => {
  const receipt = createFakeReceipt();
  const [phone, tablet] = [createInstall(app), createInstall(app)];
  await phone.buy(receipt);
  await tablet.restore([receipt]);

  await tablet.exportDraft().expect(200);

  assert.equal(await phone.getCredits(), 4);
});

test('a refused receipt does not stop Restore', async () => {
  const response = await createInstall(app).restore(['not a receipt', createFakeReceipt()]);

  assert.deepEqual(response.body, { credits: 5, statuses: ['refused', 'recorded'] });
});

test('Restore without receipts returns the balance', async () => {
  const install = createInstall(app);
  await install.buy();

  assert.deepEqual((await install.restore([])).body, { credits: 5, statuses: [] });
});

test('an install id is the same in upper and lower case', async () => {
  const install = createInstall(app);
  await install.buy();

  const upperCaseInstall = createInstall(app, { installId: install.installId.toUpperCase() });

  assert.equal(await upperCaseInstall.getCredits(), 5);
});

test('a paid receipt is credited while purchases are switched off', async (context) => {
  await setFlags(database, { purchasesEnabled: false });
  context.after(() => setFlags(database, { purchasesEnabled: true }));

  assert.equal((await createInstall(app).buy()).body.credits, 5);
});

test('a server without store credentials answers 503', async () => {
  const install = createInstall(createTestApp({ database, storeVerifiers: {} }));

  const responses = [await install.buy(), await install.restore([createFakeReceipt()])];

  const expected = { status: 503, code: 'store_unavailable' };
  assert.deepEqual(responses.map(getProblem), [expected, expected]);
});

test('an install id that is not a UUID is a bad request', async () => {
  await request(app).get('/entitlement').set('X-Install-Id', 'urn:uuid:1').expect(400);
});
