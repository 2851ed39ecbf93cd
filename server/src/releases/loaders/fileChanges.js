import { basename } from 'node:path';
import { hashFiles } from '../releaseDirectory.js';

/**
 * Compares files named <id>.<extension> with the stored rows, so that only new and changed files
 * are parsed. `storedHashes` maps ids to content hashes; `hashSuffix` is appended to each hash.
 * Returns the files to load, the ids whose stored rows must be deleted first, and the counts.
 */
export async function findFileChanges(paths, storedHashes, { hashSuffix = '', shouldReloadAll }) {
  const changedFiles = [];
  const staleIds = new Set(storedHashes.keys());
  for (const path of paths) {
    const id = parseInt(basename(path), 10);
    const contentHash = (await hashFiles([path])).slice(0, 16) + hashSuffix;
    if (storedHashes.get(id) === contentHash && !shouldReloadAll) staleIds.delete(id);
    else changedFiles.push({ id, path, contentHash });
  }

  const addedCount = changedFiles.filter(({ id }) => !storedHashes.has(id)).length;
  const removedCount = storedHashes.size - (paths.length - addedCount);
  return {
    changedFiles,
    staleIds: [...staleIds],
    counts: { rowCount: paths.length, addedCount, removedCount },
  };
}
