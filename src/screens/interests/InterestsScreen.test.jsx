import { screen, userEvent } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { createProfile } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import { InterestsScreen } from './InterestsScreen';

const EMPLOYMENT = 'Employment and earnings';

function createInterest(overrides) {
  return {
    id: 1,
    parentId: null,
    category: EMPLOYMENT,
    categoryNumber: '1',
    summary: 'Columnist - The Harbury Post',
    registeredDate: '2026-03-09',
    isPublishedDate: false,
    updatedDate: null,
    payerName: 'The Harbury Post',
    description: null,
    valuePence: null,
    paymentType: null,
    paymentRegularity: null,
    isPaymentDonated: false,
    hoursWorked: null,
    hoursPeriod: null,
    receivedDate: null,
    startDate: null,
    endDate: null,
    ...overrides,
  };
}

function createPayment(id, overrides) {
  return createInterest({
    id,
    parentId: 1,
    category: `${EMPLOYMENT} - Ad hoc payments`,
    summary: `Payment ${id}`,
    payerName: null,
    ...overrides,
  });
}

async function renderInterests(items, overrides) {
  const register = {
    items,
    emptyReason: null,
    registerDate: '2026-12-07',
    loadedCategories: ['1', '1.1', '8'].map((number) => ({ number, name: `Category ${number}` })),
    sourceUrl: 'https://parliament.example/members/7/interests',
    ...overrides,
  };
  renderScreen(InterestsScreen, {
    props: { memberId: 7 },
    routes: { 'GET /members/7': createProfile(), 'GET /members/7/interests': register },
  });
  await screen.findByRole('heading', { name: 'Imogen Tarrant' });
  await screen.findByRole('link', { name: 'Official register' });
}

test('a payment is listed under its parent, not under a category of its own', async () => {
  await renderInterests([createInterest(), createPayment(2)]);

  expect(screen.getByText('Payment 2')).toBeOnTheScreen();
  expect(screen.getAllByRole('heading', { name: /^Employment/ })).toHaveLength(1);
});

test('a payment whose parent is not listed is still shown', async () => {
  await renderInterests([createPayment(2, { parentId: 404 })]);

  expect(screen.getByText('Payment 2')).toBeOnTheScreen();
});

test('a long list of payments expands on request', async () => {
  await renderInterests([createInterest(), ...[2, 3, 4, 5, 6].map((id) => createPayment(id))]);
  expect(screen.getAllByText(/^Payment \d/)).toHaveLength(3);

  await userEvent.press(screen.getByRole('button', { name: 'Show all 5 payments' }));

  expect(screen.getAllByText(/^Payment \d/)).toHaveLength(5);
});

test('a regular payment states its period, which the summary omits', async () => {
  const payment = createPayment(2, {
    summary: 'Agreement - £1,200.00',
    valuePence: 120_000,
    paymentRegularity: 'Monthly',
    hoursWorked: 6,
    hoursPeriod: 'Weekly',
  });
  await renderInterests([createInterest(), payment]);

  expect(screen.getByText('£1,200.00 a month · 6 hours a week')).toBeOnTheScreen();
});

test('the separator before an amount does not look like a minus sign', async () => {
  await renderInterests([createInterest({ summary: 'The Harbury Post - £350.00' })]);

  expect(screen.getByText('The Harbury Post · £350.00')).toBeOnTheScreen();
});

test('a published date is not called a registered date', async () => {
  await renderInterests([createInterest({ isPublishedDate: true })]);

  expect(screen.getByText('Published 9 Mar 2026')).toBeOnTheScreen();
});

test('the list states the register’s date and how many categories are loaded', async () => {
  await renderInterests([createInterest()]);

  expect(screen.getByText(/of 7 Dec 2026\. Covers 2 of its 10 categories\.$/)).toBeOnTheScreen();
});

test('the link opens the member’s official register', async () => {
  await renderInterests([createInterest()]);

  await userEvent.press(screen.getByRole('link', { name: 'Official register' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://parliament.example/members/7/interests');
});

test.each([
  ['former_member', 'Not in the current register'],
  ['not_loaded', 'Register not loaded for this MP'],
  ['none_listed', 'No entries in this edition'],
])('emptyReason %s is explained', async (emptyReason, expectedTitle) => {
  await renderInterests([], { emptyReason });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
