import { useMutation, usePrefetchQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';
import { createRequestOptions, useApiQuery } from './useApiQuery';
import { useIsOnline } from './useIsOnline';
import { useYear } from './useYears';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../api/client').Schemas['Trend']>} */
export function useMemberTrend(memberId) {
  return useApiQuery(`/members/${memberId}/trend`);
}

/** Starts loading the trend for a chart that mounts later, which saves a round trip. */
export function usePrefetchMemberTrend(memberId) {
  const { apiClient } = useServices();
  usePrefetchQuery(createRequestOptions(apiClient, `/members/${memberId}/trend`));
}

/**
 * Selects the global year from a member's chart. That year's profile is loaded first, because the
 * screen would otherwise collapse to its skeleton and lose the scroll position.
 */
export function useTrendYearSelection(memberId) {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { yearId, selectYear } = useYear();
  const profileLoad = useMutation({
    mutationFn: async (year) =>
      isOnline &&
      queryClient.ensureQueryData(
        createRequestOptions(apiClient, `/members/${memberId}`, { year }),
      ),
  });

  return {
    selectedYearId: profileLoad.isPending ? profileLoad.variables : yearId,
    // A callback passed to `mutate` runs only for the latest call, so the last tap wins.
    selectYear: (year) => profileLoad.mutate(year, { onSettled: () => selectYear(year) }),
  };
}
