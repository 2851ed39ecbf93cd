import { MEMBERS, PARTIES, YEARS } from '../../server/dev/sample/scenarios.js';
import { captureState } from '../support/captureState.js';
import { expect } from '../support/fixtures.js';
import { searchMembers, selectMembers, startOnTable } from '../support/nationalTable.js';

const TABLE_PATH = /^\/members$/;

captureState('table', ({ app }) => startOnTable(app));

captureState('table-lowest-accommodation', async ({ app }) => {
  await startOnTable(app);
  await app.press('Sort by Accommodation');
  await app.press(/^Sorted by/);
});

captureState('table-election-year', async ({ app }) => {
  await startOnTable(app);
  await app.selectYear(YEARS.election);
  await app.press('Sort by Other');
});

captureState('table-in-progress', async ({ app }) => {
  await startOnTable(app);
  await app.selectYear(YEARS.inProgress);
  await expect(app.getText('by surname')).toBeVisible();
});

captureState('table-long-text', async ({ app, page }) => {
  await startOnTable(app);
  await searchMembers(page, 'Featheringstone');
});

captureState('table-not-published', async ({ app, page }) => {
  await startOnTable(app);
  await searchMembers(page, MEMBERS.noIpsaRow.name.split(' ')[0]);
});

captureState('table-no-match', async ({ app, page }) => {
  await startOnTable(app);
  await searchMembers(page, 'qqqzzz');
});

captureState('table-filter-sheet', async ({ app, page }) => {
  await startOnTable(app);
  await app.press('Filter');
  await page.getByRole('checkbox', { name: PARTIES.commonweal.name }).click();
});

captureState(
  'table-overview',
  async ({ app }) => {
    await startOnTable(app);
    await app.press(/^National overview/);
  },
  { fullHeight: 1500 },
);

captureState('table-selecting', async ({ app, page }) => {
  await startOnTable(app);
  await selectMembers(app, [MEMBERS.capitalCurrent, MEMBERS.longName]);
  await searchMembers(page, '');
  await page.getByRole('checkbox', { name: /, 1st of/ }).click();
});

captureState('table-loading', async ({ app, page }) => {
  await app.holdRequests(TABLE_PATH);
  await app.start('/members');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

captureState('table-error', async ({ app }) => {
  await app.failRequests(TABLE_PATH);
  await app.start('/members');
  await expect(app.getButton('Retry')).toBeVisible();
});

captureState('table-offline', async ({ app }) => {
  await app.setAirplaneMode(true);
  await app.start('/members');
  await expect(app.getText('Needs a connection')).toBeVisible();
});

captureState('table-saved', async ({ app }) => {
  await startOnTable(app);
  await app.setAirplaneMode(true);
  await app.start('/members');
  await expect(app.getText(/^Showing saved data/)).toBeVisible();
});
