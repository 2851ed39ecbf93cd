import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBERS, UNUSUAL_CLAIMS, YEARS } from '../../dev/sample/scenarios.js';
import { assertProblem, startTestApi } from '../support/api.js';

const { database, request, getBody, getAllItems } = await startTestApi();
const itemisedRows = await database.models.Claim.findAll({
  where: { yearId: YEARS.current, isAggregate: false },
  raw: true,
});

const UNUSUAL_CLAIMS_PATH = `/members/${MEMBERS.unusualClaims.id}/claims`;

const getSortedIds = (claims) => claims.map((claim) => claim.id).sort();
const sumAmounts = (claims) => claims.reduce((sum, claim) => sum + claim.amountPence, 0);

for (const [sort, field, direction] of [
  ['newest', 'date', -1],
  ['oldest', 'date', 1],
  ['largest', 'amountPence', -1],
  ['smallest', 'amountPence', 1],
]) {
  test(`returns each claim once and in order when paging by ${sort}`, async () => {
    const claims = await getAllItems('/claims', { sort });
    const values = claims.map((claim) => claim[field]);
    const expectedValues = values.toSorted((first, second) =>
      first > second ? direction : -direction,
    );
    assert.deepEqual(getSortedIds(claims), getSortedIds(itemisedRows));
    assert.deepEqual(values, expectedValues);
  });
}

for (const [name, value] of [
  ['category', 'accommodation'],
  ['costType', 'Venue hire, meetings & surgeries'],
  ['status', 'Not Paid'],
]) {
  test(`filters, counts and sums by ${name}`, async () => {
    const expectedRows = itemisedRows.filter((row) => row[name] === value);
    const { matches } = await getBody('/claims', { [name]: value });
    const claims = await getAllItems('/claims', { [name]: value });
    assert.ok(expectedRows.length > 0);
    assert.deepEqual(getSortedIds(claims), getSortedIds(expectedRows));
    assert.deepEqual(
      [matches.claimCount, matches.amountPence],
      [claims.length, sumAmounts(claims)],
    );
  });
}

test('counts and sums the matches of words over all pages', async () => {
  const { matches, nextCursor } = await getBody('/claims', { q: 'stationery' });
  const claims = await getAllItems('/claims', { q: 'stationery' });
  assert.notEqual(nextCursor, null);
  assert.deepEqual([matches.claimCount, matches.amountPence], [claims.length, sumAmounts(claims)]);
});

test('says how many members were searched, whatever the filter', async () => {
  const { matches } = await getBody('/claims', { q: 'zzqqxx' });
  const searchedMemberCount = new Set(itemisedRows.map((row) => row.memberId)).size;
  assert.deepEqual(matches, { claimCount: 0, amountPence: 0, searchedMemberCount });
});

test('pages through one member’s category', async () => {
  const { id } = MEMBERS.heldAcrossElection;
  const claims = await getAllItems(`/members/${id}/claims`, { category: 'office' });
  const expectedRows = itemisedRows.filter(
    (row) => row.memberId === id && row.category === 'office',
  );
  assert.deepEqual(getSortedIds(claims), getSortedIds(expectedRows));
});

for (const [description, q, expectedClaim] of [
  ['words in any order and case', 'DESK standing', UNUSUAL_CLAIMS.partPaid],
  ['the start of a word', 'interpre', UNUSUAL_CLAIMS.longDescription],
  ['a plural', 'desks', UNUSUAL_CLAIMS.partPaid],
  ['words without their accents', 'ty mon cafe', UNUSUAL_CLAIMS.markup],
  ['its cost type', 'utilities', UNUSUAL_CLAIMS.refund],
  ['words between query operators', "!standing:* | (desk') &", UNUSUAL_CLAIMS.partPaid],
]) {
  test(`finds a claim by ${description}`, async () => {
    const { items } = await getBody(UNUSUAL_CLAIMS_PATH, { q });
    assert.deepEqual(
      items.map((claim) => claim.description),
      [expectedClaim.details],
    );
  });
}

test('does not read a single letter as the start of a word', async () => {
  assert.deepEqual((await getBody(UNUSUAL_CLAIMS_PATH, { q: 'S&D' })).items, []);
});

test('reads a plus sign in any filter as a space', async () => {
  const query = 'status=Part+Paid&q=standing+desk&costType=Equipment+-+purchase';
  assert.equal((await getBody(`${UNUSUAL_CLAIMS_PATH}?${query}`)).items.length, 1);
});

test('treats blank words as no filter', async () => {
  assert.deepEqual(await getBody('/claims', { q: '  ' }), await getBody('/claims'));
});

test('never lists an aggregate row', async () => {
  assert.deepEqual(await getAllItems(`/members/${MEMBERS.aggregatesOnly.id}/claims`), []);
});

test('lists the claims of the year in progress', async () => {
  const { items } = await getBody('/claims', { year: YEARS.inProgress });
  assert.deepEqual([...new Set(items.map((claim) => claim.yearId))], [YEARS.inProgress]);
});

test('refuses the cursor of another list', async () => {
  const { nextCursor: cursor } = await getBody('/claims', { sort: 'newest' });
  const response = await request.get('/claims').query({ sort: 'oldest', cursor });
  assertProblem(response, 400, 'invalid_cursor');
});

test('refuses a cursor with an altered position', async () => {
  const [, checksum] = (await getBody('/claims')).nextCursor.split('.');
  const cursor = `${Buffer.from('2025-06-01 C-0').toString('base64url')}.${checksum}`;
  assertProblem(await request.get('/claims').query({ cursor }), 400, 'invalid_cursor');
});
