import { screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { createClaim } from '../../../test/claimFactories';
import { renderScreen } from '../../../test/renderScreen';
import { ClaimScreen } from './ClaimScreen';

const PART_PAID = {
  status: 'Part Paid',
  statusReason: 'Receipt covers part of the amount',
  amountPence: 10_000,
  paidPence: 10_000,
  notPaidPence: 2_500,
};

function renderClaim(overrides, claimId = 'claim-1') {
  return renderScreen(ClaimScreen, {
    params: { claimId },
    routes: { 'GET /claims/claim-1': createClaim(overrides) },
  });
}

test.each([
  'Status: Part paid',
  'Reason: Receipt covers part of the amount',
  'Claimed: £125.00',
  'Paid: £100.00',
  'Not paid: £25.00',
  'Repaid: £0.00',
  'Date: 15 Sep 2025',
  'Category: Office',
  'Cost type: Utilities',
  'Supplier: Not published',
  'Reference: 6001-1',
])('a part-paid claim lists "%s"', async (expectedLabel) => {
  renderClaim(PART_PAID);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('the description keeps its transaction number', async () => {
  renderClaim({ description: 'Quarterly bill [200000000-12]' });

  expect(await screen.findByText(/Quarterly bill \[200000000-12\]/)).toBeOnTheScreen();
});

test('a redaction is explained', async () => {
  renderClaim({ description: 'Lock repair at [***]' });

  expect(await screen.findByText(/words that IPSA has withheld/)).toBeOnTheScreen();
});

test('a date outside the financial year is explained', async () => {
  renderClaim({ date: '2025-02-20' });

  expect(await screen.findByText(/dated outside that year/)).toBeOnTheScreen();
});

test('the member opens in the claim’s year', async () => {
  const { onNavigate } = renderClaim({ yearId: '2024-25' });

  await userEvent.press(await screen.findByRole('button', { name: /^Imogen Tarrant/ }));

  expect(onNavigate).toHaveBeenCalledWith('Member', { memberId: 7, year: '2024-25' });
});

test('the source button opens the member’s IPSA page', async () => {
  renderClaim();

  await userEvent.press(await screen.findByRole('button', { name: 'Official source' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://costs.example/members/7');
});

test('an unknown claim is reported', async () => {
  renderClaim({}, 'unknown');

  expect(await screen.findByText('We couldn’t find that claim')).toBeOnTheScreen();
});
