import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { ScreenList } from '../../components/ScreenList';
import { SkeletonBlocks } from '../../components/Skeleton';
import { YearButton } from '../../components/YearButton';
import { useNationalTable } from '../../hooks/useNationalTable';
import { CompareBar } from './CompareBar';
import { TableControls } from './TableControls';
import { TableRow } from './TableRow';
import { TableSummary } from './TableSummary';
import { useCompareSelection } from './useCompareSelection';
import { useTableView } from './useTableView';

const SKELETON_HEIGHTS = [48, 44, 84, 60, 60, 60, 60, 60];

const getRowKey = (row) => String(row.memberId);

function NoRowsState({ table, onClearFilters }) {
  if (table.items.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={`No MPs listed for ${table.yearId}`}
        message="Choose another year."
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="No MPs match"
      message={`Check the spelling and the filters. Only MPs who sat in ${table.yearId} are listed.`}
    >
      <Button variant="secondary" label="Show all MPs" onPress={onClearFilters} />
    </EmptyState>
  );
}

export function TableScreen() {
  const navigation = useNavigation();
  const query = useNationalTable();
  const table = query.data;
  const { view, rows, updateView, clearFilters } = useTableView(table);
  const selection = useCompareSelection(table?.yearId);
  const { isSelecting } = selection;

  const listRef = useRef(null);
  useScrollToTop(listRef);
  const listKey = JSON.stringify([table?.yearId, view]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  const openProfile = useCallback(
    ({ memberId }) => navigation.navigate('Member', { memberId }),
    [navigation],
  );

  function openComparison() {
    navigation.navigate('Compare', { memberIds: selection.members.map((row) => row.memberId) });
    selection.stopSelecting();
  }

  function renderRow({ item: row }) {
    return (
      <TableRow
        row={row}
        table={table}
        measure={view.measure}
        isSelecting={isSelecting}
        isSelected={selection.isSelected(row)}
        onPress={isSelecting ? selection.toggleMember : openProfile}
      />
    );
  }

  return (
    <Screen title="All MPs" action={<YearButton />} query={query}>
      {table && (
        <TableControls table={table} view={view} matchCount={rows.length} onChange={updateView} />
      )}
      <ScreenList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        ListHeaderComponent={
          table && (
            <TableSummary
              table={table}
              view={view}
              rows={rows}
              isSelecting={isSelecting}
              onCompare={selection.startSelecting}
            />
          )
        }
        ListEmptyComponent={
          <QueryState query={query} skeleton={<SkeletonBlocks heights={SKELETON_HEIGHTS} />}>
            {() => <NoRowsState table={table} onClearFilters={clearFilters} />}
          </QueryState>
        }
      />
      {isSelecting && (
        <CompareBar
          members={selection.members}
          onRemove={selection.toggleMember}
          onCompare={openComparison}
          onCancel={selection.stopSelecting}
        />
      )}
    </Screen>
  );
}
