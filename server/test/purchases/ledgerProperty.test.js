import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import request from 'supertest';
import { PRODUCTS } from '../../../common/products.js';
import { findLedgerViolations } from '../../dev/faults/ledgerAudit.js';
import { createTestApp } from '../support/app.js';
import { createAppleSigner } from '../support/appleSigner.js';
import { createInstall, createStubRenderer, getDistinctDraft } from '../support/billing.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const SEED = 20260401;
const INSTALL_COUNT = 3;
const RECEIPT_COUNT = 4;

const { database, drop } = await createSampleDatabase();
after(drop);
const apple = createAppleSigner();
const renderer = createStubRenderer();
const app = createTestApp({ database, storeVerifiers: { apple: apple.verifier }, renderer });

/** Pairs the server with an independent in-memory model of what it should hold. */
function createWorld(products) {
  return {
    installs: Array.from({ length: INSTALL_COUNT }, () => ({
      client: createInstall(app),
      linkedPurchases: new Set(),
      paidExportKeys: new Set(),
    })),
    purchases: products.map(({ storeProductId, creditCount }) => ({
      receipt: apple.signTransaction({ productId: storeProductId }),
      remainingCreditCount: creditCount,
      isRevoked: false,
    })),
    /** The purchases that the server knows, oldest first. */
    knownPurchases: new Set(),
    signedDate: Date.now(),
  };
}

function getSpendablePurchases(world, install) {
  return [...world.knownPurchases].filter(
    (purchase) =>
      install.linkedPurchases.has(purchase) &&
      !purchase.isRevoked &&
      purchase.remainingCreditCount > 0,
  );
}

function linkPurchase(world, install, purchase) {
  world.knownPurchases.add(purchase);
  install.linkedPurchases.add(purchase);
}

async function notify(world, purchase, notificationType) {
  world.signedDate += 1;
  const signedPayload = apple.signNotification(notificationType, purchase.receipt, world);
  await request(app).post('/purchases/apple-notifications').send({ signedPayload }).expect(204);
  world.knownPurchases.add(purchase);
  purchase.isRevoked = notificationType === 'REFUND';
}

async function exportDraft(world, { install, draftIndex, format }, { shouldRenderFail }) {
  renderer.beforeRender = async () => {
    if (shouldRenderFail) throw new Error('Injected render failure');
  };
  const response = await install.client.exportDraft({
    draft: getDistinctDraft(draftIndex),
    format,
  });

  const exportKey = `${draftIndex} ${format}`;
  const [purchase] = getSpendablePurchases(world, install);
  if (install.paidExportKeys.has(exportKey)) return assert.equal(response.status, 200);
  if (!purchase) return assert.equal(response.status, 402);
  if (shouldRenderFail) return assert.equal(response.status, 500);

  assert.equal(response.status, 200);
  purchase.remainingCreditCount -= 1;
  install.paidExportKeys.add(exportKey);
}

const ACTIONS = {
  async buy(world, { install, purchase }) {
    await install.client.buy(purchase.receipt).expect(purchase.isRevoked ? 422 : 200);
    linkPurchase(world, install, purchase);
  },
  async restore(world, { install }) {
    const purchases = [...world.knownPurchases];
    await install.client.restore(purchases.map(({ receipt }) => receipt)).expect(200);
    for (const purchase of purchases) linkPurchase(world, install, purchase);
  },
  refund: (world, { purchase }) => notify(world, purchase, 'REFUND'),
  reverseRefund: (world, { purchase }) => notify(world, purchase, 'REFUND_REVERSED'),
  export: (world, step) => exportDraft(world, step, { shouldRenderFail: false }),
  failExport: (world, step) => exportDraft(world, step, { shouldRenderFail: true }),
};

const stepArbitrary = fc.record({
  // Repeated names make purchases and exports the most frequent steps.
  action: fc.constantFrom(...Object.keys(ACTIONS), 'buy', 'export', 'export', 'export'),
  installIndex: fc.nat(INSTALL_COUNT - 1),
  purchaseIndex: fc.nat(RECEIPT_COUNT - 1),
  draftIndex: fc.nat(2),
  format: fc.constantFrom('png', 'pdf'),
});

async function assertBalances(world) {
  for (const install of world.installs) {
    const expectedCredits = getSpendablePurchases(world, install).reduce(
      (sum, { remainingCreditCount }) => sum + remainingCreditCount,
      0,
    );
    assert.equal(await install.client.getCredits(), expectedCredits);
  }
}

test('every granted credit is remaining, spent on one stored export, or revoked', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.constantFrom(...PRODUCTS), { minLength: RECEIPT_COUNT, maxLength: RECEIPT_COUNT }),
    fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
    async (products, steps) => {
      const world = createWorld(products);
      for (const { action, installIndex, purchaseIndex, ...step } of steps) {
        const install = world.installs[installIndex];
        await ACTIONS[action](world, {
          ...step,
          install,
          purchase: world.purchases[purchaseIndex],
        });
        await assertBalances(world);
      }

      for (const { client, paidExportKeys } of world.installs) {
        assert.equal((await client.listExports()).length, paidExportKeys.size);
      }
      assert.deepEqual(await findLedgerViolations(database), []);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: 25 });
});
