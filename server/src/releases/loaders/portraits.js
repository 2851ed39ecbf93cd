import { readPortrait } from '../parsers/portraits.js';
import { findFileChanges } from './fileChanges.js';

/** Makes the stored portraits equal to `paths`, resizing only new and changed files. */
export async function loadPortraits(writer, paths, { shouldReloadAll }) {
  const { Portrait } = writer.models;
  const stored = await writer.findAll(Portrait, { attributes: ['memberId', 'contentHash'] });
  const storedHashes = new Map(stored.map(({ memberId, contentHash }) => [memberId, contentHash]));
  const { changedFiles, staleIds, counts } = await findFileChanges(paths, storedHashes, {
    shouldReloadAll,
  });

  await writer.destroy(Portrait, { memberId: staleIds });
  for (const { id, path, contentHash } of changedFiles) {
    await writer.upsert(Portrait, { memberId: id, contentHash, ...(await readPortrait(path)) });
  }
  return counts;
}
