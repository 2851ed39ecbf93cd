import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { createPurchaseRoutes, createTestBilling } from '../../test/fakeBilling';
import { renderScreen } from '../../test/renderScreen';
import { Text } from '../components/Text';
import { useEntitlement } from './useEntitlement';
import { usePurchaseSync } from './usePurchases';

function Balance() {
  usePurchaseSync();
  return <Text>{`${useEntitlement().data?.credits} credits`}</Text>;
}

function renderBalance(billing) {
  return renderScreen(Balance, { routes: createPurchaseRoutes(), services: { billing } });
}

async function renderEmptyBalance(billing) {
  const { queryClient, requests } = renderBalance(billing);
  await screen.findByText('0 credits');
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  return requests;
}

/** The store takes a payment without telling the app. */
function payUnannounced(billing) {
  billing.chooseOutcome.mockResolvedValueOnce('defer');
  return billing.requestPurchase('pack5').catch(() => {});
}

test('uploads an unfinished purchase at launch', async () => {
  const billing = createTestBilling();
  await payUnannounced(billing);

  renderBalance(billing);

  expect(await screen.findByText('5 credits')).toBeOnTheScreen();
});

test.each([
  ['returning to the foreground', (isActive) => focusManager.setFocused(isActive)],
  ['reconnecting', (isActive) => onlineManager.setOnline(isActive)],
])('uploads an unfinished purchase on %s', async (_, setIsActive) => {
  const billing = createTestBilling();
  await renderEmptyBalance(billing);
  act(() => setIsActive(false));
  await payUnannounced(billing);

  act(() => setIsActive(true));

  expect(await screen.findByText('5 credits')).toBeOnTheScreen();
});

test('uploads a purchase that the store reports', async () => {
  const billing = createTestBilling();
  await renderEmptyBalance(billing);

  await act(() => billing.requestPurchase('pack5'));

  expect(await screen.findByText('5 credits')).toBeOnTheScreen();
});

test('uploads nothing when no purchase is unfinished', async () => {
  const requests = await renderEmptyBalance(createTestBilling());

  expect(requests.filter(({ method }) => method === 'post')).toEqual([]);
});
