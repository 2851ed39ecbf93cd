import { MEMBERS, YEARS } from '../server/dev/sample/scenarios.js';
import { expect, test } from './support/fixtures.js';

const member = MEMBERS.heldAcrossElection;

function getYearColumn(page, yearId) {
  return page
    .getByRole('radiogroup', { name: 'Year by year' })
    .getByRole('radio', { name: new RegExp(`^${yearId}`) });
}

test('tapping a year selects it and keeps the chart on screen', async ({ app, page }) => {
  await app.start(`/members/${member.id}`);

  await getYearColumn(page, YEARS.election).click();

  await expect(app.getButton(`Financial year ${YEARS.election}`)).toBeVisible();
  await expect(getYearColumn(page, YEARS.election)).toBeChecked();
  await expect(getYearColumn(page, YEARS.election)).toBeInViewport();
});

test('a category has its own amounts', async ({ app, page }) => {
  await app.start(`/members/${MEMBERS.negativeAmount.id}/office`);

  await app.openTab('Year by year');

  await expect(getYearColumn(page, YEARS.current)).toHaveAccessibleName(/, -£1,204\.50, typical/);
});

test('a year before the member’s election is a gap', async ({ app, page }) => {
  await app.start(`/members/${MEMBERS.byElectionWinner.id}`);

  await expect(getYearColumn(page, YEARS.withoutClaims)).toHaveAccessibleName(/not an MP/);
});

test('fifteen years scroll to the selected one on a small phone', async ({ app, page }) => {
  await app.interceptRequests(/\/trend$/, async (route) => {
    const { items } = await (await route.fetch()).json();
    const fifteenYears = Array.from({ length: 15 }, (_, index) => ({
      ...items.at(-1),
      yearId: `${2011 + index}-${12 + index}`,
    }));
    await route.fulfill({ json: { items: fifteenYears } });
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await app.start(`/members/${member.id}/office`);

  await app.openTab('Year by year');

  await expect(getYearColumn(page, YEARS.current)).toBeInViewport({ ratio: 0.9 });
  expect((await getYearColumn(page, '2011-12').boundingBox()).width).toBeGreaterThanOrEqual(44);
});

test('a failed chart recovers with Retry', async ({ app, page }) => {
  const stopFailing = await app.failRequests(/\/trend$/);
  await app.start(`/members/${member.id}`);
  await expect(app.getButton('Retry')).toBeVisible();
  await stopFailing();

  await app.press('Retry');

  await expect(getYearColumn(page, YEARS.current)).toBeChecked();
});
