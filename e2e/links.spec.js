import { MEMBERS, UNKNOWN_MEMBER_ID, YEARS } from '../server/dev/sample/scenarios.js';
import { expect, test } from './support/fixtures.js';

const memberPath = `/members/${MEMBERS.heldAcrossElection.id}`;

test('a link opens the profile in its year from a cold start', async ({ app }) => {
  await app.start(`${memberPath}?year=${YEARS.election}`);

  await expect(app.getText(`Staffing and business costs, ${YEARS.election}`)).toBeVisible();
});

test('Back from a linked profile leads to Home', async ({ app, page }) => {
  await app.start(memberPath);

  await app.press('Back');

  await expect(page.getByRole('textbox', { name: 'Postcode' })).toBeVisible();
});

test('a link with an unknown year says which year is shown', async ({ app }) => {
  await app.start(`${memberPath}?year=1066-67`);

  await expect(app.getText(`isn’t available. Showing ${YEARS.current}.`)).toBeVisible();
});

for (const link of [
  '/members/abc',
  `/members/${UNKNOWN_MEMBER_ID}`,
  '/nowhere',
  '/members/%E0%A4%A',
]) {
  test(`the bad link ${link} offers a search`, async ({ app, page }) => {
    await app.start(link);

    await app.press('Find an MP');

    await expect(page.getByRole('textbox', { name: 'Postcode' })).toBeVisible();
  });
}
