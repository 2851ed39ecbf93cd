import { DIVISIONS, INTERESTS, MEMBERS } from '../../server/dev/sample/scenarios.js';
import { captureState } from '../support/captureState.js';
import { expect } from '../support/fixtures.js';

const LOADED_STATES = [
  ['votes', 'votes', MEMBERS.teller, 'Teller for the Ayes'],
  ['votes-both-lobbies', 'votes', MEMBERS.bothLobbies, 'Aye and No'],
  ['votes-long-name', 'votes', MEMBERS.longName, 'Official voting record'],
  ['votes-speaker', 'votes', MEMBERS.speaker, 'The Speaker does not vote'],
  ['votes-abstaining', 'votes', MEMBERS.abstaining, 'Sinn Féin MPs do not vote'],
  ['interests', 'interests', MEMBERS.heldAcrossElection, INTERESTS.parent.summary],
  ['interests-none-listed', 'interests', MEMBERS.noInterests, 'No entries in this edition'],
  ['interests-former-member', 'interests', MEMBERS.capitalFormer, 'Not in the current register'],
];

for (const [stateName, tab, member, expectedText] of LOADED_STATES) {
  captureState(stateName, async ({ app }) => {
    await app.start(`/members/${member.id}/${tab}`);
    await expect(app.getText(expectedText).first()).toBeVisible();
  });
}

for (const [tab, expectedText] of [
  ['votes', DIVISIONS.withTeller.title],
  ['interests', INTERESTS.parent.summary],
]) {
  const link = `/members/${MEMBERS.heldAcrossElection.id}/${tab}`;
  const pathPattern = new RegExp(`/${tab}$`);

  captureState(`${tab}-loading`, async ({ app, page }) => {
    await app.holdRequests(pathPattern);
    await app.start(link);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  captureState(`${tab}-error`, async ({ app }) => {
    await app.failRequests(pathPattern);
    await app.start(link);
    await expect(app.getButton('Retry')).toBeVisible();
  });

  captureState(`${tab}-offline`, async ({ app }) => {
    await app.setAirplaneMode(true);
    await app.start(link);
    await expect(app.getText('Needs a connection')).toBeVisible();
  });

  captureState(`${tab}-saved`, async ({ app }) => {
    await app.start(link);
    await expect(app.getText(expectedText)).toBeVisible();
    await app.setAirplaneMode(true);
    await expect(app.getText(/^Showing saved data/)).toBeVisible();
  });
}
