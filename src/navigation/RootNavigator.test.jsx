import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createProfile } from '../../test/factories';
import { createFakeApiClient } from '../../test/fakeApiClient';
import { createTable, TABLE_ROWS } from '../../test/tableFactories';
import { ServicesContext } from '../services/ServicesContext';
import { useYearStore } from '../stores/yearStore';
import { RootNavigator } from './RootNavigator';

// The tab bars and the query cache start timers that would outlive a test.
jest.useFakeTimers();

const ROUTES = {
  'GET /members': createTable(TABLE_ROWS),
  'GET /members/7': ({ params }) => createProfile({ yearId: params.year }),
  'GET /members/7/trend': { items: [] },
  'GET /members/8': ({ params }) =>
    createProfile({ id: 8, name: 'Noor Ashby', yearId: params.year }),
  'GET /members/8/trend': { items: [] },
};

/** Starts the app. `initialUrl` is the link that opened it, or a promise of that link. */
function launchApp(initialUrl) {
  const { apiClient } = createFakeApiClient(ROUTES);
  const queryClient = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  useYearStore.setState(useYearStore.getInitialState());
  Linking.getInitialURL.mockResolvedValue(initialUrl);

  render(
    <ServicesContext value={{ apiClient }}>
      <QueryClientProvider client={queryClient}>
        <RootNavigator />
      </QueryClientProvider>
    </ServicesContext>,
  );
}

function openLinkWhileRunning(url) {
  const [, handleLink] = Linking.addEventListener.mock.lastCall;
  return act(async () => handleLink({ url }));
}

test('a link opens the profile in its year from a cold start', async () => {
  launchApp('seatledger://members/7?year=2024-25');

  expect(await screen.findByText('Staffing and business costs, 2024-25')).toBeOnTheScreen();
});

test('a link that is slow to arrive still opens', async () => {
  launchApp(new Promise((resolve) => setTimeout(resolve, 400, 'seatledger://members/7')));

  expect(await screen.findByText('Imogen Tarrant')).toBeOnTheScreen();
});

test('a link replaces the member and year of an open profile', async () => {
  launchApp('seatledger://members/7');
  await screen.findByText('Imogen Tarrant');

  await openLinkWhileRunning('seatledger://members/8?year=2024-25');

  expect(await screen.findByText('Staffing and business costs, 2024-25')).toBeOnTheScreen();
  expect(screen.getByText('Noor Ashby')).toBeOnTheScreen();
});

test.each(['members', 'members/7/travel', 'members/7/claims'])(
  'the link %s selects its year',
  async (path) => {
    launchApp(`seatledger://${path}?year=2024-25`);

    expect(await screen.findByRole('button', { name: 'Financial year 2024-25' })).toBeOnTheScreen();
  },
);

test('a screen reader is told that the selected tab is a control', async () => {
  launchApp('seatledger://members/7');
  await screen.findByText('Imogen Tarrant');

  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  expect(screen.getByRole(role, { name: 'Spending' })).toBeSelected();
});
