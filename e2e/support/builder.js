import { randomUUID } from 'node:crypto';
import { MEMBERS } from '../../server/dev/sample/scenarios.js';
import { expect } from './fixtures.js';
import { closeShareSheet } from './shareSheet.js';

export async function openBuilder(app, member = MEMBERS.heldAcrossElection) {
  await app.start(`/members/${member.id}`);
  await app.press('Build graphic');
  await expect(app.getButton('Export PNG')).toBeVisible();
}

/** The graphic on the frontmost screen. Its accessible name is its alt text. */
export function getPreview(page) {
  return page.getByRole('img', { name: /Staffing and business costs/ });
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** The claim rows of the open claim picker. */
export function getClaimRows(page) {
  return page.getByRole('dialog').getByRole('checkbox', { name: /£/ });
}

export async function chooseClaims(page, claimCount) {
  await selectOption(page, 'Claim list');
  for (let index = 0; index < claimCount; index += 1) await getClaimRows(page).nth(index).click();
}

/** Gives the install five credits before the app first starts. Returns a balance reader. */
export async function grantPack(page) {
  const installId = randomUUID();
  await page.addInitScript((id) => localStorage.setItem('installId', id), installId);
  const data = { installId, store: 'apple', receipt: `fake:pack5:${randomUUID()}` };
  await expect(await page.request.post('/purchases', { data })).toBeOK();
  return async function getServerCredits() {
    const headers = { 'X-Install-Id': installId };
    return (await (await page.request.get('/entitlement', { headers })).json()).credits;
  };
}

/** Exports and dismisses the share sheet, which leaves the result screen in front. */
export async function exportGraphic(app, format) {
  await app.press(`Export ${format}`);
  await closeShareSheet(app.page);
}

/** From the builder that `openBuilder` opened. */
export async function returnToGraphicsTab(app) {
  await app.press('Back');
  await expect(app.getButton('Build graphic')).toBeVisible();
  await app.press('Back');
  await app.openTab('Graphics');
}

/** Returns a PNG with a wordmark on a transparent background. */
export async function drawLogoPng(page, { width = 900, height = 300 } = {}) {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      context.fillStyle = '#B3261E';
      context.roundRect(0, 0, size.width, size.height, 40);
      context.fill();
      context.fillStyle = '#FFFFFF';
      context.font = `${size.width / 6}px Poppins_700Bold`;
      context.textAlign = 'center';
      context.textBaseline = 'middle';
      context.fillText('The Bugle', size.width / 2, size.height / 2);
      return canvas.toDataURL();
    },
    { width, height },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Picks a file named "logo.png", whatever its `content`. */
export async function pickLogo(app, content) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.press('Add logo'),
  ]);
  await fileChooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: content });
}
