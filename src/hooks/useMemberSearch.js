import { keepPreviousData } from '@tanstack/react-query';
import { TRANSIENT_QUERY } from '../api/queryClient';
import { useYearQuery } from './useYears';

/** Members by name or constituency. The previous matches stay visible while the next load. */
export function useMemberSearch(searchText) {
  return useYearQuery(
    '/members/search',
    { q: searchText },
    { ...TRANSIENT_QUERY, placeholderData: keepPreviousData },
  );
}
