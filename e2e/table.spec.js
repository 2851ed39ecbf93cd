import { formatPence } from '../common/money.js';
import { MEMBERS, PARTIES, YEARS } from '../server/dev/sample/scenarios.js';
import { expect, test } from './support/fixtures.js';
import {
  getMemberControl,
  readRowLabels,
  searchMembers,
  startOnTable,
} from './support/nationalTable.js';
import { readSharedFile } from './support/shareSheet.js';

const RANK_PATTERN = /(Joint )?\d+(st|nd|rd|th) of \d+/;

function parsePounds(label) {
  return Number(label.match(/-?£[\d,]*\d/)[0].replace(/[£,]/g, ''));
}

async function fetchTable(page) {
  return (await page.request.get('/members')).json();
}

async function tickFilter(app, name) {
  await app.press('Filter');
  await app.page.getByRole('checkbox', { name }).click();
  await app.press(/^Show \d/);
}

test('acceptance check 4: travel sorts descending, with the rank of the category breakdown', async ({
  app,
  page,
}) => {
  await startOnTable(app);
  const { items } = await fetchTable(page);
  const expectedPounds = items
    .map(({ amountsPence }) => Math.round(amountsPence.travel / 100))
    .sort((first, second) => second - first)
    .slice(0, 5);

  await app.press('Sort by Travel');

  await expect
    .poll(async () => (await readRowLabels(page)).slice(0, 5).map(parsePounds))
    .toEqual(expectedPounds);
  const thirdRowLabel = (await readRowLabels(page))[2];
  await app.press(thirdRowLabel);
  const [rank] = thirdRowLabel.match(RANK_PATTERN);
  await expect(app.getButton(new RegExp(`^Travel, .*, ${rank}`))).toBeVisible();
});

test('ascending office costs start with the negative amount', async ({ app, page }) => {
  await startOnTable(app);

  await app.press('Sort by Office');
  await app.press('Sorted by Office, highest first');

  await expect
    .poll(async () => (await readRowLabels(page))[0])
    .toMatch(new RegExp(`^${MEMBERS.negativeAmount.name}, .*-£1,205`));
});

test('a new sort order returns to the first row', async ({ app, page }) => {
  await startOnTable(app);
  await app.getButton(/, 1st of/).hover();
  await page.mouse.wheel(0, 20_000);
  await expect(app.getButton(/, 1st of/)).toBeHidden();

  await app.press('Sort by Travel');

  await expect(app.getButton(/, 1st of/)).toBeInViewport();
});

test('the search ignores accents and case', async ({ app, page }) => {
  await startOnTable(app);

  await searchMembers(page, 'SION glyndwr');

  await expect(app.getText('1 of 651 MPs')).toBeVisible();
  await expect(getMemberControl(page, MEMBERS.accentedName)).toBeVisible();
});

test('the party filter leaves that party’s members', async ({ app, page }) => {
  await startOnTable(app);

  await tickFilter(app, PARTIES.speaker.name);

  await expect
    .poll(() => readRowLabels(page))
    .toEqual([expect.stringContaining(MEMBERS.speaker.name)]);
});

test('the full-year filter leaves out the two part-year members', async ({ app }) => {
  await startOnTable(app);

  await tickFilter(app, 'Full-year MPs only');

  await expect(app.getText('649 of 651 MPs')).toBeVisible();
});

test('the national overview shows the year’s total', async ({ app, page }) => {
  await startOnTable(app);
  const { overview } = await fetchTable(page);

  await app.press(/^National overview/);

  await expect(app.getText(formatPence(overview.amountsPence.total))).toBeVisible();
});

test('the year in progress has members but no amounts', async ({ app }) => {
  await startOnTable(app);

  await app.selectYear(YEARS.inProgress);

  await expect(app.getText(/Annual totals and ranks are expected in November 2027/)).toBeVisible();
  await expect(app.getText('£')).toHaveCount(0);
});

test('Share as CSV holds the table as filtered', async ({ app, page }) => {
  const { id, name } = MEMBERS.negativeAmount;
  await startOnTable(app);
  await searchMembers(page, name);

  await app.press('Share as CSV');

  const { fileName, content } = await readSharedFile(page);
  expect(fileName).toBe(`mp-costs-${YEARS.current}.csv`);
  expect(content.toString().match(/^2025-26,.*/gm)).toEqual([
    expect.stringMatching(new RegExp(`^2025-26,${name},${id},.*,-1204\\.50,`)),
  ]);
});

test('a saved table can be searched after a cold start in airplane mode', async ({ app, page }) => {
  await startOnTable(app);
  await app.setAirplaneMode(true);
  await app.start('/members');

  await searchMembers(page, MEMBERS.capitalCurrent.name);

  await expect(app.getText(/^Showing saved data from/)).toBeVisible();
  await expect(getMemberControl(page, MEMBERS.capitalCurrent)).toBeVisible();
});
