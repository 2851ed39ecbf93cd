import { MEMBERS, YEARS } from '../server/dev/sample/scenarios.js';
import { expect, test } from './support/fixtures.js';
import { getMemberControl, searchMembers, startComparison } from './support/nationalTable.js';

const { capitalCurrent, heldAcrossElection } = MEMBERS;

function getBar(page, name) {
  return page.getByRole('img', { name });
}

test('members ticked in the table are compared by category', async ({ app, page }) => {
  await startComparison(app, [heldAcrossElection, capitalCurrent]);

  await expect(getBar(page, `Travel: ${heldAcrossElection.name}, £15,342`)).toBeVisible();
  await expect(getBar(page, `Travel: ${capitalCurrent.name}, £964`)).toBeVisible();
});

test('a comparison from a profile takes its second member from the picker', async ({
  app,
  page,
}) => {
  await app.start(`/members/${heldAcrossElection.id}`);
  await app.press('Compare');

  await app.press('Add an MP');
  await searchMembers(page, capitalCurrent.name);
  await getMemberControl(page, capitalCurrent).click();

  await expect(getBar(page, `Total: ${capitalCurrent.name}, £291,468`)).toBeVisible();
});

test('an earlier year names the member who did not sit in it', async ({ app }) => {
  await startComparison(app, [heldAcrossElection, capitalCurrent]);

  await app.selectYear(YEARS.byElection);

  await expect(app.getButton(`${capitalCurrent.name}, Not a member in this year`)).toBeVisible();
});
