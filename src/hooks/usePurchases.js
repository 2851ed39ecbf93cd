import {
  focusManager,
  onlineManager,
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { buyProduct, restorePurchases, uploadUnfinishedTransactions } from '../api/purchases';
import { TRANSIENT_QUERY } from '../api/queryClient';
import { useServices } from '../services/ServicesContext';
import { createRequestOptions } from './useApiQuery';
import { ENTITLEMENT_QUERY_KEY, useSetCredits } from './useEntitlement';

/** Mutations that share a scope run one at a time, so a background upload never races a sale. */
const STORE_SCOPE = { id: 'store' };
const USER_ACTION = { mutationKey: ['storeAction'] };

/** The store's localised prices by product id. */
export function useStorePrices() {
  const { billing } = useServices();
  return useQuery({ queryKey: ['storePrices'], queryFn: billing.getPrices, ...TRANSIENT_QUERY });
}

/** Adds `start`, which ignores a second tap, and `isAnyPending`, which outlives the component. */
function useStoreAction(mutationFn) {
  const queryClient = useQueryClient();
  const setCredits = useSetCredits();
  const mutation = useMutation({
    ...USER_ACTION,
    scope: STORE_SCOPE,
    mutationFn,
    onSuccess: ({ credits }) => credits !== undefined && setCredits(credits),
  });

  function start(variables, callbacks) {
    if (queryClient.isMutating(USER_ACTION) === 0) mutation.mutate(variables, callbacks);
  }

  return { ...mutation, start, isAnyPending: useIsMutating(USER_ACTION) > 0 };
}

/** `start(productId)` buys a product. `data` is the result of `buyProduct`. */
export function useBuyProduct() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useStoreAction(async (productId) => {
    const { purchasesEnabled } = await queryClient.fetchQuery({
      ...createRequestOptions(services.apiClient, '/config'),
      staleTime: 0,
      networkMode: 'always',
    });
    return purchasesEnabled ? buyProduct(services, productId) : { outcome: 'disabled' };
  });
}

export function useRestorePurchases() {
  const services = useServices();
  return useStoreAction(() => restorePurchases(services));
}

/**
 * Uploads unfinished transactions at launch, on foreground, on reconnecting and when the store
 * reports one, so a payment survives a crash or a lost connection. A failure waits for the next
 * of these events.
 */
export function usePurchaseSync() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { mutate: upload } = useMutation({
    scope: STORE_SCOPE,
    mutationFn: () => uploadUnfinishedTransactions(services),
    onSuccess: (hasUploaded) => {
      // Refetched, not set: an export may have changed the balance since the response.
      if (hasUploaded) queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    },
  });

  useEffect(() => {
    const unsubscribers = [
      services.billing.subscribeToTransactions(() => upload()),
      focusManager.subscribe((isFocused) => isFocused && upload()),
      onlineManager.subscribe((isOnline) => isOnline && upload()),
    ];
    upload();
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [services, upload]);
}
