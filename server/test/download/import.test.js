import assert from 'node:assert/strict';
import { copyFile, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { MEMBERS, REGISTER_DATE } from '../../dev/sample/scenarios.js';
import { writeSampleRelease } from '../../dev/sample/writeSampleRelease.js';
import { importRelease } from '../../src/releases/importRelease.js';
import { createTestDatabase } from '../support/database.js';
import { createTemporaryDirectory, PORTRAIT, setUpDownload, TODAY } from './fixtures.js';

const SAMPLE_SCALE = { yearCount: 1, claimsPerYear: 0, divisionCount: 4, interestCount: 50 };
const MEMBER_COUNT = 30;

async function readFiles(directory) {
  const files = {};
  for (const fileName of await readdir(directory)) {
    files[fileName] = await readFile(path.join(directory, fileName));
  }
  return files;
}

async function readJsonFiles(directory) {
  return Object.values(await readFiles(directory)).map((content) => JSON.parse(content));
}

/** Serves part of a sample release from the mock, and creates an empty database. */
async function setUpDownloadAndImport(testContext) {
  const sampleDirectory = await createTemporaryDirectory(testContext);
  await writeSampleRelease(sampleDirectory, { scale: SAMPLE_SCALE });
  const resolveSamplePath = (name) => path.join(sampleDirectory, 'parliament', name);
  const setup = await setUpDownload(testContext, {
    histories: (await readJsonFiles(resolveSamplePath('members'))).flat().slice(0, MEMBER_COUNT),
    portraits: new Map([[MEMBERS.capitalCurrent.id, PORTRAIT]]),
    divisions: await readJsonFiles(resolveSamplePath('divisions')),
    registers: [
      {
        id: 1,
        type: 'Commons',
        publishedDate: REGISTER_DATE,
        files: await readFiles(resolveSamplePath('interests')),
      },
    ],
  });
  const { database, drop } = await createTestDatabase();
  testContext.after(drop);
  return { ...setup, database, resolveSamplePath };
}

test('the importer loads a finished download', async (t) => {
  const { database, download, releaseDirectory, resolvePath, resolveSamplePath } =
    await setUpDownloadAndImport(t);
  await download();
  await copyFile(
    resolveSamplePath('constituencies.csv'),
    resolvePath('parliament/constituencies.csv'),
  );
  await importRelease(database, releaseDirectory);

  const { Division, Member, Portrait, Release } = database.models;
  assert.equal(await Member.count(), MEMBER_COUNT);
  assert.equal(await Division.count(), SAMPLE_SCALE.divisionCount);
  assert.equal(await Portrait.count(), 1);
  const release = await Release.findOne();
  assert.equal(release.registerDate, REGISTER_DATE);
  assert.equal(release.parliamentDownloadDate, TODAY);
});

test('the importer refuses an interrupted download', async (t) => {
  const { database, mock, download, releaseDirectory } = await setUpDownloadAndImport(t);
  mock.addFault('/Registers', (response) => response.sendStatus(403));
  await assert.rejects(download());

  await assert.rejects(importRelease(database, releaseDirectory), /download is incomplete/);
});
