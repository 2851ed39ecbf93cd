import { useYearStore } from '../stores/yearStore';
import { useApiQuery } from './useApiQuery';

export function useYears() {
  return useApiQuery('/years');
}

/**
 * The global financial year: the user's choice, or else the newest year with annual totals.
 * `yearId` and `year` are undefined until the first successful `GET /years` of this install.
 */
export function useYear() {
  const years = useYears().data?.items;
  const selectedYearId = useYearStore((state) => state.selectedYearId);
  const selectYear = useYearStore((state) => state.selectYear);
  const year =
    years?.find(({ id }) => id === selectedYearId) ?? years?.find(({ isCurrent }) => isCurrent);
  const yearId = years ? year?.id : (selectedYearId ?? undefined);
  return { yearId, year, selectYear };
}

/** `useApiQuery` for a route that takes `year`. It is disabled while the year is unknown. */
export function useYearQuery(path, params, options) {
  const { yearId } = useYear();
  const enabled = Boolean(yearId) && options?.enabled !== false;
  return useApiQuery(path, { year: yearId, ...params }, { ...options, enabled });
}
