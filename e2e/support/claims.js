const CLAIM_ROW_LABEL = /, \d{1,2} [A-Z][a-z]{2} \d{4}$/;

/** The rendered claim rows of the frontmost screen. A row's label ends with the claim's date. */
export function getClaimRows(page) {
  return page.getByRole('button', { name: CLAIM_ROW_LABEL });
}

export function getClaimRow(page, text) {
  return getClaimRows(page).filter({ hasText: text });
}

/** Opens the sheet of the filter chip `title` and chooses `optionName`. */
export async function chooseClaimFilter(page, title, optionName) {
  await page.getByRole('button', { name: new RegExp(`^${title}:`) }).click();
  await page.getByRole('radio', { name: new RegExp(`^${optionName}`) }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
