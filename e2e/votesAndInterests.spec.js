import { DIVISIONS, INTERESTS, MEMBERS } from '../server/dev/sample/scenarios.js';
import { expect, test } from './support/fixtures.js';

async function openProfileTab(app, member, tabName) {
  await app.start(`/members/${member.id}`);
  await app.openTab(tabName);
}

test('a teller is labelled and counts for their side', async ({ app, page }) => {
  await openProfileTab(app, MEMBERS.teller, 'Votes');

  const name = `${DIVISIONS.withTeller.title}, voted Aye, Teller for the Ayes, 1 Dec 2026`;
  await expect(page.getByRole('link', { name })).toBeVisible();
});

test('votes are labelled "All dates" and have no year selector', async ({ app }) => {
  await openProfileTab(app, MEMBERS.teller, 'Votes');

  await expect(app.getText('All dates')).toBeVisible();
  await expect(app.getButton(/^Financial year/)).toBeHidden();
});

test('scrolling pages through every vote', async ({ app, page }) => {
  await openProfileTab(app, MEMBERS.heldAcrossElection, 'Votes');
  await page.getByRole('link', { name: DIVISIONS.withTeller.title }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(app.getText(/did not vote are not shown/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the Speaker’s empty vote list explains itself', async ({ app }) => {
  await openProfileTab(app, MEMBERS.speaker, 'Votes');

  await expect(app.getText('The Speaker does not vote')).toBeVisible();
});

test('a payment appears below the interest that names its payer', async ({ app }) => {
  await openProfileTab(app, MEMBERS.heldAcrossElection, 'Interests');

  const parentBox = await app.getText(INTERESTS.parent.summary).boundingBox();
  const paymentBox = await app
    .getText('Payment received on 12 October 2026 · £350.00')
    .boundingBox();

  expect(paymentBox.y).toBeGreaterThan(parentBox.y);
});

test('a former member is not in the current register', async ({ app }) => {
  await openProfileTab(app, MEMBERS.capitalFormer, 'Interests');

  await expect(app.getText('Not in the current register')).toBeVisible();
});
