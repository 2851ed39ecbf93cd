import {
  drawLogoPng,
  exportGraphic,
  getPreview,
  grantPack,
  openBuilder,
  pickLogo,
  returnToGraphicsTab,
} from './support/builder.js';
import { expect, test } from './support/fixtures.js';
import { getShareSheet, readDownload, readSharedFile } from './support/shareSheet.js';

const EXPORTS_PATH = /^\/exports$/;

/** The server handles each export, but its response never reaches the app. */
function dropExportResponses(app) {
  return app.interceptRequests(EXPORTS_PATH, async (route) => {
    await route.fetch();
    await route.abort();
  });
}

function readPngSize(png) {
  return [png.readUInt32BE(16), png.readUInt32BE(20)];
}

test('the shared PNG is 2160x2700 and named after the member', async ({ app, page }) => {
  await grantPack(page);
  await openBuilder(app);

  await app.press('Export PNG');

  const { fileName, content } = await readSharedFile(page);
  expect(fileName).toBe('priya-hollingsby-2025-26-category-bars.png');
  expect(readPngSize(content)).toEqual([2160, 2700]);
});

test('a PDF has the logo, and its preview has no watermark', async ({ app, page }) => {
  await grantPack(page);
  await openBuilder(app);
  await pickLogo(app, await drawLogoPng(page));
  await expect(app.getButton('Remove logo')).toBeVisible();

  await app.press('Export PDF');

  expect((await readSharedFile(page)).content.toString('latin1')).toMatch(/\/Width 400\b/);
  await expect(getPreview(page)).toContainText('£327,655.12');
  await expect(getPreview(page)).not.toContainText('Preview');
});

test('an export can be saved after an offline restart', async ({ app, page }) => {
  await grantPack(page);
  await openBuilder(app);
  await exportGraphic(app, 'PNG');
  await app.setAirplaneMode(true);

  await app.start('/graphics');
  await app.press(/^PNG: Priya Hollingsby/);

  const { content } = await readDownload(page, app.getButton('Save'));
  expect(readPngSize(content)).toEqual([2160, 2700]);
});

test('a double tap on a slow connection uses one credit', async ({ app, page }) => {
  const getServerCredits = await grantPack(page);
  await openBuilder(app);
  const releaseRequests = await app.holdRequests(EXPORTS_PATH);

  await app.getButton('Export PNG').dblclick();
  await expect(app.getButton('Export PDF')).toBeDisabled();
  releaseRequests();

  await expect(getShareSheet(page)).toHaveCount(1);
  expect(await getServerCredits()).toBe(4);
});

test('leaving the builder during an export keeps the file', async ({ app, page }) => {
  await grantPack(page);
  await openBuilder(app);
  const releaseRequests = await app.holdRequests(EXPORTS_PATH);
  await app.press('Export PDF');

  await returnToGraphicsTab(app);
  releaseRequests();

  await expect(app.getText('Your export is ready in Graphics.')).toBeVisible();
  await expect(app.getButton(/^PDF: Priya Hollingsby/)).toBeVisible();
});

test('repeating an export whose response was lost is free', async ({ app, page }) => {
  const getServerCredits = await grantPack(page);
  await openBuilder(app);
  const stopDropping = await dropExportResponses(app);
  await app.press('Export PNG');
  await expect(app.getText('Export failed')).toBeVisible();
  await stopDropping();

  await exportGraphic(app, 'PNG');

  await expect(app.getText(/^Free repeat/)).toBeVisible();
  expect(await getServerCredits()).toBe(4);
});

test('an export whose response was lost appears in the Graphics tab', async ({ app, page }) => {
  await grantPack(page);
  await openBuilder(app);
  const stopDropping = await dropExportResponses(app);
  await app.press('Export PNG');
  await expect(app.getText('Export failed')).toBeVisible();
  await stopDropping();

  await returnToGraphicsTab(app);
  await app.press(/^PNG: Priya Hollingsby/);
  await app.press('Share');

  expect(readPngSize((await readSharedFile(page)).content)).toEqual([2160, 2700]);
});

test('switching purchases off while the builder is open disables Export', async ({
  app,
  page,
  server,
}) => {
  const getServerCredits = await grantPack(page);
  await openBuilder(app);
  await expect(app.getText(/^5 exports left/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await server.setFlags({ purchasesEnabled: false });

  await app.press('Export PNG');

  await expect(app.getText('Exports temporarily unavailable', { exact: true })).toBeVisible();
  await expect(app.getButton('Export PNG')).toBeDisabled();
  expect(await getServerCredits()).toBe(5);
});
