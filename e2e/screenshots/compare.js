import { MEMBERS, YEARS } from '../../server/dev/sample/scenarios.js';
import { captureState } from '../support/captureState.js';
import { expect } from '../support/fixtures.js';
import { startComparison } from '../support/nationalTable.js';

const TABLE_PATH = /^\/members$/;
const PAIR = [MEMBERS.heldAcrossElection, MEMBERS.capitalCurrent];

async function compareFromProfile(app) {
  await app.start(`/members/${MEMBERS.heldAcrossElection.id}`);
  await app.press('Compare');
}

captureState('compare', ({ app }) => startComparison(app, PAIR), { fullHeight: 2100 });

captureState(
  'compare-three-with-notes',
  ({ app }) => startComparison(app, [MEMBERS.longName, MEMBERS.leftDuringYear, MEMBERS.noIpsaRow]),
  { fullHeight: 2700 },
);

captureState('compare-one-member', async ({ app }) => {
  await compareFromProfile(app);
  await expect(app.getButton('Add an MP')).toBeVisible();
});

captureState('compare-picker', async ({ app }) => {
  await compareFromProfile(app);
  await app.press('Add an MP');
});

captureState('compare-non-member', async ({ app }) => {
  await startComparison(app, PAIR);
  await app.selectYear(YEARS.byElection);
  await expect(app.getButton(`Remove ${MEMBERS.capitalCurrent.name}`)).toBeVisible();
});

captureState('compare-in-progress', async ({ app }) => {
  await startComparison(app, PAIR);
  await app.selectYear(YEARS.inProgress);
  await expect(app.getButton(`Show ${YEARS.current}`)).toBeVisible();
});

captureState('compare-loading', async ({ app }) => {
  await app.holdRequests(TABLE_PATH);
  await compareFromProfile(app);
});

captureState('compare-error', async ({ app }) => {
  await app.failRequests(TABLE_PATH);
  await compareFromProfile(app);
  await expect(app.getButton('Retry')).toBeVisible();
});

captureState('compare-saved', async ({ app }) => {
  await startComparison(app, PAIR);
  await app.setAirplaneMode(true);
  await expect(app.getText(/^Showing saved data/)).toBeVisible();
});
