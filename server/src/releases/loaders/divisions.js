import { readDivision } from '../parsers/divisions.js';
import { findFileChanges } from './fileChanges.js';

/**
 * Makes the stored divisions equal to `paths`, parsing only new and changed files. Votes of unknown
 * members are skipped, so every file is parsed again when `memberIdsHash` changes.
 */
export async function loadDivisions(writer, paths, { memberIds, memberIdsHash, shouldReloadAll }) {
  const { Division, Vote } = writer.models;
  const stored = await writer.findAll(Division, { attributes: ['id', 'contentHash'] });
  const storedHashes = new Map(stored.map(({ id, contentHash }) => [id, contentHash]));
  const { changedFiles, staleIds, counts } = await findFileChanges(paths, storedHashes, {
    hashSuffix: memberIdsHash,
    shouldReloadAll,
  });

  const divisions = [];
  let unknownMemberRowCount = 0;
  async function* readVotes() {
    for (const { path, contentHash } of changedFiles) {
      const { division, votes } = await readDivision(path);
      divisions.push({ ...division, contentHash });
      const knownVotes = votes.filter(({ memberId }) => memberIds.has(memberId));
      unknownMemberRowCount += votes.length - knownVotes.length;
      yield* knownVotes.map((vote) => ({ ...vote, divisionId: division.id, date: division.date }));
    }
  }

  await writer.replaceRows(Vote, readVotes(), { where: { divisionId: staleIds } });
  await writer.replaceRows(Division, divisions, { where: { id: staleIds } });
  return { ...counts, unknownMemberRowCount };
}
