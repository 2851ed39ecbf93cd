import { captureState } from '../support/captureState.js';
import { expect } from '../support/fixtures.js';
import { buyProduct, openPurchaseSheet } from '../support/purchases.js';

captureState('purchase-sheet', async ({ app }) => {
  await openPurchaseSheet(app);
  await expect(app.getButton(/^Buy Pack/)).toBeEnabled();
});

captureState('purchase-in-progress', async ({ app }) => {
  await app.holdRequests(/^\/purchases$/);
  await openPurchaseSheet(app);
  await buyProduct(app, 'Pack');
});

for (const [stateName, storeChoice, title] of [
  ['purchase-cancelled', 'Cancel', 'Purchase cancelled'],
  ['purchase-pending', 'Leave pending', 'Purchase pending'],
  ['purchase-refused', 'Refuse', 'The store refused the payment'],
  ['purchase-timed-out', 'Time out', 'The store took too long to answer'],
  ['purchase-not-verified', 'Send invalid receipt', 'We could not verify this purchase'],
]) {
  captureState(stateName, async ({ app }) => {
    await openPurchaseSheet(app);
    await buyProduct(app, 'Pack', storeChoice);
    await expect(app.getText(title)).toBeVisible();
  });
}

captureState('purchase-unconfirmed', async ({ app }) => {
  await openPurchaseSheet(app);
  await app.press(/^Buy Pack/);
  await expect(app.getButton('Approve')).toBeVisible();
  await app.abortRequests(/^\/purchases/);
  await app.press('Approve');
  await expect(app.getText('Your payment is safe')).toBeVisible();
});

captureState('purchase-offline', async ({ app }) => {
  await openPurchaseSheet(app);
  await app.setAirplaneMode(true);
  await expect(app.getText(/^Reconnect to buy/)).toBeVisible();
});

captureState('purchase-switched-off', async ({ app, server }) => {
  await openPurchaseSheet(app);
  await buyProduct(app, 'Pack', 'Cancel');
  await server.setFlags({ purchasesEnabled: false });
  await app.press(/^Buy Pack/);
  await expect(app.getText(/^Credits are not on sale/)).toBeVisible();
});

captureState('purchase-test-store', async ({ app }) => {
  await openPurchaseSheet(app);
  await app.press(/^Buy Pack/);
  await expect(app.getButton('Approve')).toBeVisible();
});
