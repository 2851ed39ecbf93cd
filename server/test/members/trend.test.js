import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MEMBERS, YEARS } from '../../dev/sample/scenarios.js';
import { startTestApi } from '../support/api.js';

const { getBody } = await startTestApi();

const getTrend = async (member) => (await getBody(`/members/${member.id}/trend`)).items;

test('has every year with annual totals, oldest first', async () => {
  const yearIds = (await getTrend(MEMBERS.capitalCurrent)).map((item) => item.yearId);
  assert.deepEqual(yearIds, ['2021-22', '2022-23', '2023-24', '2024-25', '2025-26']);
});

test('leaves the years before election as gaps', async () => {
  const isGap = (await getTrend(MEMBERS.capitalCurrent)).map((item) => item.totalPence === null);
  assert.deepEqual(isGap, [true, true, true, false, false]);
});

test('leaves a year with costs published after leaving as a gap', async () => {
  assert.equal((await getTrend(MEMBERS.nonMemberWithCosts)).at(-1).totalPence, null);
});

test('marks a part year', async () => {
  const partYears = (await getTrend(MEMBERS.capitalCurrent)).filter((item) => item.isPartYear);
  assert.deepEqual(
    partYears.map((item) => item.yearId),
    [YEARS.election],
  );
});

test('has the amounts and typical amounts of the national table', async () => {
  const item = (await getTrend(MEMBERS.capitalCurrent)).at(-1);
  const table = await getBody('/members');
  const row = table.items.find(({ memberId }) => memberId === MEMBERS.capitalCurrent.id);
  assert.deepEqual([item.amountsPence, item.typicalPence], [row.amountsPence, table.typicalPence]);
  assert.equal(item.medianPence, table.typicalPence.total);
});
