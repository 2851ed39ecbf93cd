import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createClaim, createClaimPage } from '../../../test/claimFactories';
import { renderScreen } from '../../../test/renderScreen';
import { ClaimSearchScreen } from './ClaimSearchScreen';

const MATCHES = { claimCount: 1204, amountPence: 5_000_000, searchedMemberCount: 57 };
const CLAIM_PAGE = createClaimPage([createClaim()], { matches: MATCHES });

function createEmptyPage(searchedMemberCount) {
  return createClaimPage([], { matches: { claimCount: 0, amountPence: 0, searchedMemberCount } });
}

async function renderSearch(claimsRoute = CLAIM_PAGE) {
  const shareText = jest.fn();
  const { requests, queryClient } = renderScreen(ClaimSearchScreen, {
    services: { sharing: { shareText } },
    routes: {
      'GET /claims': claimsRoute,
      'GET /claims/csv': 'Date,Amount\r\n',
      'GET /claims/cost-types': { items: [{ costType: 'Rent', claimCount: 2, amountPence: 100 }] },
    },
  });
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  const getLastParams = (path = '/claims') => requests.findLast(({ url }) => url === path).params;
  return { getLastParams, shareText, queryClient };
}

async function chooseOption(chipTitle, optionName) {
  await userEvent.press(screen.getByRole('button', { name: new RegExp(`^${chipTitle}:`) }));
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

const searchFor = (text) => userEvent.paste(screen.getByRole('searchbox'), text);

test('the summary has the count, the sum and the number of members searched', async () => {
  await renderSearch();

  expect(screen.getByText('1,204 itemised claims add up to £50,000.00')).toBeOnTheScreen();
  expect(screen.getByText(/Searched the claims of 57 MPs/)).toBeOnTheScreen();
});

test('a row names its member', async () => {
  await renderSearch();

  expect(await screen.findByRole('button', { name: /Imogen Tarrant/ })).toBeOnTheScreen();
});

test('typed words are searched without surrounding spaces', async () => {
  const { getLastParams } = await renderSearch();

  await searchFor('  toner ');

  await waitFor(() => expect(getLastParams().q).toBe('toner'));
});

test.each([
  ['Sort', 'Smallest first', { sort: 'smallest' }],
  ['Category', 'Travel', { category: 'travel' }],
  ['Cost type', /^Rent/, { costType: 'Rent' }],
  ['Status', 'Not paid', { status: 'Not Paid' }],
])('the %s chip changes the request', async (chipTitle, optionName, expectedParams) => {
  const { getLastParams } = await renderSearch();

  await chooseOption(chipTitle, optionName);

  await waitFor(() => expect(getLastParams()).toMatchObject(expectedParams));
});

test('a new category removes the cost type filter', async () => {
  await renderSearch();
  await chooseOption('Cost type', /^Rent/);

  await chooseOption('Category', 'Travel');

  expect(screen.getByRole('button', { name: 'Cost type: all' })).toBeOnTheScreen();
});

test('a search without matches can be cleared', async () => {
  await renderSearch(({ params }) => (params.q ? createEmptyPage(57) : CLAIM_PAGE));
  await searchFor('yacht');

  await userEvent.press(await screen.findByRole('button', { name: 'Clear search and filters' }));

  expect(await screen.findByRole('button', { name: /^Utilities/ })).toBeOnTheScreen();
});

test('a year without claims says that none are loaded', async () => {
  await renderSearch(createEmptyPage(0));

  expect(screen.getByText('No itemised claims loaded')).toBeOnTheScreen();
});

test('a word search needs a connection', async () => {
  await renderSearch();
  act(() => onlineManager.setOnline(false));

  await searchFor('toner');

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('only the word search is excluded from saved data', async () => {
  const { queryClient, getLastParams } = await renderSearch();
  await searchFor('toner');
  await waitFor(() => expect(getLastParams().q).toBe('toner'));

  const transientQueries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta }) => meta?.isTransient });

  expect(transientQueries.map(({ queryKey: [, params] }) => params.q)).toEqual(['toner']);
});

test('the CSV file is requested with the filters of the list', async () => {
  const { getLastParams, shareText } = await renderSearch();
  await chooseOption('Status', 'Repaid');

  await userEvent.press(await screen.findByRole('button', { name: 'Share as CSV' }));

  await waitFor(() => expect(shareText).toHaveBeenCalled());
  expect(getLastParams('/claims/csv')).toEqual({
    year: '2025-26',
    status: 'Repaid',
    sort: 'newest',
  });
});
