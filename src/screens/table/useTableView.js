import { useMemo, useState } from 'react';
import { selectTableRows } from '../../../common/nationalTable';

const NO_FILTERS = { searchText: '', parties: [], isFullYearOnly: false };
const INITIAL_VIEW = { measure: 'total', isDescending: true, ...NO_FILTERS };

/** The sort order and filters, which outlast a change of year, and the `rows` that they select. */
export function useTableView(table) {
  const [chosenView, setChosenView] = useState(INITIAL_VIEW);

  const { view, rows } = useMemo(() => {
    if (!table) return { view: chosenView, rows: [] };
    // A party without members in this year is not in the filter sheet, so it could not be unticked.
    const parties = chosenView.parties.filter((name) =>
      table.parties.some(({ party }) => party === name),
    );
    const applicableView = { ...chosenView, parties };
    return { view: applicableView, rows: selectTableRows(table, applicableView) };
  }, [table, chosenView]);

  const updateView = (changes) => setChosenView((current) => ({ ...current, ...changes }));
  return { view, rows, updateView, clearFilters: () => updateView(NO_FILTERS) };
}
