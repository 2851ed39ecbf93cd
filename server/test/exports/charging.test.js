import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, beforeEach, describe, test } from 'node:test';
import request from 'supertest';
import sharp from 'sharp';
import { createFakeStoreVerifiers } from '../../dev/fakeStoreVerifier.js';
import { YEARS } from '../../dev/sample/scenarios.js';
import { setFlags } from '../../src/flags/queries.js';
import { createTestApp } from '../support/app.js';
import {
  createDraft,
  createFakeReceipt,
  createInstall,
  createStubRenderer,
  getDistinctDraft,
  getProblem,
} from '../support/billing.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const { database, drop } = await createSampleDatabase();
after(drop);

let renderer;
let app;
beforeEach(() => {
  renderer = createStubRenderer();
  app = createTestApp({ database, storeVerifiers: createFakeStoreVerifiers(), renderer });
});

async function createPaidInstall(productId = 'pack5') {
  const install = createInstall(app);
  await install.buy(createFakeReceipt(productId)).expect(200);
  return install;
}

async function createLogoBase64(background) {
  const logo = sharp({ create: { width: 8, height: 8, channels: 3, background } });
  return (await logo.png().toBuffer()).toString('base64');
}

function ageExports(install, hours) {
  return database.query(
    "UPDATE exports SET created_at = created_at - $2 * interval '1 hour' WHERE install_id = $1",
    { bind: [install.installId, hours] },
  );
}

function getCharge({ body: { credits, wasCharged } }) {
  return { credits, wasCharged };
}

describe('charging', () => {
  test('an export takes one credit', async () => {
    const install = await createPaidInstall();

    assert.deepEqual(getCharge(await install.exportDraft()), { credits: 4, wasCharged: true });
  });

  test('the credit comes from the oldest purchase', async () => {
    const olderReceipt = createFakeReceipt();
    const install = createInstall(app);
    await install.restore([olderReceipt, createFakeReceipt()]);

    await install.exportDraft().expect(200);

    assert.equal((await createInstall(app).restore([olderReceipt])).body.credits, 4);
  });

  test('without credits the answer is 402 and nothing is rendered', async () => {
    const response = await createInstall(app).exportDraft();

    assert.deepEqual(getProblem(response), { status: 402, code: 'no_credits' });
    assert.equal(renderer.renderCount, 0);
  });

  test('a draft that cannot be exported is refused before payment is requested', async () => {
    const draft = createDraft({ yearId: YEARS.inProgress });

    await createInstall(app).exportDraft({ draft }).expect(422);
  });

  test('exports are refused while purchases are switched off', async (context) => {
    const install = await createPaidInstall();
    await setFlags(database, { purchasesEnabled: false });
    context.after(() => setFlags(database, { purchasesEnabled: true }));

    const response = await install.exportDraft();

    assert.deepEqual(getProblem(response), { status: 503, code: 'exports_disabled' });
  });
});

describe('a failed export costs nothing', () => {
  test('when rendering fails', async () => {
    const install = await createPaidInstall('single');
    renderer.beforeRender = () => Promise.reject(new Error('Out of memory'));

    const response = await install.exportDraft();

    assert.deepEqual(getProblem(response), { status: 500, code: 'render_failed' });
    assert.equal(await install.getCredits(), 1);
  });

  test('when the file cannot be stored', async (context) => {
    const install = await createPaidInstall('single');
    context.mock.method(database.models.ExportFile, 'upsert', () =>
      Promise.reject(new Error('Disk full')),
    );

    await install.exportDraft().expect(500);

    assert.equal(await install.getCredits(), 1);
  });

  test('when the client disconnects during rendering', async (context) => {
    const server = app.listen(0, '127.0.0.1');
    context.after(() => server.close());
    await once(server, 'listening');
    const { installId } = await createPaidInstall('single');
    const install = createInstall(server, { installId });
    const requestReceived = once(server, 'request');
    await new Promise((resolve) => {
      const exportRequest = install.exportDraft().end(() => {});
      renderer.beforeRender = async () => {
        const [, serverResponse] = await requestReceived;
        exportRequest.abort();
        await once(serverResponse, 'close');
        resolve();
      };
    });
    renderer.beforeRender = async () => {};

    const response = await install.exportDraft({ format: 'pdf' });

    assert.deepEqual(getCharge(response), { credits: 0, wasCharged: true });
  });
});

describe('repeats', () => {
  test('a repeat is free at zero credits and is not rendered again', async () => {
    const install = await createPaidInstall('single');
    const first = await install.exportDraft();

    const repeat = await install.exportDraft();

    assert.deepEqual(repeat.body, { ...first.body, wasCharged: false });
    assert.equal(renderer.renderCount, 1);
  });

  test('the order of the categories does not make a new draft', async () => {
    const install = await createPaidInstall();
    await install.exportDraft({ draft: createDraft({ categories: ['office', 'travel'] }) });

    const repeat = await install.exportDraft({
      draft: createDraft({ categories: ['travel', 'office'] }),
    });

    assert.equal(repeat.body.wasCharged, false);
  });

  for (const [description, change] of [
    ['format', { format: 'pdf' }],
    ['theme', { draft: getDistinctDraft(1) }],
  ]) {
    test(`another ${description} is charged`, async () => {
      const install = await createPaidInstall();
      await install.exportDraft();

      assert.equal((await install.exportDraft(change)).body.credits, 3);
    });
  }

  test('another logo is charged', async () => {
    const install = await createPaidInstall();
    await install.exportDraft({ logoBase64: await createLogoBase64('red') });

    const response = await install.exportDraft({ logoBase64: await createLogoBase64('blue') });

    assert.equal(response.body.credits, 3);
  });

  test('another install’s export is not free', async () => {
    await (await createPaidInstall()).exportDraft().expect(200);

    await createInstall(app).exportDraft().expect(402);
  });

  test('the 24 hours run from the charged export, not from the last repeat', async () => {
    const install = await createPaidInstall();
    await install.exportDraft();

    await ageExports(install, 23);
    const repeatInside = await install.exportDraft();
    await ageExports(install, 2);
    const repeatOutside = await install.exportDraft();

    assert.deepEqual([repeatInside.body.wasCharged, repeatOutside.body.wasCharged], [false, true]);
  });

  test('after a new release a free repeat is rendered again', async () => {
    const install = await createPaidInstall('single');
    const first = await install.exportDraft();
    const firstFile = await request(app).get(first.body.fileUrl);
    const { id, ...release } = await database.models.Release.findOne({ raw: true });
    await database.models.Release.create(release);

    const repeat = await install.exportDraft();

    assert.deepEqual(getCharge(repeat), { credits: 0, wasCharged: false });
    const repeatFile = await request(app).get(repeat.body.fileUrl).expect(200);
    assert.notDeepEqual(repeatFile.body, firstFile.body);
  });
});
