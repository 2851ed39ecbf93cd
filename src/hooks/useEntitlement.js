import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../services/ServicesContext';

export const ENTITLEMENT_QUERY_KEY = ['/entitlement'];

/**
 * The install's balance, for display only: the server decides what an export costs. Every mount
 * refetches it, because another device can spend the same credits.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<import('../api/client').Schemas['Entitlement']>}
 */
export function useEntitlement() {
  const { apiClient, getInstallId } = useServices();
  return useQuery({
    queryKey: ENTITLEMENT_QUERY_KEY,
    queryFn: async ({ signal }) => {
      const headers = { 'X-Install-Id': await getInstallId() };
      return (await apiClient.get('/entitlement', { headers, signal })).data;
    },
    staleTime: 0,
  });
}

/** Returns a function that stores the balance given in a purchase or export response. */
export function useSetCredits() {
  const queryClient = useQueryClient();
  return useCallback(
    async (credits) => {
      // A request in flight would overwrite the new balance with an older one.
      await queryClient.cancelQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
      queryClient.setQueryData(ENTITLEMENT_QUERY_KEY, { credits });
    },
    [queryClient],
  );
}
