import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importRelease } from '../../src/releases/importRelease.js';
import { writeSampleRelease } from './writeSampleRelease.js';

/** Generates the sample release in a temporary directory and loads it with the real importer. */
export async function importSampleRelease(database, { seed, scale, ...importOptions } = {}) {
  const releaseDirectory = await mkdtemp(path.join(tmpdir(), 'seat-ledger-sample-'));
  try {
    await writeSampleRelease(releaseDirectory, { seed, scale });
    return await importRelease(database, releaseDirectory, importOptions);
  } finally {
    await rm(releaseDirectory, { recursive: true });
  }
}
