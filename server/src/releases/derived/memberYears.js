import { describeYearService, findDissolutions } from './service.js';

/** The last entry that starts on or before `date`, or else the first. `entries` are oldest first. */
function findEntryOn(entries, date) {
  return entries.findLast(({ fromDate }) => fromDate <= date) ?? entries[0];
}

function describeSeatAndParty(member, memberships, year) {
  const { fromDate, toDate, constituencyName } = findEntryOn(memberships, year.endDate);
  const lastDayByYearEnd = toDate !== null && toDate < year.endDate ? toDate : year.endDate;
  const party = findEntryOn(
    member.partyHistory,
    fromDate > year.endDate ? fromDate : lastDayByYearEnd,
  );
  return {
    constituency: constituencyName,
    party: party.name,
    partyAbbreviation: party.abbreviation,
    partyColour: party.colour,
  };
}

/** Rebuilds member_years from the stored members, portraits, years and claims. */
export async function rebuildMemberYears(writer) {
  const { Claim, FinancialYear, Member, Membership, MemberYear, Portrait } = writer.models;
  const years = await writer.findAll(FinancialYear, { order: ['id'] });
  const members = await writer.findAll(Member, { order: ['id'] });
  const memberships = await writer.findAll(Membership, { order: ['fromDate'] });
  const portraits = await writer.findAll(Portrait, { attributes: ['memberId', 'contentHash'] });
  const claimOwners = await writer.findAll(Claim, {
    attributes: ['yearId', 'memberId'],
    group: ['yearId', 'memberId'],
  });

  const dissolutions = findDissolutions(memberships);
  const membershipsByMemberId = new Map(members.map(({ id }) => [id, []]));
  for (const membership of memberships) {
    membershipsByMemberId.get(membership.memberId).push(membership);
  }
  const portraitHashes = new Map(portraits.map((row) => [row.memberId, row.contentHash]));
  const claimOwnerKeys = new Set(claimOwners.map((row) => `${row.yearId}/${row.memberId}`));

  function* createRows() {
    for (const year of years) {
      for (const member of members) {
        yield {
          memberId: member.id,
          yearId: year.id,
          name: member.name,
          sortName: member.sortName,
          initials: member.initials,
          portraitHash: portraitHashes.get(member.id) ?? null,
          hasClaimRows: claimOwnerKeys.has(`${year.id}/${member.id}`),
          ...describeSeatAndParty(member, membershipsByMemberId.get(member.id), year),
          ...describeYearService(member.servicePeriods, year, dissolutions),
        };
      }
    }
  }
  await writer.replaceRows(MemberYear, createRows(), { exclude: ['searchName', 'searchText'] });
}
