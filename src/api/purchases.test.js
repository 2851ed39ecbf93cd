import {
  createFakeApiClient,
  failWithNetworkError,
  failWithStatus,
} from '../../test/fakeApiClient';
import { createPurchaseRoutes, createTestBilling } from '../../test/fakeBilling';
import { buyProduct, restorePurchases } from './purchases';

function createServices(routes, billing = createTestBilling()) {
  const { apiClient, requests } = createFakeApiClient({ ...createPurchaseRoutes(), ...routes });
  return { apiClient, requests, billing, getInstallId: async () => 'install-id' };
}

/** The store has taken one payment that the server reports as `status`. */
async function createServicesWithUnfinishedPack(status) {
  const billing = createTestBilling();
  await billing.requestPurchase('pack5');
  billing.chooseOutcome.mockClear();
  const routes = status && { 'POST /purchases/restore': { credits: 0, statuses: [status] } };
  return createServices(routes, billing);
}

describe('buyProduct', () => {
  test('finishes the transaction once the server has recorded it', async () => {
    const services = createServices();

    expect(await buyProduct(services, 'pack5')).toEqual({ credits: 5, outcome: 'credited' });
    expect(await services.billing.listUnfinishedTransactions()).toEqual([]);
  });

  test.each([
    ['is unreachable', failWithNetworkError, 'unconfirmed'],
    ['cannot reach the store', failWithStatus(503, 'store_unavailable'), 'unconfirmed'],
    ['refuses the receipt', failWithStatus(422, 'receipt_refused'), 'refused'],
  ])('keeps the transaction unfinished when the server %s', async (_, route, outcome) => {
    const services = createServices({ 'POST /purchases': route });

    expect(await buyProduct(services, 'pack5')).toEqual({ outcome });
    expect(await services.billing.listUnfinishedTransactions()).toHaveLength(1);
  });

  test('is credited although the store fails to finish the transaction', async () => {
    const services = createServices();
    services.billing.finishTransaction = () => Promise.reject(new Error('Store disconnected'));

    expect(await buyProduct(services, 'single')).toEqual({ credits: 1, outcome: 'credited' });
  });

  test('takes no payment when the server cannot accept receipts', async () => {
    const services = createServices({
      'POST /purchases/restore': failWithStatus(503, 'store_unavailable'),
    });

    await expect(buyProduct(services, 'pack5')).rejects.toMatchObject({ status: 503 });
    expect(services.billing.chooseOutcome).not.toHaveBeenCalled();
  });

  test.each([
    ['is credited now', undefined, 'credited'],
    ['cannot be verified yet', 'store_unavailable', 'unconfirmed'],
    ['is pending', 'pending', 'pending'],
    ['is spent but still owned', 'awaiting_consumption', 'pending'],
  ])('takes no second payment when an earlier one %s', async (_, status, outcome) => {
    const services = await createServicesWithUnfinishedPack(status);

    expect(await buyProduct(services, 'pack5')).toMatchObject({ outcome });
    expect(services.billing.chooseOutcome).not.toHaveBeenCalled();
  });

  test('sells one product while the other is pending', async () => {
    const services = await createServicesWithUnfinishedPack('pending');

    expect(await buyProduct(services, 'single')).toEqual({ credits: 1, outcome: 'credited' });
  });

  test('reports a spent purchase that the store returned again', async () => {
    const services = createServices({ 'POST /purchases': { credits: 0, status: 'recorded' } });

    expect(await buyProduct(services, 'single')).toEqual({ credits: 0, outcome: 'repeated' });
  });
});

describe('restorePurchases', () => {
  test('uploads a long history in batches', async () => {
    const services = createServices();
    services.billing.listAllTransactions = async () =>
      Array.from({ length: 45 }, (_, index) => ({ receipt: `fake:single:${index}` }));

    expect(await restorePurchases(services)).toEqual({ credits: 45, outcome: 'complete' });
    expect(services.requests).toHaveLength(3);
  });

  test('reports a receipt that could not be checked', async () => {
    const services = await createServicesWithUnfinishedPack('store_unavailable');

    expect(await restorePurchases(services)).toEqual({ credits: 0, outcome: 'unconfirmed' });
  });

  test('finishes a refunded transaction', async () => {
    const services = await createServicesWithUnfinishedPack('refunded');

    await restorePurchases(services);

    expect(await services.billing.listUnfinishedTransactions()).toEqual([]);
  });
});
