import { useState } from 'react';
import { useClaims } from '../../hooks/useClaims';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const TYPING_DELAY_MS = 300;

/** The state of a claim search and its query. Without `memberId` it covers all members. */
export function useClaimSearch({ memberId, category, costType } = {}) {
  const [inputText, setInputText] = useState('');
  const [selection, setSelection] = useState({ category, costType, sort: 'newest' });
  const debouncedText = useDebouncedValue(inputText.trim(), TYPING_DELAY_MS);
  const filters = { memberId, ...selection, searchText: inputText && debouncedText };

  return {
    inputText,
    setInputText,
    filters,
    query: useClaims(filters),
    isFiltered: Boolean(
      filters.searchText || filters.category || filters.costType || filters.status,
    ),
    changeFilters: (changes) => setSelection({ ...selection, ...changes }),
    clearFilters() {
      setInputText('');
      setSelection({ sort: selection.sort });
    },
  };
}
