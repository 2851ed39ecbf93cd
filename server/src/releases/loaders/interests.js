import { readRegister } from '../parsers/interests.js';

/** Replaces the register. `register` in the result holds the Release attributes that describe it. */
export async function loadInterests(writer, paths, { memberIds }) {
  const { interests, registerDate } = await readRegister(paths);
  const knownInterests = interests.filter(({ memberId }) => memberIds.has(memberId));
  const memberIdsByInterestId = new Map(knownInterests.map(({ id, memberId }) => [id, memberId]));
  // A payment whose parent is not in the register is listed on its own.
  const rows = knownInterests.map((interest) =>
    memberIdsByInterestId.get(interest.parentId) === interest.memberId
      ? interest
      : { ...interest, parentId: null },
  );
  const listedIds = new Set(interests.map(({ memberId }) => memberId));
  const namesByNumber = new Map(
    interests.map(({ categoryNumber, category }) => [categoryNumber, category]),
  );

  return {
    rowCount: await writer.replaceRows(writer.models.Interest, rows),
    unknownMemberRowCount: interests.length - rows.length,
    register: {
      registerDate,
      registerSkippedMemberIds: [...listedIds].filter((id) => !memberIds.has(id)),
      interestCategories: [...namesByNumber].map(([number, name]) => ({ number, name })),
    },
  };
}
