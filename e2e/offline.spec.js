import { MEMBERS, POSTCODES } from '../server/dev/sample/scenarios.js';
import { expect, test } from './support/fixtures.js';

const BANNER_PATTERN = /^Showing saved data from \d{1,2} \w{3} \d{4}$/;
const RECENT_LOOKUP_PATTERN = new RegExp(`^${MEMBERS.capitalCurrent.name}`);
const unopenedProfilePath = `/members/${MEMBERS.heldAcrossElection.id}`;

test.beforeEach(async ({ app }) => {
  await app.start();
  await app.searchPostcode(POSTCODES.capital);
  await expect(app.getText('By category')).toBeVisible();
});

test('acceptance check 11: a saved profile opens in airplane mode under the banner', async ({
  app,
}) => {
  await app.setAirplaneMode(true);
  await app.start();

  await app.press(RECENT_LOOKUP_PATTERN);

  await expect(app.getText(BANNER_PATTERN)).toBeVisible();
  await expect(app.getText('£291,468.35').first()).toBeVisible();
});

test('a saved profile opens under the banner when the server is unreachable', async ({ app }) => {
  await app.abortRequests();
  await app.start();

  await app.press(RECENT_LOOKUP_PATTERN);

  await expect(app.getText(BANNER_PATTERN)).toBeVisible();
});

test('a profile that was never opened needs a connection', async ({ app }) => {
  await app.setAirplaneMode(true);

  await app.start(unopenedProfilePath);

  await expect(app.getText('Needs a connection')).toBeVisible();
});

test('name search needs a connection', async ({ app, page }) => {
  await app.setAirplaneMode(true);
  await app.start();

  await page.getByRole('searchbox').fill('Imogen');

  await expect(page.getByRole('heading', { name: 'Needs a connection' })).toBeVisible();
});

test('leaving airplane mode loads the screen without a restart', async ({ app }) => {
  await app.setAirplaneMode(true);
  await app.start(unopenedProfilePath);
  await expect(app.getText('Needs a connection')).toBeVisible();

  await app.setAirplaneMode(false);

  await expect(app.getText('By category')).toBeVisible();
});

test('the banner clears when the server returns', async ({ app }) => {
  const stopAborting = await app.abortRequests();
  await app.start();
  await app.press(RECENT_LOOKUP_PATTERN);
  await expect(app.getText(BANNER_PATTERN)).toBeVisible();

  await stopAborting();

  await expect(app.getText(BANNER_PATTERN)).toBeHidden();
});
