import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { isValid } from 'postcode';
import { getGeneratedPostcode } from '../../dev/sample/postcodeFiles.js';
import { BENCHMARK_SCALE, writeSampleRelease } from '../../dev/sample/writeSampleRelease.js';

const SMALL_SCALE = { yearCount: 2, claimsPerYear: 500, divisionCount: 4, interestCount: 50 };

/** Writes a release and returns the hash of each file, keyed by relative path. */
async function hashSampleRelease(testContext, options) {
  const directory = await mkdtemp(path.join(tmpdir(), 'seat-ledger-sample-'));
  testContext.after(() => rm(directory, { recursive: true }));
  await writeSampleRelease(directory, options);

  const hashes = {};
  for (const relativePath of await readdir(directory, { recursive: true })) {
    if (path.extname(relativePath) === '') continue;
    const content = await readFile(path.join(directory, relativePath));
    hashes[relativePath] = createHash('sha256').update(content).digest('hex');
  }
  return hashes;
}

test('the same seed gives the same bytes', async (t) => {
  const options = { seed: 7, scale: SMALL_SCALE };

  assert.deepEqual(await hashSampleRelease(t, options), await hashSampleRelease(t, options));
});

test('another seed gives other figures', async (t) => {
  const first = await hashSampleRelease(t, { seed: 7, scale: SMALL_SCALE });
  const second = await hashSampleRelease(t, { seed: 8, scale: SMALL_SCALE });

  const totalsPath = path.join('ipsa', 'totalSpend_25_26.csv');
  assert.notEqual(first[totalsPath], second[totalsPath]);
});

test('scale sets the number of divisions', async (t) => {
  const filePaths = Object.keys(await hashSampleRelease(t, { scale: SMALL_SCALE }));

  const divisionPaths = filePaths.filter((filePath) => filePath.includes('divisions'));
  assert.equal(divisionPaths.length, SMALL_SCALE.divisionCount);
});

test('generated postcodes are valid and distinct up to the benchmark scale', () => {
  const postcodes = [];
  for (let index = 0; index < BENCHMARK_SCALE.postcodeCount; index += 997) {
    postcodes.push(getGeneratedPostcode(index));
  }

  assert.ok(postcodes.every(isValid));
  assert.equal(new Set(postcodes).size, postcodes.length);
});
