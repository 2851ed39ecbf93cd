import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { MEMBERS, PARTIES, SEATS, UNKNOWN_MEMBER_ID, YEARS } from '../../dev/sample/scenarios.js';
import { assertProblem, startTestApi } from '../support/api.js';

const { request, getBody } = await startTestApi();

const getProfile = (member, year) => getBody(`/members/${member.id}`, { year });
const findCategory = (profile, name) => profile.categories.find((row) => row.category === name);

test('has the total and the categories of the annual file', async () => {
  const profile = await getProfile(MEMBERS.capitalCurrent);
  const amounts = profile.categories.map(({ category, amountPence }) => [category, amountPence]);
  assert.equal(profile.totalPence, 29_146_835);
  assert.deepEqual(Object.fromEntries(amounts), MEMBERS.capitalCurrent.spendPence[YEARS.current]);
});

test('gives today’s constituency in an earlier year', async () => {
  const { currentSeat } = await getProfile(MEMBERS.heldAcrossElection, YEARS.byElection);
  assert.equal(currentSeat.constituency, SEATS.heldAcrossElection.names[2024]);
});

test('gives today’s party in an earlier year', async () => {
  const { currentSeat } = await getProfile(MEMBERS.partyChange, YEARS.withoutClaims);
  assert.equal(currentSeat.party, PARTIES.meridian.name);
});

test('gives a former member no current seat', async () => {
  assert.equal((await getProfile(MEMBERS.capitalFormer)).currentSeat, null);
});

test('gives tied members one rank and counts them', async () => {
  const first = await getProfile(MEMBERS.tiedFirst);
  const second = await getProfile(MEMBERS.tiedSecond);
  assert.deepEqual([first.totalRank, first.totalTieCount], [second.totalRank, 2]);
});

test('tells a capped budget, an uncapped one and no budget apart', async () => {
  const profile = await getProfile(MEMBERS.noAccommodationBudget);
  const states = ['office', 'travel', 'accommodation'].map(
    (category) => findCategory(profile, category).budgetState,
  );
  assert.deepEqual(states, ['capped', 'uncapped', 'none']);
});

test('ranks a zero total', async () => {
  const profile = await getProfile(MEMBERS.zeroTotal);
  assert.deepEqual([profile.totalPence, profile.totalRank], [0, profile.rankedMemberCount]);
});

test('has null, not zero, for a member whom IPSA does not list', async () => {
  const { isMember, totalPence, totalRank } = await getProfile(MEMBERS.noIpsaRow);
  assert.deepEqual([isMember, totalPence, totalRank], [true, null, null]);
});

test('shows the costs of a non-member without a rank', async () => {
  const { isMember, totalPence, totalRank } = await getProfile(MEMBERS.nonMemberWithCosts);
  assert.deepEqual([isMember, totalPence, totalRank], [false, 184_025, null]);
});

test('lists the years in which a non-member did sit', async () => {
  const { memberYearIds } = await getProfile(MEMBERS.byElectionWinner, YEARS.withoutClaims);
  assert.deepEqual(memberYearIds, ['2026-27', '2025-26', '2024-25', '2023-24']);
});

test('dates the part year of a member who left', async () => {
  const { isPartYear, leftDuringYear, periods } = await getProfile(MEMBERS.leftDuringYear);
  assert.deepEqual([isPartYear, leftDuringYear], [true, true]);
  assert.deepEqual(periods, [{ fromDate: '2025-04-01', toDate: '2025-10-14' }]);
});

test('names the holder of a former member’s seat', async () => {
  const { currentMember } = await getProfile(MEMBERS.capitalFormer, YEARS.byElection);
  assert.equal(currentMember.memberId, MEMBERS.capitalCurrent.id);
});

test('names no other holder for a sitting member', async () => {
  assert.equal((await getProfile(MEMBERS.capitalCurrent)).currentMember, null);
});

test('has the party of the requested year', async () => {
  const before = await getProfile(MEMBERS.partyChange, YEARS.withoutClaims);
  const after = await getProfile(MEMBERS.partyChange, YEARS.byElection);
  assert.equal(before.party, MEMBERS.partyChange.party.name);
  assert.equal(after.party, MEMBERS.partyChange.laterParty.party.name);
});

test('has claims but no total in the year in progress', async () => {
  const profile = await getProfile(MEMBERS.heldAcrossElection, YEARS.inProgress);
  assert.deepEqual([profile.totalPence, profile.annualTotalsDueDate], [null, '2027-11-01']);
  assert.ok(profile.itemisedClaimCount > 0);
});

for (const [member, expectedSlug] of [
  [MEMBERS.laterPeer, 'cecily-varnham'],
  [MEMBERS.accentedName, 'sion-glyndwr-prydderch'],
  [MEMBERS.apostropheName, 'niamh-oharrowell'],
]) {
  test(`links ${member.name} to their IPSA page`, async () => {
    assert.equal(
      (await getProfile(member)).sourceUrl,
      `https://www.theipsa.org.uk/mp-staffing-business-costs/your-mp/${expectedSlug}/${member.id}`,
    );
  });
}

for (const path of ['', '/trend', '/claims', '/claim-summary', '/votes', '/interests']) {
  test(`refuses an unknown member at /members/{memberId}${path}`, async () => {
    const response = await request.get(`/members/${UNKNOWN_MEMBER_ID}${path}`);
    assertProblem(response, 404, 'member_not_found');
  });
}

test('serves a phone-sized, immutable portrait at portraitUrl', async () => {
  const response = await request.get((await getProfile(MEMBERS.capitalCurrent)).portraitUrl);
  const { format, width } = await sharp(response.body).metadata();
  assert.deepEqual([format, width], ['jpeg', 256]);
  assert.match(response.get('Cache-Control'), /immutable/);
});

test('does not mark a portrait immutable under another hash', async () => {
  const response = await request.get(`/members/${MEMBERS.capitalCurrent.id}/portrait?v=0`);
  assert.equal(response.get('Cache-Control'), 'no-cache');
});

test('has no portrait URL and no portrait for a member without one', async () => {
  assert.equal((await getProfile(MEMBERS.noPortrait)).portraitUrl, null);
  const response = await request.get(`/members/${MEMBERS.noPortrait.id}/portrait`);
  assertProblem(response, 404, 'portrait_not_found');
});
