import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createProfile } from '../../../test/factories';
import { failWithNetworkError, failWithStatus } from '../../../test/fakeApiClient';
import { renderScreen } from '../../../test/renderScreen';
import { useYearStore } from '../../stores/yearStore';
import { TrendSection } from './TrendSection';

function createTrendItem(yearId, total, overrides) {
  return {
    yearId,
    isMember: true,
    isPartYear: false,
    leftDuringYear: false,
    periods: [],
    amountsPence: { total, office: -248_881 },
    typicalPence: { total: 9_000_000, office: 3_000_000 },
    ...overrides,
  };
}

const TWO_YEARS = {
  items: [createTrendItem('2024-25', 8_000_000), createTrendItem('2025-26', 10_000_000)],
};

function renderTrend(trendRoute, { measure = 'total', profileRoute = createProfile() } = {}) {
  return renderScreen(TrendSection, {
    props: { memberId: 7, measure },
    routes: { 'GET /members/7/trend': trendRoute, 'GET /members/7': profileRoute },
  });
}

const findYear = (yearId) => screen.findByRole('radio', { name: new RegExp(`^${yearId}`) });
const getSelectedYearId = () => useYearStore.getState().selectedYearId;

test('a year is read out with its amount and the typical full year', async () => {
  renderTrend(TWO_YEARS);

  expect(await findYear('2025-26')).toHaveAccessibleName(
    '2025-26, £100,000.00, typical full year £90,000',
  );
});

test('a negative amount keeps its sign', async () => {
  renderTrend({ items: [createTrendItem('2025-26', 0)] }, { measure: 'office' });

  expect(await screen.findByText('-£2.5k')).toBeOnTheScreen();
});

test.each([
  [false, 'not an MP that year'],
  [true, 'not published'],
])('a gap with isMember=%s reads "%s"', async (isMember, expectedReason) => {
  renderTrend({ items: [createTrendItem('2024-25', null, { isMember }), TWO_YEARS.items[1]] });

  expect(await findYear('2024-25')).toHaveAccessibleName(`2024-25, ${expectedReason}`);
});

test('a part year is listed with its dates', async () => {
  const periods = [{ fromDate: '2025-12-04', toDate: '2026-03-31' }];
  renderTrend({ items: [createTrendItem('2025-26', 100, { isPartYear: true, periods })] });

  expect(await screen.findByText(/Part year: 4 Dec 2025 to 31 Mar 2026/)).toBeOnTheScreen();
});

test('the chart says that amounts are not adjusted for inflation', async () => {
  renderTrend(TWO_YEARS);

  expect(await screen.findByText(/not adjusted for inflation/)).toBeOnTheScreen();
});

test('the global year changes only once the tapped year’s profile has loaded', async () => {
  let resolveProfile;
  renderTrend(TWO_YEARS, {
    profileRoute: () => new Promise((resolve) => (resolveProfile = resolve)),
  });

  await userEvent.press(await findYear('2024-25'));
  expect(getSelectedYearId()).toBeNull();
  await act(() => resolveProfile(createProfile()));

  await waitFor(() => expect(getSelectedYearId()).toBe('2024-25'));
});

test('a tapped year is selected when its profile fails to load', async () => {
  renderTrend(TWO_YEARS, { profileRoute: failWithStatus(500) });

  await userEvent.press(await findYear('2024-25'));

  await waitFor(() => expect(getSelectedYearId()).toBe('2024-25'));
});

test('a tapped year is selected offline', async () => {
  renderTrend(TWO_YEARS);
  const column = await findYear('2024-25');
  act(() => onlineManager.setOnline(false));

  await userEvent.press(column);

  await waitFor(() => expect(getSelectedYearId()).toBe('2024-25'));
});

test('a trend without amounts renders nothing', async () => {
  renderTrend({ items: [createTrendItem('2025-26', null)] });

  await waitFor(() => expect(screen.queryByText('Year by year')).not.toBeOnTheScreen());
});

test('a server error offers Retry', async () => {
  renderTrend(failWithStatus(500));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('an unreachable server needs a connection', async () => {
  renderTrend(failWithNetworkError);

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});
