import { expect } from '@playwright/test';

/** A row is labelled "name, party, constituency, amount", then its rank and notes. */
const ROW_LABEL_PATTERN = /^(?!National overview).+, .+, .+, (-?£|Not published|No budget)/;

/** The labels of the rendered rows from top to bottom. FlashList reorders them in the DOM. */
export function readRowLabels(page) {
  return page.getByRole('button', { name: ROW_LABEL_PATTERN }).evaluateAll((elements) =>
    elements
      .map((element) => ({ label: element.ariaLabel, top: element.getBoundingClientRect().top }))
      .sort((first, second) => first.top - second.top)
      .map(({ label }) => label),
  );
}

export function getMemberControl(page, member, role = 'button') {
  return page.getByRole(role, { name: new RegExp(`^${member.name}, `) });
}

export async function searchMembers(page, text) {
  await page.getByRole('searchbox', { name: 'Name or constituency' }).last().fill(text);
}

/** Starts the app on All MPs and waits for its rows. */
export async function startOnTable(app) {
  await app.start('/members');
  await expect(app.getButton(/^National overview/)).toBeVisible();
}

/** Ticks `members` in the table's selection mode. */
export async function selectMembers(app, members) {
  await app.press('Compare');
  for (const member of members) {
    await searchMembers(app.page, member.name);
    await getMemberControl(app.page, member, 'checkbox').click();
  }
}

/** Starts the app and opens the comparison of `members` from the table. */
export async function startComparison(app, members) {
  await startOnTable(app);
  await selectMembers(app, members);
  await app.press('Compare');
  await expect(app.page.getByRole('heading', { name: 'Staffing' })).toBeVisible();
}
