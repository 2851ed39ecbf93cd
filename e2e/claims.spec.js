import { MEMBERS, UNUSUAL_CLAIMS, YEARS } from '../server/dev/sample/scenarios.js';
import { chooseClaimFilter, getClaimRow, getClaimRows } from './support/claims.js';
import { expect, test } from './support/fixtures.js';
import { readSharedFile } from './support/shareSheet.js';

const member = MEMBERS.unusualClaims;
const memberClaimsLink = `/members/${member.id}/claims`;

test('a word search finds a claim among all members', async ({ app, page }) => {
  await app.start();
  await app.openTab('Claims');

  await page.getByRole('searchbox', { name: 'Search all claims' }).fill('spreadsheet course');

  await expect(getClaimRows(page)).toHaveText([new RegExp(member.name)]);
  await expect(app.getText('1 itemised claim adds up to £150.00')).toBeVisible();
  await expect(app.getText(/^Searched the claims of \d+ MPs/)).toBeVisible();
});

test('scrolling to the end loads the next page', async ({ app, page }) => {
  await app.start('/claims');
  await getClaimRows(page).first().hover();
  const nextPageResponse = page.waitForResponse(/\/claims\?.*cursor=/);

  await page.mouse.wheel(0, 10_000);

  expect((await nextPageResponse).ok()).toBe(true);
});

test('a search from the profile covers that member only', async ({ app, page }) => {
  await app.start(`/members/${member.id}`);
  await app.press('Search claims');

  await page.getByRole('searchbox').fill('printer paper');

  await expect(app.getText('2 itemised claims add up to £49.98')).toBeVisible();
  await expect(getClaimRows(page)).toHaveCount(2);
});

test('the status filter leaves the refused claim, with its status', async ({ app, page }) => {
  await app.start(memberClaimsLink);

  await chooseClaimFilter(page, 'Status', 'Not paid');

  await expect(getClaimRows(page)).toHaveText([/Not paid · £120\.00 claimed/]);
});

test('the smallest claim is a repayment', async ({ app, page }) => {
  await app.start(memberClaimsLink);

  await chooseClaimFilter(page, 'Sort', 'Smallest first');

  await expect(getClaimRows(page).first()).toHaveAccessibleName(/-£84\.50, Repaid/);
});

test('a claim opens with its status and reason', async ({ app, page }) => {
  const { details, reason } = UNUSUAL_CLAIMS.partPaid;
  await app.start(memberClaimsLink);
  await chooseClaimFilter(page, 'Status', 'Part paid');

  await getClaimRow(page, details).click();

  await expect(app.getText('Part paid', { exact: true })).toBeVisible();
  await expect(app.getText(reason)).toBeVisible();
});

test('a link to an unknown claim leads to the search', async ({ app, page }) => {
  await app.start('/claims/unknown');

  await app.press('Search claims');

  await expect(page.getByRole('searchbox', { name: 'Search all claims' })).toBeVisible();
});

test('the CSV file holds the filtered claims after one byte-order mark', async ({ app, page }) => {
  await app.start(memberClaimsLink);
  await chooseClaimFilter(page, 'Status', 'Repaid');

  await app.press('Share as CSV');

  const { fileName, content } = await readSharedFile(page);
  const text = content.toString();
  expect(fileName).toBe(`claims-${member.id}-${YEARS.current}.csv`);
  expect(text).toMatch(/^\uFEFF"Itemised claims/);
  expect(text.split('\r\n').filter((line) => line.startsWith(YEARS.current))).toEqual([
    expect.stringContaining(`${UNUSUAL_CLAIMS.repaid.details},-84.50,Repaid`),
  ]);
});

test('the unsearched list is shown after an offline start', async ({ app, page }) => {
  await app.start('/claims');
  await expect(getClaimRows(page).first()).toBeVisible();
  await app.setAirplaneMode(true);

  await app.start('/claims');

  await expect(app.getText(/^Showing saved data from/)).toBeVisible();
  await expect(getClaimRows(page).first()).toBeVisible();
});

test('an offline search needs a connection, and runs on reconnecting', async ({ app, page }) => {
  await app.start(memberClaimsLink);
  await expect(getClaimRows(page).first()).toBeVisible();
  await app.setAirplaneMode(true);
  await page.getByRole('searchbox').fill('envelopes');
  await expect(app.getText('Needs a connection')).toBeVisible();

  await app.setAirplaneMode(false);

  await expect(getClaimRows(page)).toHaveText([/Envelopes/]);
});
