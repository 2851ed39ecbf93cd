import { useYearQuery } from './useYears';

/**
 * One member in the global year, or in `yearId` when given.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<import('../api/client').Schemas['MemberProfile']>}
 */
export function useMemberProfile(memberId, yearId) {
  return useYearQuery(`/members/${memberId}`, yearId && { year: yearId });
}
