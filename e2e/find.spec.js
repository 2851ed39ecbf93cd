import { MEMBERS, POSTCODES, YEARS } from '../server/dev/sample/scenarios.js';
import { expect, test } from './support/fixtures.js';

const getHeading = (page, name) => page.getByRole('heading', { name });

test('acceptance check 1: "sw1a 1aa" opens the profile in the current year', async ({
  app,
  page,
}) => {
  await app.start();

  await app.searchPostcode('sw1a 1aa');

  await expect(getHeading(page, MEMBERS.capitalCurrent.name)).toBeVisible();
  await expect(app.getText(`Staffing and business costs, ${YEARS.current}`)).toBeVisible();
  await expect(app.getText('£291,468.35').first()).toBeVisible();
});

test('acceptance check 2: "ABC" shows an inline error and disables Search', async ({
  app,
  page,
}) => {
  await app.start();

  await page.getByRole('textbox', { name: 'Postcode' }).fill('ABC');

  await expect(page.getByRole('alert')).toContainText('isn’t a UK postcode');
  await expect(app.getButton('Search')).toBeDisabled();
});

test('a seat that changed hands lists every holder with their dates', async ({ app }) => {
  await app.start();
  await app.selectYear(YEARS.election);

  await app.searchPostcode(POSTCODES.capital);

  await expect(
    app.getButton(new RegExp(`^${MEMBERS.capitalFormer.name}.*until 30 May 2024`)),
  ).toBeVisible();
  await expect(
    app.getButton(new RegExp(`^${MEMBERS.capitalCurrent.name}.*Elected 4 Jul 2024`)),
  ).toBeVisible();
});

test('a lookup in a past year links to the current MP', async ({ app, page }) => {
  await app.start();
  await app.selectYear(YEARS.byElection);

  await app.searchPostcode(POSTCODES.capital);

  await expect(getHeading(page, 'Current MP')).toBeVisible();
  await expect(app.getButton(new RegExp(`^${MEMBERS.capitalCurrent.name}`))).toBeVisible();
});

test('a postcode outside every seat offers name search', async ({ app, page }) => {
  await app.start();
  await app.searchPostcode(POSTCODES.outsideEverySeat);
  await expect(
    app.getText(`No Commons seat found for this postcode in ${YEARS.current}`),
  ).toBeVisible();

  await app.press('Search by name instead');

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('name search opens a profile', async ({ app, page }) => {
  const { name } = MEMBERS.heldAcrossElection;
  await app.start();

  await page.getByRole('searchbox').fill(name.toLowerCase());
  await app.press(new RegExp(`^${name}`));

  await expect(getHeading(page, name)).toBeVisible();
});

test('a lookup without an answer times out with "Needs a connection"', async ({ app }) => {
  await app.holdRequests(/^\/lookup/);
  await app.start();

  await app.searchPostcode(POSTCODES.capital);

  await expect(app.getText('Needs a connection')).toBeVisible();
});

test('a double tap on Search opens one profile', async ({ app, page }) => {
  const releaseLookup = await app.holdRequests(/^\/lookup/);
  await app.start();
  await app.searchPostcode(POSTCODES.capital);
  await app.getButton('Search').click({ force: true });
  releaseLookup();

  await app.press('Back');

  await expect(getHeading(page, 'Recent lookups')).toBeVisible();
});

test('the chosen year survives a restart', async ({ app }) => {
  await app.start();
  await app.selectYear(YEARS.byElection);

  await app.start();

  await expect(app.getButton(`Financial year ${YEARS.byElection}`)).toBeVisible();
});

test('the sample release is labelled', async ({ app }) => {
  await app.start();

  await expect(app.getText('Sample data')).toBeVisible();
});
