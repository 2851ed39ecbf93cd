import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createFakeStoreVerifiers } from '../../dev/fakeStoreVerifier.js';
import { createDatabase } from '../../src/database/connection.js';
import { createTestApp } from '../support/app.js';
import {
  createFakeReceipt,
  createInstall,
  createStubRenderer,
  getDistinctDraft,
} from '../support/billing.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const REQUEST_COUNT = 12;

const { database, databaseUrl, drop } = await createSampleDatabase();
const secondDatabase = createDatabase(databaseUrl);
after(() => secondDatabase.close().then(drop));

const renderer = createStubRenderer();
const apps = [database, secondDatabase].map((instanceDatabase) =>
  createTestApp({
    database: instanceDatabase,
    storeVerifiers: createFakeStoreVerifiers(),
    renderer,
  }),
);

/** Holds renders until all requests are past the early checks, so that they race to be stored. */
function releaseRendersTogether() {
  const resolvers = [];
  renderer.beforeRender = () =>
    new Promise((resolve) => {
      resolvers.push(resolve);
      if (resolvers.length === REQUEST_COUNT) resolvers.forEach((release) => release());
    });
}

/** Sends requests at once, alternating between the two server instances. */
function sendSimultaneously(getInstallId, send) {
  return Promise.all(
    Array.from({ length: REQUEST_COUNT }, (_, index) =>
      send(createInstall(apps[index % apps.length], { installId: getInstallId(index) }), index),
    ),
  );
}

function countStatus(responses, status) {
  return responses.filter((response) => response.status === status).length;
}

test('simultaneous submissions of one receipt credit it once', async () => {
  const installId = randomUUID();
  const receipt = createFakeReceipt();

  const responses = await sendSimultaneously(
    () => installId,
    (install) => install.buy(receipt),
  );

  assert.deepEqual(new Set(responses.map(({ body }) => body.credits)), new Set([5]));
});

test('simultaneous identical exports are charged once', async () => {
  const owner = createInstall(apps[0]);
  await owner.buy();
  releaseRendersTogether();

  const responses = await sendSimultaneously(
    () => owner.installId,
    (install) => install.exportDraft().expect(200),
  );

  assert.equal(new Set(responses.map(({ body }) => body.fileUrl)).size, 1);
  assert.equal(await owner.getCredits(), 4);
});

test('simultaneous identical exports all succeed on the last credit', async () => {
  const owner = createInstall(apps[0]);
  await owner.buy(createFakeReceipt('single'));
  renderer.beforeRender = async () => {};

  const responses = await sendSimultaneously(
    () => owner.installId,
    (install) => install.exportDraft(),
  );

  assert.equal(countStatus(responses, 200), REQUEST_COUNT);
});

test('simultaneous different exports spend exactly the balance', async () => {
  const owner = createInstall(apps[0]);
  await owner.buy();
  releaseRendersTogether();

  const responses = await sendSimultaneously(
    () => owner.installId,
    (install, index) => install.exportDraft({ draft: getDistinctDraft(index) }),
  );

  assert.deepEqual([countStatus(responses, 200), countStatus(responses, 402)], [5, 7]);
});

test('installs that share purchases spend exactly their credits', async () => {
  const receipts = ['single', 'single', 'pack5', 'single'].map((id) => createFakeReceipt(id));
  const installs = Array.from({ length: REQUEST_COUNT }, () => createInstall(apps[0]));
  for (const install of installs) await install.restore(receipts);
  releaseRendersTogether();

  const responses = await sendSimultaneously(
    (index) => installs[index].installId,
    (install) => install.exportDraft(),
  );

  assert.deepEqual([countStatus(responses, 200), countStatus(responses, 402)], [8, 4]);
});
