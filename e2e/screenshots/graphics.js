import { MEMBERS } from '../../server/dev/sample/scenarios.js';
import {
  drawLogoPng,
  exportGraphic,
  grantPack,
  openBuilder,
  pickLogo,
  returnToGraphicsTab,
  selectOption,
} from '../support/builder.js';
import { captureState } from '../support/captureState.js';
import { expect } from '../support/fixtures.js';

async function exportAndOpenTab(app, format) {
  await exportGraphic(app, format);
  await app.press('Back');
  await returnToGraphicsTab(app);
}

captureState('graphics-empty', ({ app }) => app.start('/graphics'));

captureState('graphics-list', async ({ app, page }) => {
  await grantPack(page);
  await openBuilder(app, MEMBERS.longName);
  await selectOption(page, 'Summary card');
  await selectOption(page, 'Sand');
  await exportGraphic(app, 'PDF');
  await openBuilder(app);
  await selectOption(page, 'Slate');
  await exportAndOpenTab(app, 'PNG');
  await expect(page.getByTestId('draft-thumbnail')).toHaveCount(2);
});

captureState('graphics-offline', async ({ app, page }) => {
  await openBuilder(app);
  await selectOption(page, 'Mist');
  await app.setAirplaneMode(true);
  await returnToGraphicsTab(app);
  await expect(app.getText(/You’re offline/)).toBeVisible();
});

captureState('graphics-error', async ({ app }) => {
  await app.failRequests(/^\/exports$/);
  await app.start('/graphics');
  await expect(app.getButton('Retry')).toBeVisible();
});

captureState('graphics-delete-export', async ({ app, page }) => {
  await grantPack(page);
  await openBuilder(app);
  await exportAndOpenTab(app, 'PNG');
  await app.press(/^Delete PNG/);
});

captureState('export-png', async ({ app, page }) => {
  await grantPack(page);
  await openBuilder(app);
  await exportGraphic(app, 'PNG');
});

captureState('export-pdf', async ({ app, page }) => {
  await grantPack(page);
  await openBuilder(app);
  await selectOption(page, 'Mist');
  await pickLogo(app, await drawLogoPng(page));
  await expect(app.getButton('Remove logo')).toBeVisible();
  await exportGraphic(app, 'PDF');
});

captureState('export-download-failed', async ({ app, page }) => {
  await grantPack(page);
  await app.abortRequests(/^\/exports\/files/);
  await openBuilder(app);
  await app.press('Export PNG');
  await expect(app.getButton('Retry')).toBeVisible();
});
