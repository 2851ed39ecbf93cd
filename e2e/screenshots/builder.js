import { MEMBERS } from '../../server/dev/sample/scenarios.js';
import {
  chooseClaims,
  drawLogoPng,
  getClaimRows,
  grantPack,
  openBuilder,
  pickLogo,
  selectOption,
} from '../support/builder.js';
import { captureState } from '../support/captureState.js';
import { expect } from '../support/fixtures.js';

captureState('builder', ({ app }) => openBuilder(app));

captureState(
  'builder-long-name-and-logo',
  async ({ app, page }) => {
    await openBuilder(app, MEMBERS.longName);
    await selectOption(page, 'Summary card');
    await selectOption(page, 'Sand');
    await pickLogo(app, await drawLogoPng(page));
    await expect(app.getButton('Remove logo')).toBeVisible();
  },
  { fullHeight: 1500 },
);

captureState('builder-logo-refused', async ({ app }) => {
  await openBuilder(app);
  await pickLogo(app, Buffer.from('GIF89a'));
  await app.getText('Logo not added').scrollIntoViewIfNeeded();
});

captureState('builder-claim-limit', async ({ app, page }) => {
  await openBuilder(app);
  await chooseClaims(page, 6);
});

captureState('builder-claim-search-empty', async ({ app, page }) => {
  await openBuilder(app);
  await selectOption(page, 'Claim list');
  await page.getByRole('searchbox', { name: 'Search claims' }).fill('zeppelin');
  await expect(app.getText('No matching claims')).toBeVisible();
});

captureState('builder-claim-list', async ({ app, page }) => {
  await openBuilder(app, MEMBERS.unusualClaims);
  await chooseClaims(page, 5);
  await app.press('Done');
  await expect(getClaimRows(page)).toHaveCount(0);
});

captureState('builder-claim-withdrawn', async ({ app, page }) => {
  await app.interceptRequests(/^\/claims\/batch/, (route) =>
    route.fulfill({ json: { items: [] } }),
  );
  await openBuilder(app);
  await chooseClaims(page, 1);
  await app.press('Done');
  await openBuilder(app);
  await expect(app.getText('1 claim is no longer published')).toBeInViewport();
});

captureState('builder-no-claims', async ({ app, page }) => {
  await openBuilder(app, MEMBERS.aggregatesOnly);
  await selectOption(page, 'Claim list');
});

captureState('builder-enlarged-preview', async ({ app, page }) => {
  await openBuilder(app, MEMBERS.leftDuringYear);
  await selectOption(page, 'Slate');
  await app.press('Enlarge preview');
});

captureState('builder-loading', async ({ app }) => {
  await openBuilder(app);
  await app.holdRequests(/^\/members\//);
  await app.selectYear('2023-24');
});

captureState('builder-error', async ({ app }) => {
  await openBuilder(app);
  await app.failRequests(/^\/members\//);
  await app.selectYear('2023-24');
  await expect(app.getButton('Retry')).toBeVisible();
});

captureState('builder-offline', async ({ app }) => {
  await openBuilder(app);
  await app.setAirplaneMode(true);
  await expect(app.getButton('Export PNG')).toBeDisabled();
});

captureState('builder-exports-off', async ({ app, server }) => {
  await server.setFlags({ purchasesEnabled: false, graphicPortraitsEnabled: false });
  await openBuilder(app);
});

captureState('builder-exporting', async ({ app, page }) => {
  await grantPack(page);
  await openBuilder(app);
  await app.holdRequests(/^\/exports$/);
  await app.press('Export PDF');
});

captureState('builder-export-failed', async ({ app, page, server }) => {
  await grantPack(page);
  server.isRenderingFailing = true;
  await openBuilder(app);
  await app.press('Export PNG');
  await expect(app.getText('Export failed')).toBeVisible();
});
