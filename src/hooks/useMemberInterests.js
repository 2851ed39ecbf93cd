import { useApiQuery } from './useApiQuery';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../api/client').Schemas['InterestList']>} */
export function useMemberInterests(memberId) {
  return useApiQuery(`/members/${memberId}/interests`);
}
