import { openBuilder } from './builder.js';
import { expect } from './fixtures.js';

export const SHEET_TITLE = 'Save and share your graphic';

export async function openPurchaseSheet(app, format = 'PNG') {
  await openBuilder(app);
  await app.press(`Export ${format}`);
  await expect(app.getText(SHEET_TITLE)).toBeVisible();
}

/** `storeChoice` is a button of the development store's dialog. */
export async function buyProduct(app, productName, storeChoice = 'Approve') {
  await app.press(new RegExp(`^Buy ${productName}`));
  await app.press(storeChoice);
}

/** Deletes the app's data, install id included. The development store's account is a cookie. */
export async function reinstallApp(app, link) {
  await app.page.evaluate(() => localStorage.clear());
  await app.start(link);
}
