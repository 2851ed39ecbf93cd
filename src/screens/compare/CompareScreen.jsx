import { useState } from 'react';
import { MEASURES } from '../../../common/categories';
import { formatTotalsDue } from '../../../common/wording';
import { Button } from '../../components/Button';
import { SourceNotice } from '../../components/claims/SourceNotice';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SkeletonBlocks } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { YearButton } from '../../components/YearButton';
import { MAX_COMPARED_MEMBER_COUNT, MIN_COMPARED_MEMBER_COUNT } from '../../constants/comparison';
import { useNationalTable } from '../../hooks/useNationalTable';
import { useYear, useYears } from '../../hooks/useYears';
import { ComparedMember } from './ComparedMember';
import { MeasureCard } from './MeasureCard';
import { MemberPickerSheet } from './MemberPickerSheet';

function InProgressState() {
  const { year, selectYear } = useYear();
  const latestYear = useYears().data?.items.find(({ isCurrent }) => isCurrent);
  const dueDate = year?.annualTotalsDueDate ? ` ${formatTotalsDue(year)}` : '';
  return (
    <EmptyState
      icon="hourglass-outline"
      title="In progress"
      message={`There are no annual figures to compare yet.${dueDate}`}
    >
      {latestYear && (
        <Button label={`Show ${latestYear.id}`} onPress={() => selectYear(latestYear.id)} />
      )}
    </EmptyState>
  );
}

/** `onAdd` is absent when the comparison is full of people who did not sit in the year. */
function TooFewMembersState({ yearId, onAdd }) {
  const action = onAdd ? 'Add an MP' : 'Choose another year, or remove someone and add an MP';
  return (
    <EmptyState
      icon="git-compare-outline"
      title="Who do you want to compare?"
      message={`${action} who sat in ${yearId} to see their costs side by side.`}
    >
      {onAdd && <Button label="Add an MP" icon="add" onPress={onAdd} />}
    </EmptyState>
  );
}

function Figures({ table, rows, onAdd }) {
  if (!table.hasAnnualTotals) return <InProgressState />;
  if (rows.length < MIN_COMPARED_MEMBER_COUNT) {
    return <TooFewMembersState yearId={table.yearId} onAdd={onAdd} />;
  }
  return (
    <>
      {onAdd && <Button variant="secondary" label="Add an MP" icon="add" onPress={onAdd} />}
      {rows.some((row) => row.isPartYear) && (
        <Notice
          variant="warning"
          icon="time-outline"
          message="Part-year figures are not comparable with a full year, and are never scaled up."
        />
      )}
      {MEASURES.map((measure) => (
        <MeasureCard key={measure} measure={measure} rows={rows} table={table} />
      ))}
      <Text variant="caption" tone="secondary">
        A full bar is the highest amount of any MP. A higher or lower amount is not a measure of an
        MP’s work.
      </Text>
      <SourceNotice releaseDate={table.releaseDate} />
    </>
  );
}

function Comparison({ table, memberIds, onChange }) {
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const rows = memberIds.map((id) => table.items.find(({ memberId }) => memberId === id));
  const canAdd = memberIds.length < MAX_COMPARED_MEMBER_COUNT;
  const canRemove = memberIds.length > 1;

  function addMember(memberId) {
    setIsPickerVisible(false);
    // The sheet still receives presses while it slides away.
    if (isPickerVisible) onChange([...memberIds, memberId]);
  }

  return (
    <>
      {memberIds.map((memberId, index) => (
        <ComparedMember
          key={memberId}
          memberId={memberId}
          row={rows[index]}
          onRemove={canRemove && (() => onChange(memberIds.filter((id) => id !== memberId)))}
        />
      ))}
      <Figures
        table={table}
        rows={rows.filter(Boolean)}
        onAdd={canAdd && (() => setIsPickerVisible(true))}
      />
      <MemberPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        table={table}
        excludedMemberIds={memberIds}
        onSelect={addMember}
      />
    </>
  );
}

/** Reads the national table, so a comparison works offline whenever All MPs does. */
export function CompareScreen({ route, navigation }) {
  const query = useNationalTable();
  return (
    <Screen title="Compare" hasBackButton action={<YearButton />} query={query}>
      <ScreenScrollView>
        <QueryState query={query} skeleton={<SkeletonBlocks heights={[44, 44, 260, 220]} />}>
          {(table) => (
            <Comparison
              table={table}
              memberIds={route.params.memberIds}
              onChange={(memberIds) => navigation.setParams({ memberIds })}
            />
          )}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
