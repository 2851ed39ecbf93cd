import { MEMBERS, UNKNOWN_MEMBER_ID, YEARS } from '../../server/dev/sample/scenarios.js';
import { captureState } from '../support/captureState.js';
import { expect } from '../support/fixtures.js';

const PROFILE_PATH_PATTERN = /^\/members\/\d+$/;
const memberPath = `/members/${MEMBERS.heldAcrossElection.id}`;

function captureProfile(stateName, member, yearId, options) {
  captureState(
    stateName,
    async ({ app }) => {
      await app.start(`/members/${member.id}?year=${yearId}`);
      await expect(app.getButton(`Financial year ${yearId}`)).toBeVisible();
      await expect(app.getButton('Official source')).toBeVisible();
    },
    options,
  );
}

captureProfile('profile', MEMBERS.heldAcrossElection, YEARS.current, { fullHeight: 1600 });
captureProfile('profile-long-name', MEMBERS.longName, YEARS.current);
captureProfile('profile-left-during-year', MEMBERS.capitalFormer, YEARS.election);
captureProfile('profile-non-member', MEMBERS.byElectionWinner, '2022-23');
captureProfile('profile-in-progress', MEMBERS.heldAcrossElection, YEARS.inProgress);
captureProfile('profile-not-published', MEMBERS.noIpsaRow, YEARS.current);

captureState('profile-loading', async ({ app, page }) => {
  await app.holdRequests(PROFILE_PATH_PATTERN);
  await app.start(memberPath);
  await expect(page.getByRole('progressbar')).toBeVisible();
});

captureState('profile-error', async ({ app }) => {
  await app.failRequests(PROFILE_PATH_PATTERN);
  await app.start(memberPath);
  await expect(app.getButton('Retry')).toBeVisible();
});

captureState('profile-not-found', async ({ app }) => {
  await app.start(`/members/${UNKNOWN_MEMBER_ID}`);
  await expect(app.getButton('Find an MP')).toBeVisible();
});

captureState('profile-saved', async ({ app }) => {
  await app.start(memberPath);
  await expect(app.getText('By category')).toBeVisible();
  await app.setAirplaneMode(true);
  await expect(app.getText(/^Showing saved data/)).toBeVisible();
});

captureState('profile-offline', async ({ app }) => {
  await app.setAirplaneMode(true);
  await app.start(memberPath);
  await expect(app.getText('Needs a connection')).toBeVisible();
});

captureState('crash', async ({ app }) => {
  await app.interceptRequests(PROFILE_PATH_PATTERN, (route) => route.fulfill({ json: {} }));
  await app.start(memberPath);
  await expect(app.getButton('Back to the start')).toBeVisible();
});
