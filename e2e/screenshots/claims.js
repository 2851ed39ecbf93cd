import { MEMBERS, UNUSUAL_CLAIMS, YEARS } from '../../server/dev/sample/scenarios.js';
import { captureState } from '../support/captureState.js';
import { chooseClaimFilter, getClaimRow, getClaimRows } from '../support/claims.js';
import { expect } from '../support/fixtures.js';

async function openClaimsTab({ app, page }) {
  await app.start('/claims');
  await expect(getClaimRows(page).first()).toBeVisible();
}

async function openMemberSearch({ app }) {
  await app.start(`/members/${MEMBERS.unusualClaims.id}/office`);
  await app.press('Search these claims');
}

async function openClaim(fixtures, { details }) {
  await openMemberSearch(fixtures);
  await fixtures.page.getByRole('searchbox').fill(details.split(' ')[0]);
  await getClaimRow(fixtures.page, details).click();
  await expect(fixtures.app.getText('Reference')).toBeVisible();
}

captureState('claims', openClaimsTab);

captureState('claims-filtered', async ({ app, page }) => {
  await openClaimsTab({ app, page });
  await chooseClaimFilter(page, 'Category', 'Office');
  await chooseClaimFilter(page, 'Status', 'Part paid');
  await expect(getClaimRows(page).first()).toContainText('Part paid');
});

captureState('claims-cost-type-sheet', async ({ app, page }) => {
  await openClaimsTab({ app, page });
  await app.press('Cost type: all');
  await expect(page.getByRole('radio').nth(1)).toBeVisible();
});

captureState('claims-no-matches', async ({ app, page }) => {
  await openClaimsTab({ app, page });
  await page.getByRole('searchbox').fill('qqqzzz');
  await expect(app.getText('No claims match')).toBeVisible();
});

captureState('claims-none-loaded', async ({ app }) => {
  await app.start('/claims');
  await app.selectYear(YEARS.withoutClaims);
  await expect(app.getText(/No itemised claims loaded/)).toBeVisible();
});

captureState('claims-loading', async ({ app, page }) => {
  await app.holdRequests(/^\/claims/);
  await app.start('/claims');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('claims-error', async ({ app }) => {
  await app.failRequests(/^\/claims/);
  await app.start('/claims');
  await expect(app.getButton('Retry')).toBeVisible();
});

captureState('claims-offline-search', async ({ app, page }) => {
  await openClaimsTab({ app, page });
  await app.setAirplaneMode(true);
  await page.getByRole('searchbox').fill('toner');
  await expect(app.getText('Needs a connection')).toBeVisible();
});

captureState('member-claims', async ({ app, page }) => {
  await openMemberSearch({ app });
  await expect(getClaimRows(page).first()).toBeVisible();
});

captureState('claim-part-paid', (fixtures) => openClaim(fixtures, UNUSUAL_CLAIMS.partPaid), {
  fullHeight: 1150,
});

captureState('claim-long-text', (fixtures) => openClaim(fixtures, UNUSUAL_CLAIMS.longDescription));

captureState('claim-loading', async ({ app, page }) => {
  await app.holdRequests(/^\/claims\//);
  await app.start('/claims/unknown');
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('claim-not-found', async ({ app }) => {
  await app.start('/claims/unknown');
  await expect(app.getText('We couldn’t find that claim')).toBeVisible();
});
