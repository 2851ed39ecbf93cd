import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { MEMBERS, POSTCODES, YEARS } from '../../dev/sample/scenarios.js';
import { writeSampleRelease } from '../../dev/sample/writeSampleRelease.js';
import { startTestApi } from '../support/api.js';

const MEMBER_PATH = `/members/${MEMBERS.heldAcrossElection.id}`;

const { databaseUrl, getBody } = await startTestApi();

let searchCount = 0;

/** The search ignores punctuation, but the cache does not, so each call runs its queries. */
async function searchUncached() {
  searchCount += 1;
  const punctuation = searchCount.toString(2).replaceAll('0', '.').replaceAll('1', ',');
  const { items, matches } = await getBody(`${MEMBER_PATH}/claims`, {
    q: `utilities${punctuation}`,
  });
  return { items, matches };
}

/** Each body is built from several queries, and differs between two seeds of the sample. */
const READS = [
  searchUncached,
  () => getBody(MEMBER_PATH, { year: YEARS.election }),
  () => getBody('/lookup', { postcode: POSTCODES.capital }),
];

const readAll = () => Promise.all(READS.map((read) => read().then(JSON.stringify)));

function runImportCommand(releaseDirectory) {
  return promisify(execFile)(
    process.execPath,
    ['scripts/importRelease.js', releaseDirectory, '--allow-shrink'],
    { cwd: new URL('../..', import.meta.url), env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}

test('serves the old release or the new one, never a mix, during an import', async (context) => {
  const releaseDirectory = await mkdtemp(join(tmpdir(), 'seat-ledger-release-'));
  context.after(() => rm(releaseDirectory, { recursive: true }));
  await writeSampleRelease(releaseDirectory, { seed: 2 });
  const oldBodies = await readAll();

  const observedBodies = new Set(oldBodies);
  let isImporting = true;
  async function readUntilImported() {
    while (isImporting) for (const body of await readAll()) observedBodies.add(body);
  }
  await Promise.all([
    readUntilImported(),
    runImportCommand(releaseDirectory).finally(() => (isImporting = false)),
  ]);

  const newBodies = await readAll();
  const otherBodies = [...observedBodies].filter(
    (body) => !oldBodies.includes(body) && !newBodies.includes(body),
  );
  assert.deepEqual(otherBodies, []);
  assert.ok(newBodies.every((body) => !oldBodies.includes(body)));
});
