import { formatPence } from '../common/money.js';
import { MEMBERS, POSTCODES, YEARS } from '../server/dev/sample/scenarios.js';
import { expect, test } from './support/fixtures.js';

async function fetchProfile(request, member, yearId = YEARS.current) {
  return (await request.get(`/members/${member.id}?year=${yearId}`)).json();
}

function convertToRgb(colour) {
  const channels = colour.match(/\w\w/g).map((channel) => parseInt(channel, 16));
  return `rgb(${channels.join(', ')})`;
}

test('acceptance check 3: changing the year reloads totals and categories', async ({
  app,
  request,
}) => {
  const member = MEMBERS.heldAcrossElection;
  const { totalPence, categories } = await fetchProfile(request, member, '2022-23');
  await app.start(`/members/${member.id}?year=2023-24`);
  await expect(app.getText('Staffing and business costs, 2023-24')).toBeVisible();

  await app.selectYear('2022-23');

  await expect(app.getText(formatPence(totalPence)).first()).toBeVisible();
  await expect(app.getText(formatPence(categories[0].amountPence))).toBeVisible();
});

test('acceptance check 3: a year in which the MP did not sit says so', async ({ app }) => {
  await app.start(`/members/${MEMBERS.byElectionWinner.id}?year=2023-24`);
  await expect(app.getText('Staffing and business costs, 2023-24')).toBeVisible();

  await app.selectYear('2022-23');

  await expect(app.getText('Not a member in this year')).toBeVisible();
});

test('acceptance check 5: a member without a portrait has initials on the party colour', async ({
  app,
  page,
  request,
}) => {
  const { initials, partyColour } = await fetchProfile(request, MEMBERS.noPortrait);

  await app.start(`/members/${MEMBERS.noPortrait.id}`);

  const avatar = page.getByTestId('avatar').filter({ visible: true });
  await expect(avatar).toHaveText(initials);
  await expect(avatar).toHaveCSS('background-color', convertToRgb(partyColour));
});

test('a portrait replaces the initials', async ({ app, page }) => {
  await app.start(`/members/${MEMBERS.heldAcrossElection.id}`);

  await expect(page.getByTestId('avatar').filter({ visible: true })).toHaveText('');
});

test('a portrait that fails to load leaves the initials', async ({ app, page, request }) => {
  const { initials } = await fetchProfile(request, MEMBERS.heldAcrossElection);
  await app.failRequests(/\/portrait$/);
  const portraitResponse = page.waitForResponse(/\/portrait/);

  await app.start(`/members/${MEMBERS.heldAcrossElection.id}`);
  await portraitResponse;

  await expect(page.getByTestId('avatar').filter({ visible: true })).toHaveText(initials);
});

test('the previous year’s total is hidden while the next year loads', async ({ app }) => {
  await app.start(`/members/${MEMBERS.capitalCurrent.id}`);
  await expect(app.getText('£291,468.35').first()).toBeVisible();
  await app.holdRequests(/^\/members\/\d+$/);

  await app.selectYear(YEARS.election);

  await expect(app.getText('£291,468.35')).toHaveCount(0);
});

test('the year in progress finds a member and says when totals are due', async ({ app }) => {
  await app.start();
  await app.selectYear(YEARS.inProgress);

  await app.searchPostcode(POSTCODES.capital);

  await expect(app.getText(/expected in November 2027/)).toBeVisible();
});
