import { findDissolutions, mergeServicePeriods } from '../derived/service.js';
import { readMembers } from '../parsers/members.js';

export async function getMemberIds(writer) {
  const members = await writer.findAll(writer.models.Member, { attributes: ['id'], order: ['id'] });
  return new Set(members.map(({ id }) => id));
}

/** Replaces all members and memberships. */
export async function loadMembers(writer, paths) {
  const { Member, Membership } = writer.models;
  const members = await readMembers(paths);
  const previousIds = await getMemberIds(writer);
  const memberships = members.flatMap((member) =>
    member.memberships.map((membership) => ({ ...membership, memberId: member.id })),
  );
  const dissolutions = findDissolutions(memberships);

  await writer.replaceRows(Membership, memberships);
  await writer.replaceRows(
    Member,
    members.map((member) => ({
      ...member,
      isCurrent: member.memberships.at(-1).toDate === null,
      servicePeriods: mergeServicePeriods(member.memberships, dissolutions),
    })),
  );

  const addedCount = members.filter(({ id }) => !previousIds.has(id)).length;
  const removedCount = previousIds.size - (members.length - addedCount);
  return { rowCount: members.length, addedCount, removedCount };
}
