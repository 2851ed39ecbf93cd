import { MEMBERS } from '../server/dev/sample/scenarios.js';
import { expect, test } from './support/fixtures.js';

const memberPath = `/members/${MEMBERS.capitalCurrent.id}`;

test.beforeEach(({ app }) =>
  // A profile without fields makes the screen throw while rendering.
  app.interceptRequests(/^\/members\/\d+$/, (route) => route.fulfill({ json: {} })),
);

test('a crashed screen leads back to Home', async ({ app, page }) => {
  await app.start(memberPath);

  await app.press('Back to the start');

  await expect(page.getByRole('textbox', { name: 'Postcode' })).toBeVisible();
});

test('the server accepts the crash report', async ({ app, page }) => {
  const reportResponse = page.waitForResponse(/\/crash-reports$/);

  await app.start(memberPath);

  expect((await reportResponse).status()).toBe(204);
});
