import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  createDivision,
  createRegister,
  LATER_PEER_ID,
  MEMBER_WITH_PORTRAIT_ID,
  MEMBER_WITHOUT_PORTRAIT_ID,
  PORTRAIT,
  setUpDownload,
} from './fixtures.js';

const AFTER_RECHECK_INTERVAL = '2027-03-08';

async function setUpFinishedDownload(testContext) {
  const setup = await setUpDownload(testContext);
  await setup.download();
  setup.mock.reset();
  return setup;
}

test('fetches no unchanged division, register or portrait', async (t) => {
  const { mock, download } = await setUpFinishedDownload(t);
  await download();

  assert.deepEqual(mock.listRequests('/data/division/'), []);
  assert.deepEqual(mock.listRequests('/Interests/csv'), []);
  assert.deepEqual(mock.listRequests('/Portrait'), []);
});

test('fetches only the new and the republished division', async (t) => {
  const { data, mock, download } = await setUpFinishedDownload(t);
  data.divisions.at(-1).PublicationUpdated = '2026-12-01T09:00:00';
  data.divisions.unshift(createDivision(99));
  await download();

  assert.deepEqual(mock.listRequests('/data/division/'), [
    '/votes/data/division/99.json',
    '/votes/data/division/1.json',
  ]);
});

test('deletes a division that Parliament has withdrawn', async (t) => {
  const { data, download, resolvePath } = await setUpFinishedDownload(t);
  const { DivisionId } = data.divisions.pop();
  await download();

  assert.ok(!existsSync(resolvePath(`parliament/divisions/${DivisionId}.json`)));
});

test('keeps a division that the search omits but that still exists', async (t) => {
  const { mock, download, resolvePath } = await setUpFinishedDownload(t);
  mock.addFault('skip=25', (response) => response.json([]));
  await download();

  assert.ok(existsSync(resolvePath('parliament/divisions/1.json')));
});

test("replaces the previous register's files with a newer register's", async (t) => {
  const { data, download, listFiles } = await setUpFinishedDownload(t);
  data.registers.unshift(createRegister(102, '2026-12-21', 'newer.csv'));
  await download();

  assert.deepEqual(await listFiles('parliament/interests'), ['newer.csv']);
});

test('deletes member files that are not part of the new download', async (t) => {
  const { download, resolvePath, listFiles } = await setUpFinishedDownload(t);
  await writeFile(resolvePath('parliament/members/history_0040.json'), '[]');
  await download();

  assert.deepEqual(await listFiles('parliament/members'), [
    'history_0000.json',
    'history_0020.json',
  ]);
});

test('deletes the temporary file of a killed download', async (t) => {
  const { download, resolvePath } = await setUpFinishedDownload(t);
  const temporaryPath = resolvePath('parliament/divisions/1.json.2841973');
  await writeFile(temporaryPath, '{"DivisionId":');
  await download();

  assert.ok(!existsSync(temporaryPath));
});

test('restores files that were deleted', async (t) => {
  const { download, resolvePath } = await setUpFinishedDownload(t);
  const filePaths = [
    'parliament/divisions/1.json',
    'parliament/interests/latest.csv',
    `parliament/portraits/${MEMBER_WITH_PORTRAIT_ID}.jpg`,
  ].map(resolvePath);
  await Promise.all(filePaths.map((filePath) => rm(filePath)));
  await download();

  assert.deepEqual(filePaths.filter(existsSync), filePaths);
});

test("saves a sitting MP's new portrait after 90 days", async (t) => {
  const { data, download, resolvePath } = await setUpFinishedDownload(t);
  data.portraits.set(MEMBER_WITHOUT_PORTRAIT_ID, PORTRAIT);
  await download({ today: AFTER_RECHECK_INTERVAL });

  assert.ok(existsSync(resolvePath(`parliament/portraits/${MEMBER_WITHOUT_PORTRAIT_ID}.jpg`)));
});

test("deletes a sitting MP's withdrawn portrait after 90 days", async (t) => {
  const { data, download, resolvePath } = await setUpFinishedDownload(t);
  data.portraits.delete(MEMBER_WITH_PORTRAIT_ID);
  await download({ today: AFTER_RECHECK_INTERVAL });

  assert.ok(!existsSync(resolvePath(`parliament/portraits/${MEMBER_WITH_PORTRAIT_ID}.jpg`)));
});

test("does not fetch a former MP's portrait again", async (t) => {
  const { mock, download } = await setUpFinishedDownload(t);
  await download({ today: AFTER_RECHECK_INTERVAL });

  assert.deepEqual(mock.listRequests(`/${LATER_PEER_ID}/Portrait`), []);
});
