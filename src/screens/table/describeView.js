import { MEASURE_LABELS } from '../../../common/categories';

export function describeDirection(isDescending) {
  return isDescending ? 'highest first' : 'lowest first';
}

/** "Travel, highest first". */
export function describeSort({ measure, isDescending }) {
  return `${MEASURE_LABELS[measure]}, ${describeDirection(isDescending)}`;
}

/** One phrase for each filter in use. */
export function describeFilters({ searchText, parties, isFullYearOnly }) {
  return [
    parties.join(', '),
    isFullYearOnly && 'Full-year MPs only',
    searchText.trim() && `Matching “${searchText.trim()}”`,
  ].filter(Boolean);
}
