import { render, screen } from '@testing-library/react-native';
import { createClaim } from '../../../test/claimFactories';
import { ClaimRow } from './ClaimRow';

function renderRow(overrides, props) {
  render(<ClaimRow claim={createClaim(overrides)} onPress={jest.fn()} {...props} />);
}

test('the label has the cost type, amount, description, category and date', async () => {
  renderRow();

  expect(await screen.findByRole('button')).toHaveAccessibleName(
    'Utilities, £125.00, Electricity · Quarterly bill, Office, 15 Sep 2025',
  );
});

test.each([
  ['Not paid · £125.00 claimed', { status: 'Not Paid', amountPence: 0, notPaidPence: 12_500 }],
  ['Part paid · £125.00 claimed', { status: 'Part Paid', amountPence: 500, notPaidPence: 12_000 }],
  ['Repaid', { status: 'Repaid', amountPence: -12_500 }],
  ['Refund', { status: 'Paid', amountPence: -12_500 }],
])('the row shows the status "%s"', async (expectedText, overrides) => {
  renderRow(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a claim without a description says so', async () => {
  renderRow({ description: null, shortDescription: null });

  expect(await screen.findByText('No description published')).toBeOnTheScreen();
});

test('a short description that the description repeats appears once', async () => {
  renderRow({ description: 'Electricity', shortDescription: 'Electricity' });

  expect(await screen.findByText('Electricity')).toBeOnTheScreen();
});

test('a trailing transaction number is left out', async () => {
  renderRow({ description: 'Quarterly bill [200000000-12]' });

  expect(await screen.findByText('Electricity · Quarterly bill')).toBeOnTheScreen();
});

test('isSelected makes the row a checkbox', async () => {
  renderRow({}, { isSelected: true });

  expect(await screen.findByRole('checkbox')).toBeChecked();
});
