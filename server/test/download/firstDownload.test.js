import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import {
  createDivision,
  createRegister,
  DIVISION_COUNT,
  LATER_PEER_ID,
  MEMBER_COUNT,
  MEMBER_WITH_PORTRAIT_ID,
  MEMBER_WITHOUT_PORTRAIT_ID,
  NEVER_MP_ID,
  PORTRAIT,
  setUpDownload,
  TODAY,
} from './fixtures.js';

async function readSavedMemberIds({ listFiles, readJson }) {
  const fileNames = await listFiles('parliament/members');
  const batches = await Promise.all(
    fileNames.map((name) => readJson(`parliament/members/${name}`)),
  );
  return batches.flat().map(({ value }) => value.id);
}

test('saves the history of each member once, across pages', async (t) => {
  const setup = await setUpDownload(t);
  await setup.download();

  const memberIds = await readSavedMemberIds(setup);
  assert.equal(memberIds.length, MEMBER_COUNT);
  assert.equal(new Set(memberIds).size, MEMBER_COUNT);
});

test('includes an MP who became a peer, and no peer who was never an MP', async (t) => {
  const setup = await setUpDownload(t);
  await setup.download();

  const memberIds = await readSavedMemberIds(setup);
  assert.ok(memberIds.includes(LATER_PEER_ID));
  assert.ok(!memberIds.includes(NEVER_MP_ID));
});

test('saves every division with its voters', async (t) => {
  const { download, listFiles, readJson } = await setUpDownload(t);
  await download();

  assert.equal((await listFiles('parliament/divisions')).length, DIVISION_COUNT);
  assert.deepEqual(await readJson('parliament/divisions/1.json'), createDivision(1));
});

test("saves the newest register of members, not the staff's", async (t) => {
  const { download, listFiles } = await setUpDownload(t);
  await download();

  assert.deepEqual(await listFiles('parliament/interests'), ['latest.csv']);
});

test('keeps an archive entry with a relative path inside the interests directory', async (t) => {
  const { data, download, listFiles } = await setUpDownload(t);
  data.registers = [createRegister(1, '2026-12-07', '../nested/gifts.csv')];
  await download();

  assert.deepEqual(await listFiles('parliament/interests'), ['gifts.csv']);
});

test('saves a portrait as served', async (t) => {
  const { download, resolvePath } = await setUpDownload(t);
  await download();

  const filePath = resolvePath(`parliament/portraits/${MEMBER_WITH_PORTRAIT_ID}.jpg`);
  assert.deepEqual(await readFile(filePath), PORTRAIT);
});

for (const [description, respond] of Object.entries({
  'status 204': (response) => response.sendStatus(204),
  'status 404': (response) => response.sendStatus(404),
  'an empty body': (response) => response.type('jpeg').end(),
  'an HTML page': (response) => response.send('<html>No image</html>'),
})) {
  test(`saves no portrait for ${description}`, async (t) => {
    const { mock, download, resolvePath } = await setUpDownload(t);
    mock.addFault(`/${MEMBER_WITHOUT_PORTRAIT_ID}/Portrait`, respond);
    await download();

    assert.ok(!existsSync(resolvePath(`parliament/portraits/${MEMBER_WITHOUT_PORTRAIT_ID}.jpg`)));
  });
}

test("records the download date and keeps the operator's years", async (t) => {
  const { download, resolvePath, readJson } = await setUpDownload(t);
  const years = [{ id: '2025-26', releaseDate: '2026-11-20' }];
  await writeFile(resolvePath('release.json'), JSON.stringify({ years }));
  await download();

  assert.deepEqual(await readJson('release.json'), { years, parliamentDownloadDate: TODAY });
});

test('refuses a directory that holds a sample release', async (t) => {
  const { download, resolvePath, listFiles } = await setUpDownload(t);
  await writeFile(resolvePath('release.json'), JSON.stringify({ isSample: true }));

  await assert.rejects(download(), /holds a sample release/);
  assert.deepEqual(await listFiles('.'), ['release.json']);
});
