import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { failWithNetworkError } from '../../../test/fakeApiClient';
import { createPurchaseRoutes, createTestBilling } from '../../../test/fakeBilling';
import { renderScreen } from '../../../test/renderScreen';
import { ENTITLEMENT_QUERY_KEY } from '../../hooks/useEntitlement';
import { Button } from '../Button';
import { PurchaseSheet } from './PurchaseSheet';

const BUY_PACK = 'Buy Pack, 5 credits, £6.99';

function SheetOpener({ onCredited }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsVisible(true)} />
      <PurchaseSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        onCredited={onCredited}
      />
    </>
  );
}

function renderSheet({ billing = createTestBilling(), routes, cachedCredits } = {}) {
  const onCredited = jest.fn();
  const { queryClient } = renderScreen(SheetOpener, {
    props: { onCredited },
    routes: { ...createPurchaseRoutes(), ...routes },
    services: { billing },
  });
  if (cachedCredits) queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, { credits: cachedCredits });
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  return { billing, onCredited, queryClient };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

test('shows the store’s price for each product', async () => {
  renderSheet();

  expect(await screen.findByRole('button', { name: BUY_PACK })).toHaveTextContent('£6.99');
  expect(screen.getByRole('button', { name: /^Buy Single/ })).toHaveTextContent('£1.99');
});

test('reports credits after a purchase', async () => {
  const { onCredited } = renderSheet();

  await pressButton(BUY_PACK);

  await waitFor(() => expect(onCredited).toHaveBeenCalledTimes(1));
});

test('reports credits after Restore', async () => {
  const billing = createTestBilling();
  await billing.requestPurchase('single');
  const { onCredited } = renderSheet({ billing });

  await pressButton('Restore purchases');

  expect(await screen.findByText('Purchases restored. You have 1 credit.')).toBeOnTheScreen();
  await waitFor(() => expect(onCredited).toHaveBeenCalledTimes(1));
});

test('says when Restore finds nothing', async () => {
  renderSheet();

  await pressButton('Restore purchases');

  expect(await screen.findByText(/^No unused credits found/)).toBeOnTheScreen();
});

test('does not report a cached balance that the server has not confirmed', async () => {
  const { onCredited, queryClient } = renderSheet({
    cachedCredits: 3,
    routes: { 'GET /entitlement': failWithNetworkError },
  });

  await screen.findByRole('button', { name: BUY_PACK });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(onCredited).not.toHaveBeenCalled();
});

test('a double tap asks the store once', async () => {
  const { billing, queryClient } = renderSheet({ billing: createTestBilling('cancel') });
  const button = await screen.findByRole('button', { name: BUY_PACK });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Purchase cancelled');
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  expect(billing.chooseOutcome).toHaveBeenCalledTimes(1);
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['refuse', 'The store refused the payment'],
  ['timeOut', 'The store took too long to answer'],
  ['defer', 'Purchase pending'],
])('the store outcome %s shows "%s"', async (outcomeId, title) => {
  const { onCredited } = renderSheet({ billing: createTestBilling(outcomeId) });

  await pressButton(BUY_PACK);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(onCredited).not.toHaveBeenCalled();
});

test('offers Retry when the store gives no prices', async () => {
  const billing = createTestBilling();
  billing.getPrices = jest.fn(billing.getPrices).mockRejectedValueOnce(new Error('Signed out'));
  renderSheet({ billing });

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: BUY_PACK })).toBeEnabled();
});

test('sells nothing while offline', async () => {
  renderSheet();
  await screen.findByRole('button', { name: BUY_PACK });

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: BUY_PACK })).toBeDisabled();
});

test('sells nothing if purchases were switched off after the sheet opened', async () => {
  const flags = { purchasesEnabled: true };
  const { billing } = renderSheet({ routes: { 'GET /config': () => ({ ...flags }) } });
  await screen.findByRole('button', { name: BUY_PACK });
  flags.purchasesEnabled = false;

  await pressButton(BUY_PACK);

  expect(await screen.findByText('Exports temporarily unavailable')).toBeOnTheScreen();
  expect(billing.chooseOutcome).not.toHaveBeenCalled();
});
