import { openBuilder } from './support/builder.js';
import { expect, test } from './support/fixtures.js';
import { buyProduct, openPurchaseSheet, reinstallApp, SHEET_TITLE } from './support/purchases.js';
import { closeShareSheet, getShareSheet, readSharedFile } from './support/shareSheet.js';

const NEW_PURCHASE_PATH = /^\/purchases$/;
const ANY_PURCHASE_PATH = /^\/purchases/;

function getBalance(app, credits) {
  return app.getText(new RegExp(`(^|· )${credits} exports? left`));
}

function readInstallId(page) {
  return page.evaluate(() => localStorage.getItem('installId'));
}

async function buyAndExport(app, productName) {
  await openPurchaseSheet(app);
  await buyProduct(app, productName);
  await closeShareSheet(app.page);
}

test('acceptance check 8: without credits, Export opens the purchase sheet and makes no file', async ({
  app,
  page,
  server,
}) => {
  await openBuilder(app);
  await expect(getBalance(app, 0)).toBeVisible();

  await app.press('Export PNG');

  await expect(app.getButton('Buy Single, 1 credit, £1.99')).toBeEnabled();
  await expect(app.getButton('Buy Pack, 5 credits, £6.99')).toBeEnabled();
  const where = { installId: await readInstallId(page) };
  expect(await server.database.models.Export.count({ where })).toBe(0);
});

test('acceptance check 9: after buying the Pack, a PDF takes credits from 5 to 4 and opens the share sheet', async ({
  app,
  page,
}) => {
  await openPurchaseSheet(app, 'PDF');
  const releaseExport = await app.holdRequests(/^\/exports$/);
  await buyProduct(app, 'Pack');
  await expect(getBalance(app, 5)).toBeVisible();

  releaseExport();

  const { content } = await readSharedFile(page);
  expect(content.toString('latin1', 0, 4)).toBe('%PDF');
  await expect(getBalance(app, 4)).toBeVisible();
});

test('acceptance check 10: a failed render shows an error and the balance stays at 1', async ({
  app,
  server,
}) => {
  server.isRenderingFailing = true;
  await openPurchaseSheet(app);

  await buyProduct(app, 'Single');

  await expect(app.getText('Export failed')).toBeVisible();
  await openBuilder(app);
  await expect(getBalance(app, 1)).toBeVisible();
});

test('acceptance check 12: after a reinstall, Restore returns the remaining credits', async ({
  app,
  page,
}) => {
  await buyAndExport(app, 'Pack');
  const oldInstallId = await readInstallId(page);
  await reinstallApp(app, '/about');

  await app.press('Restore purchases');

  await expect(app.getText('Purchases restored. You have 4 credits.')).toBeVisible();
  expect(await readInstallId(page)).not.toBe(oldInstallId);
});

test('Restore on the purchase sheet continues the export', async ({ app, page }) => {
  await buyAndExport(app, 'Pack');
  await reinstallApp(app);
  await openPurchaseSheet(app);

  await app.press('Restore purchases');

  await closeShareSheet(page);
  await expect(getBalance(app, 3)).toBeVisible();
});

for (const [storeChoice, title] of [
  ['Cancel', 'Purchase cancelled'],
  ['Refuse', 'The store refused the payment'],
  ['Time out', 'The store took too long to answer'],
  ['Send invalid receipt', 'We could not verify this purchase'],
]) {
  test(`"${title}" grants nothing and allows another attempt`, async ({ app, page }) => {
    await openPurchaseSheet(app);
    await buyProduct(app, 'Pack', storeChoice);
    await expect(app.getText(title)).toBeVisible();

    await buyProduct(app, 'Single');

    await closeShareSheet(page);
    await expect(getBalance(app, 0)).toBeVisible();
  });
}

test('a transaction that the store repeats is not credited again', async ({ app }) => {
  await buyAndExport(app, 'Single');
  await openPurchaseSheet(app, 'PDF');

  await buyProduct(app, 'Single', 'Repeat last transaction');

  await expect(app.getText('That purchase was already used')).toBeVisible();
});

test('a pending purchase is credited at the next launch', async ({ app }) => {
  await openPurchaseSheet(app);
  await buyProduct(app, 'Pack', 'Leave pending');
  await expect(app.getText('Purchase pending')).toBeVisible();

  await openBuilder(app);

  await expect(getBalance(app, 5)).toBeVisible();
});

test('a payment whose upload failed is recovered instead of being taken again', async ({
  app,
  page,
}) => {
  await openPurchaseSheet(app);
  await app.press(/^Buy Pack/);
  await expect(app.getButton('Approve')).toBeVisible();
  const reconnect = await app.abortRequests(ANY_PURCHASE_PATH);
  const backgroundRetry = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/purchases/restore'),
  );
  await app.press('Approve');
  await expect(app.getText('Your payment is safe')).toBeVisible();
  await backgroundRetry;
  await reconnect();

  await app.press(/^Buy Pack/);

  await closeShareSheet(page);
  await expect(getBalance(app, 4)).toBeVisible();
});

test('a purchase whose response was lost is credited once', async ({ app, page }) => {
  await app.interceptRequests(NEW_PURCHASE_PATH, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openPurchaseSheet(app);

  await buyProduct(app, 'Pack');

  await closeShareSheet(page);
  await expect(getBalance(app, 4)).toBeVisible();
});

test('closing the sheet during a purchase keeps the credits and exports nothing', async ({
  app,
  page,
}) => {
  const releasePurchase = await app.holdRequests(NEW_PURCHASE_PATH);
  await openPurchaseSheet(app);
  await buyProduct(app, 'Pack');
  await app.press('Close');
  await expect(app.getText(SHEET_TITLE)).toBeHidden();

  releasePurchase();

  await expect(getBalance(app, 5)).toBeVisible();
  await expect(getShareSheet(page)).toBeHidden();
});

test('the sheet sells nothing once purchases are switched off', async ({ app, page, server }) => {
  await openPurchaseSheet(app);
  await buyProduct(app, 'Pack', 'Cancel');
  await server.setFlags({ purchasesEnabled: false });

  await app.press(/^Buy Pack/);

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'Exports temporarily unavailable',
  );
  await expect(app.getButton(/^Buy Pack/)).toBeDisabled();
});

test('the sheet needs a connection', async ({ app, page }) => {
  await openPurchaseSheet(app);

  await app.setAirplaneMode(true);

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Needs a connection');
  await expect(app.getButton(/^Buy Pack/)).toBeDisabled();
});
