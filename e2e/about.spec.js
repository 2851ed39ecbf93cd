import { expect, test } from './support/fixtures.js';

test('About lists the sources and their licence statements', async ({ app, page }) => {
  await app.start();

  await app.openTab('About');

  await expect(page.getByRole('link')).toHaveCount(5);
  await expect(app.getText(/licensed under the Open Parliament Licence v3\.0/)).toBeVisible();
});

test('the disclaimer and privacy policy show on a first start in airplane mode', async ({
  app,
}) => {
  await app.setAirplaneMode(true);
  await app.start('/about');
  await expect(app.getText(/makes no judgement of wrongdoing/)).toBeVisible();

  await app.press('Privacy policy');

  await expect(app.getText('No account, no tracking')).toBeVisible();
});
