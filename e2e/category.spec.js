import { formatPence } from '../common/money.js';
import { MEMBERS, UNUSUAL_CLAIMS, YEARS } from '../server/dev/sample/scenarios.js';
import { getClaimRow, getClaimRows } from './support/claims.js';
import { expect, test } from './support/fixtures.js';

const NOT_ITEMISED = 'Itemised claims not published for this category';
/** Tall enough for FlashList to render every page of the member's office claims. */
const TALL_VIEWPORT = { width: 390, height: 16_000 };

const member = MEMBERS.heldAcrossElection;
const officeLink = `/members/${member.id}/office`;

function findOfficeClaims(database) {
  return database.models.Claim.findAll({
    where: { memberId: member.id, yearId: YEARS.current, category: 'office', isAggregate: false },
    order: [['amountPence', 'DESC']],
    raw: true,
  });
}

test('acceptance check 6: a category with unpublished claims says so', async ({ app }) => {
  await app.start(`/members/${member.id}`);

  await app.press(/^Travel/);

  await expect(app.getText(NOT_ITEMISED)).toBeVisible();
  await expect(app.getText('Yearly totals', { exact: true })).toBeVisible();
});

test('a member without any claim row gets a different message', async ({ app }) => {
  await app.start(`/members/${MEMBERS.noClaimRows.id}/office`);

  await expect(app.getText('No claims loaded for this MP')).toBeVisible();
  await expect(app.getText(NOT_ITEMISED)).toBeHidden();
});

test('paging by amount shows every claim once, largest first', async ({ app, page, server }) => {
  const claims = await findOfficeClaims(server.database);
  await app.start(officeLink);
  await page.getByRole('radio', { name: 'Largest' }).click();

  await page.setViewportSize(TALL_VIEWPORT);

  await expect(getClaimRows(page)).toHaveCount(claims.length, { timeout: 60_000 });
  // FlashList reuses elements, so their position gives the order and the DOM does not.
  const labels = await getClaimRows(page).evaluateAll((rows) =>
    rows
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((row) => row.ariaLabel),
  );
  expect(labels).toEqual(
    claims.map(({ amountPence }) => expect.stringContaining(`, ${formatPence(amountPence)},`)),
  );
});

test('the first claim is on the first screen of a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await app.start(officeLink);

  await expect(getClaimRows(page).first()).toBeInViewport();
});

test('a cost type opens its claims', async ({ app, page }) => {
  await app.start(`/members/${MEMBERS.unusualClaims.id}/office`);
  await page.getByRole('radio', { name: 'By cost type' }).click();

  await app.press(new RegExp(`^${UNUSUAL_CLAIMS.partPaid.costType}, .*1 claim$`));

  await expect(getClaimRows(page)).toHaveText([/Standing desk/]);
});

test('a year in progress has claims but no annual total', async ({ app, page }) => {
  await app.start(officeLink);

  await app.selectYear(YEARS.inProgress);

  await expect(app.getText('In progress', { exact: true })).toBeVisible();
  await expect(getClaimRows(page).first()).toBeVisible();
});

test('"Where this sits" marks the member among the full-year members', async ({ app, page }) => {
  await app.start(officeLink);

  await app.openTab('Where this sits');

  const chart = page.getByRole('img', { name: /^Chart: Office costs of \d+ full-year MPs/ });
  await expect(chart).toContainText('This MP: £32k');
  await expect(app.getText(/London-area MPs have no accommodation budget/)).toBeVisible();
});

test('a saved claim list opens its claims after an offline start', async ({ app, page }) => {
  const { details, reason } = UNUSUAL_CLAIMS.partPaid;
  const link = `/members/${MEMBERS.unusualClaims.id}/office`;
  await page.setViewportSize({ width: 390, height: 2000 });
  await app.start(link);
  await expect(getClaimRow(page, details)).toBeVisible();
  await app.setAirplaneMode(true);

  await app.start(link);
  await getClaimRow(page, details).click();

  await expect(app.getText(reason)).toBeVisible();
  await expect(app.getText(/^Showing saved data from/)).toBeVisible();
});
