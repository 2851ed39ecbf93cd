import { memo } from 'react';
import { View } from 'react-native';
import { getShare } from '../../../common/money';
import { Avatar } from '../../components/Avatar';
import { describeTableRow } from '../../components/costs/describeTableRow';
import { LabelledValue } from '../../components/costs/LabelledValue';
import { ServiceNotes } from '../../components/costs/ServiceNotes';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const MAX_PARTY_NAME_LENGTH = 16;

/** "6", "=104" for a shared rank, or a dash without one. */
function formatShortRank(rank, tieCount) {
  if (rank === null) return '–';
  return `${tieCount > 1 ? '=' : ''}${rank}`;
}

function SelectionMark({ isSelected }) {
  const name = isSelected ? 'checkmark-circle' : 'ellipse-outline';
  return <Icon name={name} size={24} tone={isSelected ? 'link' : 'outline'} />;
}

/** One member. While `isSelecting`, the row is a checkbox and its mark replaces the rank. */
export const TableRow = memo(function TableRow({
  row,
  table,
  measure,
  isSelecting,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const { colours } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const avatarSize = isNarrow ? 36 : 42;
  const { value, rank, amountNotes, serviceNotes } = describeTableRow(row, measure, table);
  const amountPence = row.amountsPence[measure];
  const isAbbreviated = isNarrow || row.party.length > MAX_PARTY_NAME_LENGTH;
  const label = [row.name, row.party, row.constituency, value, rank, amountNotes, serviceNotes];

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      label={label.flat().filter(Boolean).join(', ')}
      onPress={() => onPress(row)}
      style={styles.row}
    >
      {table.hasAnnualTotals && (
        <View style={[styles.rank, { minHeight: avatarSize }]}>
          {isSelecting ? (
            <SelectionMark isSelected={isSelected} />
          ) : (
            <Text variant="caption" tone="secondary" isTabular>
              {formatShortRank(row.ranks[measure], row.tieCounts[measure])}
            </Text>
          )}
        </View>
      )}
      <Avatar member={row} size={avatarSize} />
      <View style={styles.details}>
        <View>
          <LabelledValue
            variant={isNarrow ? 'label' : 'strong'}
            label={row.name}
            value={value}
            valueTone={amountPence === null ? 'secondary' : 'text'}
          />
          <Text variant="caption" tone="secondary">
            {isAbbreviated ? row.partyAbbreviation : row.party} · {row.constituency}
          </Text>
        </View>
        {amountPence > 0 && (
          <ProgressBar
            fraction={getShare(amountPence, table.measures[measure].maxPence)}
            colour={measure === 'total' ? colours.outline : colours.measures[measure].bar}
            height={4}
          />
        )}
        {amountNotes.length > 0 && (
          <Text variant="caption" tone="secondary">
            {amountNotes.join('\n')}
          </Text>
        )}
        <ServiceNotes notes={serviceNotes} />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  rank: {
    minWidth: 42,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
    paddingRight: spacing.xs,
  },
  details: { flex: 1, gap: 5, marginLeft: 10 },
}));
