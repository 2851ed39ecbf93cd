import { MEMBERS, YEARS } from '../server/dev/sample/scenarios.js';
import {
  chooseClaims,
  drawLogoPng,
  getClaimRows,
  getPreview,
  openBuilder,
  pickLogo,
  returnToGraphicsTab,
  selectOption,
} from './support/builder.js';
import { expect, test } from './support/fixtures.js';

const getLogo = (page) => page.getByTestId('graphic-logo');

test('acceptance check 7: a sixth claim is not added, and a toast explains', async ({
  app,
  page,
}) => {
  await openBuilder(app);
  await chooseClaims(page, 5);

  await getClaimRows(page).nth(5).click();

  await expect(app.getText(/A graphic can show up to 5 claims/)).toBeVisible();
  await expect(getClaimRows(page).nth(5)).not.toBeChecked();
  await app.press('Done');
  await expect(getPreview(page)).toHaveAccessibleName(/5 selected claims/);
});

test('acceptance check 11: offline, a saved profile opens the builder with Export disabled', async ({
  app,
}) => {
  const profileLink = `/members/${MEMBERS.heldAcrossElection.id}`;
  await app.start(profileLink);
  await expect(app.getButton('Build graphic')).toBeVisible();
  await app.setAirplaneMode(true);

  await app.start(profileLink);
  await app.press('Build graphic');

  await expect(app.getButton('Export PNG')).toBeDisabled();
  await expect(app.getButton('Export PDF')).toBeDisabled();
  await expect(app.getText('Needs a connection')).toBeVisible();
  await expect(app.getText(/^Showing saved data from/)).toBeVisible();
});

test('the preview redraws offline', async ({ app, page }) => {
  await openBuilder(app);
  await app.setAirplaneMode(true);

  await page.getByRole('checkbox', { name: 'Other' }).click();

  await expect(getPreview(page)).toContainText('4 of 5 categories shown');
});

test('the preview carries a watermark', async ({ app, page }) => {
  await openBuilder(app);

  await expect(getPreview(page)).toContainText('Preview');
});

test('a claim found by search is drawn with its punctuation intact', async ({ app, page }) => {
  await openBuilder(app, MEMBERS.unusualClaims);
  await selectOption(page, 'Claim list');

  await page.getByRole('searchbox', { name: 'Search claims' }).fill('pens');
  await expect(getClaimRows(page)).toHaveCount(1);
  await getClaimRows(page).click();
  await app.press('Done');

  await expect(getPreview(page)).toContainText(/Pens & "A4" pads ?<boxed>/);
});

test('a draft and its claims reopen from the Graphics tab after an offline restart', async ({
  app,
  page,
}) => {
  await openBuilder(app);
  await chooseClaims(page, 2);
  await app.setAirplaneMode(true);

  await app.start('/graphics');
  await app.press(/^Draft: Priya Hollingsby/);

  await expect(getPreview(page)).toHaveAccessibleName(/2 selected claims/);
});

test('a draft gets a thumbnail in the Graphics tab', async ({ app, page }) => {
  await openBuilder(app);
  await selectOption(page, 'Slate');

  await returnToGraphicsTab(app);

  await expect(page.getByTestId('draft-thumbnail')).toBeVisible();
});

test('changing the year keeps the draft and starts a copy', async ({ app, page }) => {
  await openBuilder(app);
  await selectOption(page, 'Summary card');

  await app.selectYear(YEARS.byElection);
  await expect(getPreview(page)).toHaveAccessibleName(new RegExp(YEARS.byElection));
  await returnToGraphicsTab(app);

  await expect(app.getButton(/^Draft: .*Summary card/)).toHaveCount(2);
});

test('no figures show under a year that is still loading', async ({ app, page }) => {
  await openBuilder(app);
  await app.holdRequests(/^\/members\/\d+$/);

  await app.selectYear(YEARS.byElection);

  await expect(app.getButton(`Financial year ${YEARS.byElection}`)).toBeVisible();
  await expect(getPreview(page)).toHaveCount(0);
});

test('a logo is scaled to 400 pixels and survives a restart', async ({ app, page }) => {
  await openBuilder(app);
  await pickLogo(app, await drawLogoPng(page, { width: 1600, height: 400 }));
  await expect(getLogo(page)).toBeVisible();

  await app.start('/graphics');
  await app.press(/^Draft/);

  await expect(getPreview(page).locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 400);
});

test('a GIF named logo.png is refused with the cause', async ({ app, page }) => {
  await openBuilder(app);

  await pickLogo(app, Buffer.from('GIF89a'));

  await expect(app.getText(/isn’t a PNG or JPEG/)).toBeVisible();
  await expect(getLogo(page)).toHaveCount(0);
});

test('initials replace a portrait that fails to load in the preview', async ({ app, page }) => {
  await app.failRequests(/\/portrait$/);

  await openBuilder(app);

  await expect(getPreview(page).getByTestId('avatar')).toHaveText('PH');
});
