import { getCurrentRelease } from '../database/currentRelease.js';
import { getMember } from '../members/queries.js';
import { getParliamentUrl } from '../sources/links.js';

function toInterest({ memberId, categoryOrder, publishedDate, registeredDate, ...fields }) {
  return {
    ...fields,
    registeredDate: registeredDate ?? publishedDate,
    isPublishedDate: !registeredDate && Boolean(publishedDate),
  };
}

/** Moves each payment to follow its parent. One whose parent is not listed keeps its position. */
function groupPayments(interests) {
  const interestIds = new Set(interests.map((interest) => interest.id));
  const withPayments = (parent) => [
    parent,
    ...interests.filter((interest) => interest.parentId === parent.id).flatMap(withPayments),
  ];
  return interests.filter((interest) => !interestIds.has(interest.parentId)).flatMap(withPayments);
}

function getEmptyReason(member, { registerDate, registerSkippedMemberIds }) {
  if (!member.isCurrent) return 'former_member';
  if (registerSkippedMemberIds.includes(member.id)) return 'not_loaded';
  // A member elected after the register was published cannot be in it.
  const isCovered = registerDate && member.servicePeriods.at(-1).fromDate <= registerDate;
  return isCovered ? 'none_listed' : 'not_loaded';
}

export async function listInterests(database, { memberId }) {
  const [member, release, rows] = await Promise.all([
    getMember(database, { memberId }),
    getCurrentRelease(database),
    database.models.Interest.findAll({
      where: { memberId },
      order: [
        'categoryOrder',
        [database.literal('coalesce(registered_date, published_date)'), 'DESC NULLS LAST'],
        ['id', 'DESC'],
      ],
      raw: true,
    }),
  ]);

  return {
    items: groupPayments(rows.map(toInterest)),
    emptyReason: rows.length > 0 ? null : getEmptyReason(member, release),
    registerDate: release.registerDate,
    loadedCategories: release.interestCategories,
    sourceUrl: getParliamentUrl(memberId, 'registeredinterests'),
  };
}
