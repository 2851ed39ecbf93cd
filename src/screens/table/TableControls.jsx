import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MEASURE_LABELS, MEASURES } from '../../../common/categories';
import { Chip, ChipRow } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { radii, spacing } from '../../constants/theme';
import { describeSort } from './describeView';
import { FilterSheet } from './FilterSheet';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const SEARCH_LABEL = 'Name or constituency';

/** Pressing the selected chip reverses the order. */
function SortChip({ measure, view, onChange }) {
  const text = MEASURE_LABELS[measure];
  if (measure !== view.measure) {
    return (
      <Chip
        text={text}
        label={`Sort by ${text}`}
        onPress={() => onChange({ measure, isDescending: true })}
      />
    );
  }
  return (
    <Chip
      isSelected
      text={text}
      label={`Sorted by ${describeSort(view)}`}
      accessibilityHint="Reverses the order"
      trailingIcon={view.isDescending ? 'arrow-down' : 'arrow-up'}
      onPress={() => onChange({ isDescending: !view.isDescending })}
    />
  );
}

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
      {table.hasAnnualTotals && (
        <ChipRow>
          {MEASURES.map((measure) => (
            <SortChip key={measure} measure={measure} view={view} onChange={onChange} />
          ))}
        </ChipRow>
      )}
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
  controls: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  searchRow: { flexDirection: 'row', gap: spacing.sm },
  searchField: { flex: 1 },
  filterButton: { borderRadius: radii.input },
});
