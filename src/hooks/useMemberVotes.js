import { usePagedApiQuery } from './useApiQuery';

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../api/client').Schemas['VotePage']>} */
export function useMemberVotes(memberId) {
  return usePagedApiQuery(`/members/${memberId}/votes`);
}
