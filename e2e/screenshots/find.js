import { MEMBERS, POSTCODES, YEARS } from '../../server/dev/sample/scenarios.js';
import { captureState } from '../support/captureState.js';
import { expect } from '../support/fixtures.js';

async function lookUpAndReturn(app, postcode) {
  await app.searchPostcode(postcode);
  await expect(app.getText('By category')).toBeVisible();
  await app.press('Back');
}

async function searchByName(page, text) {
  await page.getByRole('searchbox').fill(text);
}

captureState('home-first-use', async ({ app }) => {
  await app.start();
  await expect(app.getText(YEARS.current)).toBeVisible();
});

captureState('home-recent-lookups', async ({ app }) => {
  await app.start();
  await lookUpAndReturn(app, POSTCODES.longName);
  await lookUpAndReturn(app, POSTCODES.capital);
  await lookUpAndReturn(app, POSTCODES.heldAcrossElection);
});

captureState('home-invalid-postcode', async ({ app, page }) => {
  await app.start();
  await page.getByRole('textbox', { name: 'Postcode' }).fill('ABC');
});

captureState('home-no-seat', async ({ app }) => {
  await app.start();
  await app.searchPostcode(POSTCODES.outsideEverySeat);
  await expect(app.getText(/No Commons seat/)).toBeVisible();
});

captureState('home-server-error', async ({ app }) => {
  await app.failRequests(/^\/lookup/);
  await app.start();
  await app.searchPostcode(POSTCODES.capital);
  await expect(app.getButton('Retry')).toBeVisible();
});

captureState('home-offline', async ({ app }) => {
  await app.setAirplaneMode(true);
  await app.start();
  await expect(app.getText('Needs a connection')).toBeVisible();
});

captureState('name-search', async ({ app, page }) => {
  await app.start();
  await searchByName(page, MEMBERS.heldAcrossElection.name.split(' ')[0]);
  await expect(app.getText(MEMBERS.heldAcrossElection.name)).toBeVisible();
});

captureState('name-search-empty', async ({ app, page }) => {
  await app.start();
  await searchByName(page, 'qqqzzz');
  await expect(app.getText('No MPs found')).toBeVisible();
});

captureState('year-sheet', async ({ app }) => {
  await app.start();
  await app.press(/^Financial year \d/);
});

captureState('matches', async ({ app }) => {
  await app.start();
  await app.selectYear(YEARS.election);
  await app.searchPostcode(POSTCODES.capital);
  await expect(app.getText(MEMBERS.capitalFormer.name)).toBeVisible();
});

captureState('unknown-link', async ({ app }) => {
  await app.start('/members/abc');
  await expect(app.getButton('Find an MP')).toBeVisible();
});
