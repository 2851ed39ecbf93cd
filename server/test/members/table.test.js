import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CATEGORIES, MEASURES } from '../../../common/categories.js';
import { MEMBERS, YEARS } from '../../dev/sample/scenarios.js';
import { startTestApi } from '../support/api.js';

const { getBody } = await startTestApi();
const table = await getBody('/members', { year: YEARS.current });

const findRow = (member) => table.items.find((row) => row.memberId === member.id);
const sum = (values) => values.reduce((total, value) => total + value, 0);

function getMedian(rows, measure) {
  const amounts = rows
    .map((row) => row.amountsPence[measure])
    .filter((amount) => amount !== null)
    .sort((first, second) => first - second);
  const middle = (amounts.length - 1) / 2;
  return Math.round((amounts[Math.floor(middle)] + amounts[Math.ceil(middle)]) / 2);
}

test('lists every member who sat, and no one else', () => {
  assert.equal(table.items.length, 651);
  assert.equal(findRow(MEMBERS.nonMemberWithCosts), undefined);
});

test('is ordered by total, with unpublished totals last', () => {
  const totals = table.items.map((row) => row.amountsPence.total ?? -Infinity);
  const expectedTotals = totals.toSorted((first, second) => second - first);
  assert.deepEqual(totals, expectedTotals);
});

for (const measure of MEASURES) {
  test(`ranks ${measure} by the number of higher amounts`, () => {
    const rows = table.items.filter((row) => row.amountsPence[measure] !== null);
    const amounts = rows.map((row) => row.amountsPence[measure]);
    assert.deepEqual(
      rows.map((row) => [row.ranks[measure], row.tieCounts[measure]]),
      amounts.map((amount) => [
        amounts.filter((other) => other > amount).length + 1,
        amounts.filter((other) => other === amount).length,
      ]),
    );
  });
}

test('has the ranks of the profile', async () => {
  const profile = await getBody(`/members/${MEMBERS.heldAcrossElection.id}`);
  assert.deepEqual(Object.values(findRow(MEMBERS.heldAcrossElection).ranks), [
    profile.totalRank,
    ...profile.categories.map((category) => category.nationalRank),
  ]);
});

test('dates a part year', () => {
  const expectedPeriods = [{ fromDate: '2025-12-04', toDate: '2026-03-31' }];
  assert.deepEqual(findRow(MEMBERS.partYear).periods, expectedPeriods);
});

test('takes the typical total from the full-year members', () => {
  const fullYearRows = table.items.filter((row) => !row.isPartYear);
  assert.equal(table.typicalPence.total, getMedian(fullYearRows, 'total'));
});

test('leaves members without the budget out of typical accommodation', () => {
  const rows = table.items.filter(
    (row) => !row.isPartYear && row.hasAccommodationBudget && row.amountsPence.total !== null,
  );
  assert.equal(table.typicalPence.accommodation, getMedian(rows, 'accommodation'));
  assert.equal(table.typicalMemberCounts.accommodation, rows.length);
});

test('does not say "no budget" of a member whom IPSA does not list', () => {
  const { hasAccommodationBudget, amountsPence } = findRow(MEMBERS.noIpsaRow);
  assert.deepEqual([hasAccommodationBudget, amountsPence.accommodation], [true, null]);
});

test('has each party’s member count and typical total', () => {
  const [{ party, memberCount, typicalTotalPence }] = table.parties;
  const rows = table.items.filter((row) => row.party === party);
  const fullYearRows = rows.filter((row) => !row.isPartYear);
  assert.deepEqual(
    [memberCount, typicalTotalPence],
    [rows.length, getMedian(fullYearRows, 'total')],
  );
});

test('splits the national total into members and non-members', () => {
  const memberTotalPence = sum(table.items.map((row) => row.amountsPence.total));
  const { amountsPence, nonMemberTotalPence } = table.overview;
  assert.ok(nonMemberTotalPence > 0);
  assert.equal(amountsPence.total, memberTotalPence + nonMemberTotalPence);
});

test('splits the national total into categories', () => {
  const { amountsPence } = table.overview;
  assert.equal(sum(CATEGORIES.map((category) => amountsPence[category])), amountsPence.total);
});

test('has members but no figures in the year in progress', async () => {
  const { items, overview } = await getBody('/members', { year: YEARS.inProgress });
  assert.equal(overview, null);
  assert.deepEqual([...new Set(items.map((row) => row.amountsPence.total))], [null]);
});
