import { MEMBERS, YEARS } from '../../server/dev/sample/scenarios.js';
import { captureState } from '../support/captureState.js';
import { getClaimRows } from '../support/claims.js';
import { expect } from '../support/fixtures.js';

const member = MEMBERS.heldAcrossElection;
const officeLink = `/members/${member.id}/office`;

/** Opens `category` of a member, optionally in another year or tab, and waits for `expectedText`. */
function captureCategory(stateName, { id }, category, { yearId, tab, expectedText, fullHeight }) {
  captureState(
    stateName,
    async ({ app }) => {
      await app.start(`/members/${id}/${category}`);
      if (yearId) await app.selectYear(yearId);
      if (tab) await app.openTab(tab);
      await expect(app.getText(expectedText).first()).toBeVisible();
    },
    { fullHeight },
  );
}

const DISTRIBUTION = { tab: 'Where this sits', expectedText: /The middle half/ };
const TREND = { tab: 'Year by year', expectedText: /not adjusted for inflation/ };

captureCategory('category-claims', member, 'office', { expectedText: /add up to/ });
captureCategory('category-unusual-claims', MEMBERS.unusualClaims, 'office', {
  expectedText: /add up to/,
  fullHeight: 1900,
});
captureCategory('category-not-itemised', member, 'travel', { expectedText: 'Yearly totals' });
captureCategory('category-no-claim-rows', MEMBERS.noClaimRows, 'staffing', {
  expectedText: /No claims loaded/,
});
captureCategory('category-no-budget', MEMBERS.noAccommodationBudget, 'accommodation', {
  expectedText: /Itemised claims not published/,
});
captureCategory('category-long-name', MEMBERS.longName, 'accommodation', {
  expectedText: /budget/,
});
captureCategory('category-in-progress', member, 'office', {
  yearId: YEARS.inProgress,
  expectedText: /claims so far/,
});
captureCategory('category-non-member', MEMBERS.nonMemberWithCosts, 'office', {
  expectedText: 'Not ranked',
});
captureCategory('category-distribution', member, 'office', DISTRIBUTION);
captureCategory('category-distribution-part-year', MEMBERS.leftDuringYear, 'other', DISTRIBUTION);
captureCategory('category-distribution-in-progress', member, 'office', {
  ...DISTRIBUTION,
  yearId: YEARS.inProgress,
  expectedText: 'Nothing to compare',
});
captureCategory('category-trend', member, 'travel', TREND);
captureCategory('category-trend-negative', MEMBERS.negativeAmount, 'office', TREND);
captureCategory('category-trend-gaps', MEMBERS.byElectionWinner, 'staffing', TREND);

captureState(
  'category-cost-types',
  async ({ app, page }) => {
    await app.start(officeLink);
    await page.getByRole('radio', { name: 'By cost type' }).click();
  },
  { fullHeight: 1500 },
);

captureState('category-loading', async ({ app, page }) => {
  await app.holdRequests(/^\/members\//);
  await app.start(officeLink);
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('category-error', async ({ app }) => {
  await app.failRequests(/^\/members\//);
  await app.start(officeLink);
  await expect(app.getButton('Retry')).toBeVisible();
});

captureState('category-offline', async ({ app, page }) => {
  await app.start(officeLink);
  await expect(getClaimRows(page).first()).toBeVisible();
  await app.setAirplaneMode(true);
  await expect(app.getText(/Showing saved data/)).toBeVisible();
});

captureState('category-distribution-offline', async ({ app, page }) => {
  await app.start(officeLink);
  await expect(getClaimRows(page).first()).toBeVisible();
  await app.setAirplaneMode(true);
  await app.openTab('Where this sits');
  await expect(app.getText('Needs a connection')).toBeVisible();
});

captureState('category-trend-loading', async ({ app, page }) => {
  await app.holdRequests(/\/trend$/);
  await app.start(officeLink);
  await app.openTab('Year by year');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('category-trend-error', async ({ app }) => {
  await app.failRequests(/\/trend$/);
  await app.start(officeLink);
  await app.openTab('Year by year');
  await expect(app.getButton('Retry')).toBeVisible();
});
