import { TRANSIENT_QUERY } from '../api/queryClient';
import { usePagedApiQuery } from './useApiQuery';
import { useYear, useYearQuery } from './useYears';

/** @typedef {import('../api/client').Schemas} Schemas */

/**
 * @typedef {object} ClaimFilters
 * @property {number} [memberId] Omit for the claims of all members.
 * @property {string} [yearId] Defaults to the global year.
 * @property {string} [searchText] Already debounced.
 * @property {Schemas['Category']} [category]
 * @property {string} [costType]
 * @property {Schemas['ClaimStatus']} [status]
 * @property {Schemas['ClaimSort']} [sort]
 */

/** Converts `ClaimFilters` to the query parameters that the list and CSV routes share. */
export function toClaimParams({ yearId, searchText = '', category, costType, status, sort }) {
  return { year: yearId, q: searchText.trim() || undefined, category, costType, status, sort };
}

/**
 * A paged list of itemised claims. It is saved for offline use unless it has `searchText`.
 *
 * @param {ClaimFilters} filters
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['ClaimPage']>}
 */
export function useClaims({ memberId, ...filters }) {
  const globalYear = useYear();
  const params = toClaimParams({ ...filters, yearId: filters.yearId ?? globalYear.yearId });
  return usePagedApiQuery(memberId ? `/members/${memberId}/claims` : '/claims', params, {
    ...(params.q && TRANSIENT_QUERY),
    enabled: Boolean(params.year),
  });
}

/**
 * What a member's claim rows in `category` add up to, in the global year.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ClaimSummary']>}
 */
export function useClaimSummary(memberId, category) {
  return useYearQuery(`/members/${memberId}/claim-summary`, { category });
}

/**
 * The cost types of the global year: those of one member if `memberId` is given, otherwise all.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CostTypeTotal'][]>}
 */
export function useCostTypes({ memberId, category }) {
  return useYearQuery(
    memberId ? `/members/${memberId}/claim-summary` : '/claims/cost-types',
    { category },
    { select: (response) => (memberId ? response.costTypes : response.items) },
  );
}
