import { StyleSheet, View } from 'react-native';
import { MEASURE_NOTES } from '../../../common/measureNotes';
import { formatCount, formatWholePounds } from '../../../common/money';
import { formatQuantity, formatTotalsDue } from '../../../common/wording';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { ShareCsvButton } from '../../components/ShareCsvButton';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useIsSampleData } from '../../hooks/useRemoteConfig';
import { useYear } from '../../hooks/useYears';
import { createTableCsv } from './createTableCsv';
import { describeDirection, describeFilters } from './describeView';
import { OverviewCard } from './OverviewCard';

function describeRowCount(rowCount, memberCount) {
  const members = formatQuantity(memberCount, 'MP');
  return rowCount === memberCount ? members : `${formatCount(rowCount)} of ${members}`;
}

/** The context of the rows. Under a filter it replaces the overview's typical full year. */
function listNotes(table, view, isFiltered) {
  const filters = describeFilters({ ...view, searchText: '' });
  const typicalPence = table.typicalPence[view.measure];
  const hasNationalNotes = table.hasAnnualTotals && isFiltered;
  return [
    filters.length > 0 && `${filters.join(' · ')}.`,
    table.hasAnnualTotals && MEASURE_NOTES[view.measure],
    hasNationalNotes && 'Ranks are national.',
    hasNationalNotes &&
      typicalPence !== null &&
      `Typical full year, all MPs: ${formatWholePounds(typicalPence)}.`,
  ].filter(Boolean);
}

function InProgressNotice() {
  const { year } = useYear();
  const dueDate = year?.annualTotalsDueDate ? ` ${formatTotalsDue(year)}` : '';
  return (
    <Notice
      icon="hourglass-outline"
      title="In progress"
      message={`Only claims are published so far. Open an MP to read them.${dueDate}`}
    />
  );
}

/** The head of the list: the overview, what the rows are, and the actions on them. */
export function TableSummary({ table, view, rows, isSelecting, onCompare }) {
  const isSampleData = useIsSampleData();
  const { hasAnnualTotals } = table;
  const isFiltered = rows.length < table.items.length;
  const order = hasAnnualTotals ? describeDirection(view.isDescending) : 'by surname';
  const notes = listNotes(table, view, isFiltered);

  return (
    <View style={styles.summary}>
      {!hasAnnualTotals && <InProgressNotice />}
      {/* National figures above a subset of the rows would read as that subset's. */}
      {table.overview && !isFiltered && !isSelecting && (
        <OverviewCard table={table} measure={view.measure} />
      )}
      {rows.length > 0 && (
        <View>
          <View style={styles.toolbar}>
            <View accessible aria-live="polite" style={styles.count}>
              <Text variant="label">{describeRowCount(rows.length, table.items.length)}</Text>
              <Text variant="caption" tone="secondary">
                {order}
              </Text>
            </View>
            {hasAnnualTotals && !isSelecting && (
              <View style={styles.actions}>
                <Chip text="Compare" icon="git-compare-outline" onPress={onCompare} />
                <ShareCsvButton
                  createFile={() => createTableCsv({ table, rows, view, isSampleData })}
                />
              </View>
            )}
          </View>
          {notes.length > 0 && (
            <Text variant="caption" tone="secondary" style={styles.notes}>
              {notes.join(' ')}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  toolbar: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  count: { flexGrow: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  notes: { marginVertical: 6 },
});
