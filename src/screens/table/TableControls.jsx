import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { radii, spacing } from '../../constants/theme';
import { FilterSheet } from './FilterSheet';
import { SortChips } from './SortChips';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const SEARCH_LABEL = 'Name or constituency';

/** The search field, the filter sheet's button and the sort order. They stay above the list. */
export function TableControls({ table, view, matchCount, onChange }) {
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const filterCount = view.parties.length + Number(view.isFullYearOnly);

  function openFilterSheet() {
    Keyboard.dismiss();
    setIsFilterSheetVisible(true);
  }

  return (
    <View style={styles.controls}>
      <View style={styles.searchRow}>
        <SearchField
          label={SEARCH_LABEL}
          placeholder={isNarrow ? 'Name or seat' : SEARCH_LABEL}
          value={view.searchText}
          onChangeText={(searchText) => onChange({ searchText })}
          style={styles.searchField}
        />
        <Chip
          text={filterCount > 0 ? String(filterCount) : 'Filter'}
          label={filterCount > 0 ? `Filter, ${filterCount} in use` : 'Filter'}
          icon="options-outline"
          isSelected={filterCount > 0}
          onPress={openFilterSheet}
          style={styles.filterButton}
        />
      </View>
      {table.hasAnnualTotals && <SortChips view={view} onChange={onChange} />}
      <FilterSheet
        isVisible={isFilterSheetVisible}
        onClose={() => setIsFilterSheetVisible(false)}
        table={table}
        view={view}
        matchCount={matchCount}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingVertical: spacing.xs },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  searchField: { flex: 1 },
  filterButton: { borderRadius: radii.input },
});
