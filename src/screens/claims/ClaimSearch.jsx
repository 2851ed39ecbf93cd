import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatQuantity } from '../../../common/wording';
import { Button } from '../../components/Button';
import { ClaimList } from '../../components/claims/ClaimList';
import { ClaimListSummary } from '../../components/claims/ClaimListSummary';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useYear } from '../../hooks/useYears';
import { ClaimFilterBar } from './ClaimFilterBar';

const SEARCH_FAILURES = {
  offline: { message: 'Search will work again when you’re back online.' },
};

function describeCoverage({ searchedMemberCount }, { memberId }, year) {
  return [
    !memberId && `Searched the claims of ${formatQuantity(searchedMemberCount, 'MP')}.`,
    year.hasAnnualTotals
      ? 'Not all costs are itemised; annual totals are the official figures.'
      : 'The year is in progress, and not all costs are itemised.',
  ]
    .filter(Boolean)
    .join(' ');
}

function NoMatchesState({ search, yearId }) {
  const { query, filters, isFiltered, clearFilters } = search;
  const { searchedMemberCount } = query.data.matches;
  if (!isFiltered || searchedMemberCount === 0) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title="No itemised claims loaded"
        message={`We hold none for ${yearId}, which doesn’t mean none were made. Try another year.`}
      />
    );
  }
  const owner = filters.memberId ? 'this MP' : formatQuantity(searchedMemberCount, 'MP');
  return (
    <EmptyState
      icon="search-outline"
      title="No claims match"
      message={`Searched the claims of ${owner} for ${yearId}. Payroll and most travel are not itemised, so they can’t be searched.`}
    >
      <Button variant="secondary" label="Clear search and filters" onPress={clearFilters} />
    </EmptyState>
  );
}

/** The search field, filters, sum and rows for `search`, the result of `useClaimSearch`. */
export function ClaimSearch({ search, label, isSearchFocused }) {
  const { inputText, setInputText, filters, changeFilters, query } = search;
  const { year, yearId } = useYear();
  const matches = query.data?.matches;
  useAnnouncement(
    search.isFiltered && matches && `${formatQuantity(matches.claimCount, 'claim')} found`,
  );
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters.searchText, yearId]);

  const header = (
    <View style={styles.header}>
      <ClaimFilterBar filters={filters} onChange={changeFilters} />
      {year && matches?.claimCount > 0 && (
        <ClaimListSummary
          claimCount={matches.claimCount}
          amountPence={matches.amountPence}
          filters={filters}
          note={describeCoverage(matches, filters, year)}
        />
      )}
    </View>
  );
  return (
    <>
      <SearchField
        label={label}
        value={inputText}
        onChangeText={setInputText}
        autoFocus={isSearchFocused}
        style={styles.searchField}
      />
      <ClaimList
        ref={listRef}
        query={query}
        header={header}
        hasMemberNames={!filters.memberId}
        failures={filters.searchText ? SEARCH_FAILURES : undefined}
        emptyState={<NoMatchesState search={search} yearId={yearId} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.page, marginTop: spacing.sm, marginBottom: spacing.xs },
  header: { gap: spacing.md },
});
