import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { createCategoryTotal, createMemberSummary, createProfile } from '../../../test/factories';
import { failWithStatus } from '../../../test/fakeApiClient';
import { renderScreen } from '../../../test/renderScreen';
import { SpendingScreen } from './SpendingScreen';

function renderSpending(profileRoute) {
  renderScreen(SpendingScreen, {
    props: { memberId: 7 },
    routes: { 'GET /members/7': profileRoute, 'GET /members/7/trend': { items: [] } },
  });
}

async function renderProfile(overrides) {
  renderSpending(createProfile(overrides));
  await screen.findByText('Imogen Tarrant');
}

test('the trend is requested without waiting for the profile', async () => {
  const getTrend = jest.fn(() => ({ items: [] }));

  renderScreen(SpendingScreen, {
    props: { memberId: 7 },
    routes: { 'GET /members/7': () => new Promise(() => {}), 'GET /members/7/trend': getTrend },
  });

  await waitFor(() => expect(getTrend).toHaveBeenCalled());
});

test('the total says that it is not a salary', async () => {
  await renderProfile();

  expect(screen.getByText('Includes staff pay. This is not the MP’s salary.')).toBeOnTheScreen();
});

test('a part-year total carries its dates', async () => {
  await renderProfile({
    isPartYear: true,
    periods: [{ fromDate: '2025-05-01', toDate: '2026-03-31' }],
  });

  expect(screen.getByText('Part year: 1 May 2025 to 31 Mar 2026')).toBeOnTheScreen();
});

test('the total of a member who left mentions closing costs', async () => {
  await renderProfile({ isPartYear: true, leftDuringYear: true });

  expect(screen.getByText('Includes costs of closing the office after leaving')).toBeOnTheScreen();
});

test('a zero amount says how many members share it', async () => {
  const categories = [createCategoryTotal('other', { amountPence: 0, tieCount: 548 })];
  await renderProfile({ categories });

  expect(screen.getByText('548 MPs had £0.00')).toBeOnTheScreen();
});

test.each([
  ['none', 'No budget'],
  ['not_published', 'Not published'],
])('a missing amount with budgetState %s reads "%s"', async (budgetState, expectedText) => {
  const categoryTotal = createCategoryTotal('accommodation', { amountPence: null, budgetState });
  await renderProfile({ categories: [categoryTotal] });

  expect(screen.getByRole('button', { name: `Accommodation, ${expectedText}` })).toBeOnTheScreen();
});

test('a negative amount has no share of the total', async () => {
  await renderProfile({ categories: [createCategoryTotal('office', { amountPence: -248881 })] });

  expect(screen.getByRole('button', { name: /^Office, -£2,488.81, budget/ })).toBeOnTheScreen();
});

test('the costs of a non-member are shown without a rank', async () => {
  await renderProfile({ isMember: false, totalRank: null, totalTieCount: null, categories: [] });

  expect(screen.getByText('£100,000.00')).toBeOnTheScreen();
  expect(screen.queryByText(/of 651/)).not.toBeOnTheScreen();
});

test('a year in progress offers no graphic', async () => {
  await renderProfile({
    hasAnnualTotals: false,
    totalPence: null,
    annualTotalsDueDate: '2027-11-01',
    categories: [],
  });

  expect(screen.queryByRole('button', { name: 'Build graphic' })).not.toBeOnTheScreen();
});

test('another holder of the seat is linked as the current MP', async () => {
  await renderProfile({ currentMember: createMemberSummary({ memberId: 8, name: 'Noor Ashby' }) });

  expect(screen.getByText('Current MP')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Noor Ashby/ })).toBeOnTheScreen();
});

test('Official source opens the member’s IPSA page', async () => {
  await renderProfile();

  await userEvent.press(screen.getByRole('button', { name: 'Official source' }));

  expect(openBrowserAsync).toHaveBeenCalledWith('https://costs.example/members/7');
});

test('Retry loads the profile after a server error', async () => {
  renderSpending(jest.fn(() => createProfile()).mockImplementationOnce(failWithStatus(500)));

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('£100,000.00')).toBeOnTheScreen();
});
