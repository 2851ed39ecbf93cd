/** Parliament gives no colour for independents, the Speaker and some small parties. */
const NEUTRAL_PARTY_COLOUR = '#6B7280';

/** The part of a portrait's content hash that its URL carries. */
export function getPortraitVersion(contentHash) {
  return contentHash.slice(0, 6);
}

/** Converts a MemberYear row to the API's MemberSummary. */
export function toMemberSummary(memberYear) {
  const { memberId, portraitHash } = memberYear;
  return {
    memberId,
    name: memberYear.name,
    initials: memberYear.initials,
    portraitUrl:
      portraitHash && `/members/${memberId}/portrait?v=${getPortraitVersion(portraitHash)}`,
    party: memberYear.party,
    partyColour: memberYear.partyColour ?? NEUTRAL_PARTY_COLOUR,
    constituency: memberYear.constituency,
  };
}

/** The columns that `toMemberSummary` reads, except the constituency. */
export const MEMBER_SUMMARY_COLUMNS_SQL = `
  member_years.member_id AS "memberId", member_years.name, member_years.initials,
  portrait_hash AS "portraitHash", party, party_colour AS "partyColour"`;
