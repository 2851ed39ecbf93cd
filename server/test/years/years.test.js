import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PARLIAMENT_DOWNLOAD_DATE, REGISTER_DATE, YEARS } from '../../dev/sample/scenarios.js';
import { startTestApi } from '../support/api.js';

const { getBody } = await startTestApi();
const { items: years } = await getBody('/years');

const getYearIds = (predicate) => years.filter(predicate).map((year) => year.id);

test('lists the years newest first', () => {
  const yearIds = years.map((year) => year.id);
  assert.deepEqual(yearIds, ['2026-27', '2025-26', '2024-25', '2023-24', '2022-23', '2021-22']);
});

test('defaults to the newest year with annual totals', () => {
  assert.deepEqual(
    getYearIds((year) => year.isCurrent),
    [YEARS.current],
  );
});

test('marks a general election, but not a by-election', () => {
  assert.deepEqual(
    getYearIds((year) => year.isElectionYear),
    [YEARS.election],
  );
});

test('says when the totals of the year in progress are due', () => {
  assert.deepEqual([years[0].hasAnnualTotals, years[0].annualTotalsDueDate], [false, '2027-11-01']);
});

test('dates each source', async () => {
  const { items } = await getBody('/sources');
  assert.deepEqual(Object.fromEntries(items.map(({ id, date }) => [id, date])), {
    costs: years[0].releaseDate,
    members: PARLIAMENT_DOWNLOAD_DATE,
    votes: PARLIAMENT_DOWNLOAD_DATE,
    interests: REGISTER_DATE,
    postcodes: null,
  });
});

test('says that the data is a sample', async () => {
  assert.equal((await getBody('/config')).isSampleData, true);
});
