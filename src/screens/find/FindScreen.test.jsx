import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressAndroidBackButtonAfter } from '../../../test/androidBackButton';
import { createMemberSummary } from '../../../test/factories';
import { failWithNetworkError, failWithStatus } from '../../../test/fakeApiClient';
import { renderScreen } from '../../../test/renderScreen';
import { useRecentLookupStore } from '../../stores/recentLookupStore';
import { useYearStore } from '../../stores/yearStore';
import { FindScreen } from './FindScreen';

const membership = { ...createMemberSummary(), fromDate: '2024-07-04', toDate: null };

function createLookup(items, noSeatReason = null) {
  return { postcode: 'SW1A 1AA', yearId: '2025-26', items, noSeatReason, currentMember: null };
}

async function searchWith(lookupRoute) {
  const result = renderScreen(FindScreen, { routes: { 'GET /lookup': lookupRoute } });
  await screen.findByRole('button', { name: 'Financial year 2025-26' });
  await userEvent.paste(screen.getByLabelText('Postcode'), 'sw1a1aa');
  await userEvent.press(screen.getByRole('button', { name: 'Search' }));
  return result;
}

beforeEach(() => useRecentLookupStore.setState({ lookups: [] }));

test('two memberships of one member open the profile directly', async () => {
  const { onNavigate } = await searchWith(createLookup([membership, membership]));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('Member', { memberId: 7, postcode: 'SW1A 1AA' }),
  );
});

test('two members open the list of matches', async () => {
  const { onNavigate } = await searchWith(
    createLookup([membership, { ...membership, memberId: 8 }]),
  );

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Matches', { postcode: 'SW1A 1AA' }));
});

test('a match becomes a recent lookup', async () => {
  await searchWith(createLookup([membership]));

  expect(await screen.findByText('SW1A 1AA · 2025-26')).toBeOnTheScreen();
});

test('a postcode without a seat states the reason', async () => {
  await searchWith(createLookup([], 'postcode_not_listed'));

  expect(await screen.findByText(/missing from our postcode list/)).toBeOnTheScreen();
});

test('a 4xx response shows an inline error without Retry', async () => {
  await searchWith(failWithStatus(400, 'invalid_postcode'));

  expect(await screen.findByText(/isn’t a UK postcode/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});

test('a 5xx response offers Retry', async () => {
  await searchWith(failWithStatus(500));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a request without a response shows "Needs a connection"', async () => {
  await searchWith(failWithNetworkError);

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
});

test('a response that arrives after a year change opens nothing', async () => {
  let respond;
  const { onNavigate } = await searchWith(() => new Promise((resolve) => (respond = resolve)));

  await act(async () => useYearStore.getState().selectYear('2024-25'));
  await act(async () => respond(createLookup([membership])));

  expect(onNavigate).not.toHaveBeenCalled();
});

test('Search is disabled offline', async () => {
  onlineManager.setOnline(false);
  renderScreen(FindScreen);

  await userEvent.paste(screen.getByLabelText('Postcode'), 'SW1A 1AA');

  expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
});

test('Android’s back button cancels a name search', async () => {
  renderScreen(FindScreen);
  const nameField = await screen.findByLabelText('Search by name or constituency');

  await pressAndroidBackButtonAfter(() => fireEvent(nameField, 'focus'));

  expect(screen.getByLabelText('Postcode')).toBeVisible();
});
