import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBERS, POSTCODES, YEARS } from '../../dev/sample/scenarios.js';
import { assertProblem, startTestApi } from '../support/api.js';

const { database, request, getBody } = await startTestApi();

const lookUp = (postcode, year) => getBody('/lookup', { postcode, year });
const getMemberIds = ({ items }) => items.map((item) => item.memberId);

test('finds the member of the default year', async () => {
  const lookup = await lookUp(POSTCODES.capital);
  assert.equal(lookup.yearId, YEARS.current);
  assert.deepEqual(getMemberIds(lookup), [MEMBERS.capitalCurrent.id]);
});

for (const postcode of ['sw1a 1aa', 'SW1A1AA', '  SW1A   1AA ', 'SW 1A 1 AA', 'SW1A\u00A01AA']) {
  test(`reads ${JSON.stringify(postcode)} as SW1A 1AA`, async () => {
    assert.deepEqual(await lookUp(postcode), await lookUp('SW1A 1AA'));
  });
}

for (const postcode of ['ABC', 'SW1A', 'SW1A 1AAA', "SW1A 1AA'; --", ' ']) {
  test(`refuses ${JSON.stringify(postcode)}`, async () => {
    assertProblem(await request.get('/lookup').query({ postcode }), 400, 'invalid_postcode');
  });
}

test('lists both holders of an election year, oldest first', async () => {
  const { items } = await lookUp(POSTCODES.capital, YEARS.election);
  assert.deepEqual(
    items.map((item) => [item.memberId, item.toDate]),
    [
      [MEMBERS.capitalFormer.id, '2024-05-30'],
      [MEMBERS.capitalCurrent.id, null],
    ],
  );
});

test('lists both holders of a by-election year', async () => {
  const lookup = await lookUp(POSTCODES.byElection, YEARS.byElection);
  assert.deepEqual(getMemberIds(lookup), [
    MEMBERS.byElectionLeaver.id,
    MEMBERS.byElectionWinner.id,
  ]);
});

test('lists each membership of a member who held the seat twice', async () => {
  const lookup = await lookUp(POSTCODES.heldTwice, YEARS.withoutClaims);
  assert.deepEqual(getMemberIds(lookup), [MEMBERS.heldSeatTwice.id, MEMBERS.heldSeatTwice.id]);
});

test('uses the boundaries of the year', async () => {
  const before = await lookUp(POSTCODES.boundaryChange, YEARS.byElection);
  const after = await lookUp(POSTCODES.boundaryChange, YEARS.current);
  assert.deepEqual(getMemberIds(before), [MEMBERS.boundaryBefore.id]);
  assert.deepEqual(getMemberIds(after), [MEMBERS.boundaryAfter.id]);
});

test('names the current MP of the postcode in a past year', async () => {
  const { currentMember } = await lookUp(POSTCODES.boundaryChange, YEARS.byElection);
  assert.equal(currentMember.memberId, MEMBERS.boundaryAfter.id);
});

test('omits the current MP when they are already listed', async () => {
  assert.equal((await lookUp(POSTCODES.capital, YEARS.election)).currentMember, null);
});

test('works in the year in progress', async () => {
  const lookup = await lookUp(POSTCODES.capital, YEARS.inProgress);
  assert.deepEqual(getMemberIds(lookup), [MEMBERS.capitalCurrent.id]);
});

test('says that a postcode lies outside every seat', async () => {
  const { items, noSeatReason } = await lookUp(POSTCODES.outsideEverySeat);
  assert.deepEqual([items, noSeatReason], [[], 'outside_seats']);
});

test('says that a postcode is not in the list', async () => {
  const { items, noSeatReason } = await lookUp(POSTCODES.unlisted);
  assert.deepEqual([items, noSeatReason], [[], 'postcode_not_listed']);
});

test('says that a postcode newer than the boundaries of the year is not listed', async () => {
  const { onsCode } = await database.models.Constituency.findOne({ where: { boundarySet: 2024 } });
  const group = { sector: 'ZZ1 1', boundarySet: 2024, onsCode, units: ['AA'] };
  await database.models.PostcodeGroup.create(group);
  assert.equal((await lookUp('ZZ1 1AA', YEARS.byElection)).noSeatReason, 'postcode_not_listed');
});

test('does not match a unit made of the letters of two listed units', async () => {
  const { onsCode } = await database.models.Constituency.findOne({ where: { boundarySet: 2024 } });
  const group = { sector: 'ZZ2 1', boundarySet: 2024, onsCode, units: ['AB', 'DE'] };
  await database.models.PostcodeGroup.create(group);
  assert.equal((await lookUp('ZZ2 1BD')).noSeatReason, 'postcode_not_listed');
});

test('refuses a year that is not loaded', async () => {
  const query = { postcode: POSTCODES.capital, year: '1999-00' };
  assertProblem(await request.get('/lookup').query(query), 404, 'year_not_found');
});
