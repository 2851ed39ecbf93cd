import { useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from './useApiQuery';

/** Returns the query options that seed `claimId` from the newest cached list that contains it. */
function findInitialData(queryClient, claimId) {
  const [newestCopy] = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ queryKey: [path] }) => String(path).endsWith('/claims') })
    .map(({ state }) => ({
      initialData: state.data?.pages.flatMap(({ items }) => items).find(({ id }) => id === claimId),
      initialDataUpdatedAt: state.dataUpdatedAt,
    }))
    .filter(({ initialData }) => initialData)
    .sort((first, second) => second.initialDataUpdatedAt - first.initialDataUpdatedAt);
  return newestCopy;
}

/**
 * One claim. Lists hold whole claims, so a row of a saved list opens at once, also offline.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<import('../api/client').Schemas['Claim']>}
 */
export function useClaim(claimId) {
  const queryClient = useQueryClient();
  return useApiQuery(
    `/claims/${encodeURIComponent(claimId)}`,
    {},
    findInitialData(queryClient, claimId),
  );
}
