import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatMonth } from '../../common/dates';
import { useYear, useYears } from '../hooks/useYears';
import { Chip } from './Chip';
import { OptionRow } from './OptionRow';
import { QueryState } from './QueryState';
import { Sheet } from './Sheet';

function describeYear({ hasAnnualTotals, releaseDate, isElectionYear }) {
  if (!hasAnnualTotals) return 'In progress · claims so far';
  return `Published ${formatMonth(releaseDate)}${isElectionYear ? ' · election year' : ''}`;
}

/** A pill that shows `yearId` and opens the financial-year sheet. */
export function YearPicker({ yearId, onSelect, description, isYearOffered = () => true, style }) {
  const yearsQuery = useYears();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function selectYear(year) {
    setIsSheetVisible(false);
    if (year.id !== yearId) onSelect(year.id);
  }

  return (
    <>
      <Chip
        text={yearId ?? 'Year'}
        label={yearId ? `Financial year ${yearId}` : 'Financial year'}
        // The pill shares a row with the screen title.
        maxTextScale={1.4}
        icon="calendar-outline"
        trailingIcon="chevron-down"
        onPress={openSheet}
        style={style}
      />
      <Sheet
        title="Financial year"
        description={description}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <QueryState query={yearsQuery}>
          {({ items }) =>
            items
              .filter(isYearOffered)
              .map((year) => (
                <OptionRow
                  key={year.id}
                  title={year.id}
                  description={describeYear(year)}
                  isSelected={year.id === yearId}
                  onPress={() => selectYear(year)}
                />
              ))
          }
        </QueryState>
      </Sheet>
    </>
  );
}

/** The picker for the global year. */
export function YearButton({ style }) {
  const { yearId, selectYear } = useYear();
  return (
    <YearPicker
      yearId={yearId}
      onSelect={selectYear}
      description="1 April to 31 March. Applies across the app."
      style={style}
    />
  );
}
