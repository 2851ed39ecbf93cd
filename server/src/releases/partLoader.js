import { dirname } from 'node:path';
import { formatCount } from '../../../common/money.js';
import { hashFiles } from './releaseDirectory.js';
import { ReleaseError } from './ReleaseError.js';

/** A part with under this share of the rows that it replaces is taken to be incomplete. */
const MIN_ROW_COUNT_SHARE = 0.9;

function assertNotShrunk({ paths, storedRowCount }, rowCount) {
  if (rowCount >= storedRowCount * MIN_ROW_COUNT_SHARE) return;
  throw new ReleaseError(
    `far fewer rows than are loaded: ${formatCount(rowCount)} would replace ` +
      `${formatCount(storedRowCount)}. If the download is complete, import again with --allow-shrink.`,
    { path: paths.length === 1 ? paths[0] : dirname(paths[0]) },
  );
}

/**
 * Applies the rules that all parts share: an absent or unchanged part is skipped, and one that has
 * shrunk is refused. `results` collects `{ name, isChanged, rowCount, ...counts }` per present part.
 */
export async function createPartLoader(writer, { allowShrink, shouldReloadAll, onProgress }) {
  const { ReleasePart } = writer.models;
  const storedParts = await writer.findAll(ReleasePart);
  const results = [];

  /** `hashSuffix` stands for any input of the part besides its files. */
  async function inspectPart(name, paths, hashSuffix = '') {
    if (paths.length === 0) return { isPresent: false, isChanged: false };
    const stored = storedParts.find((part) => part.name === name);
    const contentHash = (await hashFiles(paths)) + hashSuffix;
    const isChanged = shouldReloadAll || stored?.contentHash !== contentHash;
    const storedRowCount = stored?.rowCount ?? 0;
    return { isPresent: true, isChanged, name, paths, contentHash, storedRowCount };
  }

  /** Calls `load`, which returns `{ rowCount, ...counts }`, if the inspected `part` has changed. */
  async function loadPart(part, load, { canShrink = allowShrink } = {}) {
    const { name, contentHash, isChanged } = part;
    if (!part.isPresent) return;
    if (!isChanged) {
      results.push({ name, isChanged, rowCount: part.storedRowCount });
      return;
    }

    onProgress(`Loading ${name}`);
    const result = await load();
    if (!canShrink) assertNotShrunk(part, result.rowCount);
    await writer.upsert(ReleasePart, { name, contentHash, rowCount: result.rowCount });
    results.push({ name, isChanged, ...result });
  }

  return { inspectPart, loadPart, results };
}
