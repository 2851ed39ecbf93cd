import { readPortrait } from '../parsers/portraits.js';
import { findFileChanges } from './fileChanges.js';

/** Portraits of one batch are resized in parallel. */
const BATCH_SIZE = 8;

/** Makes the stored portraits equal to `paths`, resizing only new and changed files. */
export async function loadPortraits(writer, paths, { shouldReloadAll }) {
  const { Portrait } = writer.models;
  const stored = await writer.findAll(Portrait, { attributes: ['memberId', 'contentHash'] });
  const storedHashes = new Map(stored.map(({ memberId, contentHash }) => [memberId, contentHash]));
  const { changedFiles, staleIds, counts } = await findFileChanges(paths, storedHashes, {
    shouldReloadAll,
  });

  await writer.destroy(Portrait, { memberId: staleIds });
  for (let index = 0; index < changedFiles.length; index += BATCH_SIZE) {
    const portraits = await Promise.all(
      changedFiles.slice(index, index + BATCH_SIZE).map(async ({ id, path, contentHash }) => ({
        memberId: id,
        contentHash,
        ...(await readPortrait(path)),
      })),
    );
    await Portrait.bulkCreate(portraits, { returning: false, transaction: writer.transaction });
  }
  return counts;
}
