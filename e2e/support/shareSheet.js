import { readFile } from 'node:fs/promises';

/** The dialog that dev/browserSharing.js opens in the place of the phone's share sheet. */
export function getShareSheet(page) {
  return page.getByRole('dialog', { name: 'Share sheet' });
}

export function closeShareSheet(page) {
  return getShareSheet(page).getByRole('button', { name: 'Cancel' }).click();
}

/** Clicks `control`, and returns the file that it downloads as `{ fileName, content: Buffer }`. */
export async function readDownload(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Waits for the share sheet, reads the file that it offers, and closes it. */
export async function readSharedFile(page) {
  const file = await readDownload(page, getShareSheet(page).getByRole('link'));
  await closeShareSheet(page);
  return file;
}
