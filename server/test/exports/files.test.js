import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { differenceInDays } from 'date-fns';
import request from 'supertest';
import { createFakeStoreVerifiers } from '../../dev/fakeStoreVerifier.js';
import { MEMBERS } from '../../dev/sample/scenarios.js';
import { deleteExpiredFiles } from '../../src/exports/queries.js';
import { createRenderer } from '../../src/graphics/createRenderer.js';
import { createTestApp } from '../support/app.js';
import { createInstall } from '../support/billing.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const { database, drop } = await createSampleDatabase();
const renderer = createRenderer({ threadCount: 1 });
after(() => Promise.all([drop(), renderer.close()]));
const app = createTestApp({
  database,
  storeVerifiers: createFakeStoreVerifiers(),
  renderer,
  config: { exportRetentionDays: 7 },
});
const { Export, ExportFile } = database.models;

async function buyAndExport(format = 'pdf') {
  const install = createInstall(app);
  await install.buy();
  const { credits, wasCharged, ...storedExport } = (await install.exportDraft({ format })).body;
  return { install, storedExport };
}

function expireFile({ id }) {
  return ExportFile.update({ expiresAt: new Date() }, { where: { exportId: id } });
}

for (const [format, contentType, signature] of [
  ['png', 'image/png', '\x89PNG'],
  ['pdf', 'application/pdf', '%PDF'],
]) {
  test(`fileUrl serves the ${format} file`, async () => {
    const { storedExport } = await buyAndExport(format);

    const response = await request(app).get(storedExport.fileUrl).responseType('blob');

    assert.equal(response.type, contentType);
    assert.equal(response.body.toString('latin1', 0, 4), signature);
  });
}

test('fileUrl holds a 256-bit token', async () => {
  const { storedExport } = await buyAndExport();

  assert.match(storedExport.fileUrl, /^\/exports\/files\/[\w-]{43}$/);
});

test('the export’s id does not open its file', async () => {
  const { storedExport } = await buyAndExport();

  await request(app).get(`/exports/files/${storedExport.id}`).expect(404);
});

test('a file may not be cached', async () => {
  const { storedExport } = await buyAndExport();

  await request(app).get(storedExport.fileUrl).expect('Cache-Control', 'no-store');
});

test('an export names its member in its title and alt text', async () => {
  const { storedExport } = await buyAndExport();

  assert.equal(storedExport.memberName, MEMBERS.heldAcrossElection.name);
  assert.ok(storedExport.altText.includes(MEMBERS.heldAcrossElection.name));
});

test('the list recovers the install’s own export, and no other', async () => {
  await buyAndExport();
  const { install, storedExport } = await buyAndExport();

  assert.deepEqual(await install.listExports(), [storedExport]);
});

test('a file expires after the configured number of days', async () => {
  const { createdAt, expiresAt } = (await buyAndExport()).storedExport;

  assert.equal(differenceInDays(expiresAt, createdAt), 7);
});

test('an expired file is neither served nor listed', async () => {
  const { install, storedExport } = await buyAndExport();

  await expireFile(storedExport);

  await request(app).get(storedExport.fileUrl).expect(404);
  assert.deepEqual(await install.listExports(), []);
});

test('clean-up deletes only expired files', async () => {
  const [expired, current] = [await buyAndExport(), await buyAndExport()].map(
    ({ storedExport }) => storedExport,
  );
  await expireFile(expired);

  await deleteExpiredFiles(database);

  const files = await ExportFile.findAll({ where: { exportId: [expired.id, current.id] } });
  assert.deepEqual(
    files.map(({ exportId }) => exportId),
    [current.id],
  );
});

test('clean-up keeps the record of the charge', async () => {
  const { storedExport } = await buyAndExport();
  await expireFile(storedExport);

  await deleteExpiredFiles(database);

  assert.equal(await Export.count({ where: { id: storedExport.id } }), 1);
});
