import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBERS, UNUSUAL_CLAIMS, YEARS } from '../../dev/sample/scenarios.js';
import { assertProblem, startTestApi } from '../support/api.js';

const { database, request, getBody, getAllItems } = await startTestApi();
const claims = await getAllItems(`/members/${MEMBERS.unusualClaims.id}/claims`);

const findClaim = ({ details }) => claims.find((claim) => claim.description === details);
const getSummary = (member, query) => getBody(`/members/${member.id}/claim-summary`, query);

test('returns one claim as its list does', async () => {
  assert.deepEqual(await getBody(`/claims/${claims[0].id}`), claims[0]);
});

test('has the status, reason and amounts of a part-paid claim', () => {
  const { status, statusReason, claimedPence, amountPence } = findClaim(UNUSUAL_CLAIMS.partPaid);
  assert.deepEqual(
    [status, statusReason, claimedPence, amountPence],
    ['Part Paid', UNUSUAL_CLAIMS.partPaid.reason, 48_000, 30_000],
  );
});

test('has a negative amount for a repayment', () => {
  assert.equal(findClaim(UNUSUAL_CLAIMS.repaid).amountPence, -8_450);
});

test('does not serve an aggregate row as a claim', async () => {
  const { id } = await database.models.Claim.findOne({ where: { isAggregate: true } });
  assertProblem(await request.get(`/claims/${id}`), 404, 'claim_not_found');
});

test('returns a batch in the order requested, without the ids that do not exist', async () => {
  const ids = [claims[3].id, 'C-removed', claims[0].id].join(',');
  assert.deepEqual((await getBody('/claims/batch', { ids })).items, [claims[3], claims[0]]);
});

test('sums a member’s itemised claims', async () => {
  const summary = await getSummary(MEMBERS.unusualClaims, { category: 'office' });
  const expectedPence = claims.reduce((sum, claim) => sum + claim.amountPence, 0);
  assert.deepEqual(
    [summary.itemisedClaimCount, summary.itemisedClaimsPence],
    [claims.length, expectedPence],
  );
});

test('totals the claims by cost type, largest first', async () => {
  const { costTypes } = await getSummary(MEMBERS.unusualClaims, { category: 'office' });
  assert.deepEqual(costTypes.at(-1), { costType: 'Utilities', claimCount: 1, amountPence: -6_215 });
});

test('has only yearly totals for travel, and says whose travel each was', async () => {
  const summary = await getSummary(MEMBERS.heldAcrossElection, { category: 'travel' });
  assert.deepEqual([summary.hasClaimRows, summary.itemisedClaimCount], [true, 0]);
  assert.ok(summary.aggregates.some((aggregate) => aggregate.qualifier === 'MP'));
});

test('says when no claim rows are loaded for a member', async () => {
  assert.equal((await getSummary(MEMBERS.noClaimRows)).hasClaimRows, false);
});

test('says when no claim rows are loaded for a year', async () => {
  const summary = await getSummary(MEMBERS.heldAcrossElection, { year: YEARS.withoutClaims });
  assert.equal(summary.hasClaimRows, false);
});

test('lists cost types with the counts that their filter gives', async () => {
  const { items } = await getBody('/claims/cost-types', { category: 'accommodation' });
  const [{ costType, claimCount }] = items;
  const claimsOfType = await getAllItems('/claims', { category: 'accommodation', costType });
  assert.equal(claimCount, claimsOfType.length);
});
