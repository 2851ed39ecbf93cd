import { View } from 'react-native';
import { CATEGORIES, MEASURE_LABELS } from '../../../common/categories';
import { MEASURE_NOTES } from '../../../common/measureNotes';
import { formatWholePounds, getShare } from '../../../common/money';
import { formatQuantity } from '../../../common/wording';
import { Card } from '../../components/Card';
import { CategorySplitBar } from '../../components/costs/CategorySplitBar';
import { describeTableRow } from '../../components/costs/describeTableRow';
import { LabelledValue } from '../../components/costs/LabelledValue';
import { ServiceNotes } from '../../components/costs/ServiceNotes';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { measureIcons, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

function MemberBar({ row, measure, table }) {
  const styles = useStyles();
  const { colours } = useTheme();
  const { value, rank, amountNotes, serviceNotes } = describeTableRow(row, measure, table);
  const isTotal = measure === 'total';
  const amountPence = row.amountsPence[measure];
  const fraction = getShare(amountPence, table.measures[measure].maxPence) ?? 0;
  // The total states the dates served; each category only recalls them.
  const rankNotes = [rank, !isTotal && row.isPartYear && 'Part year'].filter(Boolean);
  const detailLines = [rankNotes.join(' · '), amountNotes.join(' · ')].filter(Boolean);
  const notes = isTotal ? serviceNotes : [];
  const label = [`${MEASURE_LABELS[measure]}: ${row.name}`, value, ...detailLines, ...notes].join(
    ', ',
  );

  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      <LabelledValue label={row.name} value={value} />
      {amountPence !== null &&
        (isTotal ? (
          <CategorySplitBar amountsPence={row.amountsPence} fraction={fraction} />
        ) : (
          <ProgressBar fraction={fraction} colour={colours.measures[measure].bar} />
        ))}
      {detailLines.length > 0 && (
        <Text variant="caption" tone="secondary">
          {detailLines.join('\n')}
        </Text>
      )}
      <ServiceNotes notes={notes} />
    </View>
  );
}

function TypicalBar({ measure, table }) {
  const styles = useStyles();
  const { colours } = useTheme();
  const typicalPence = table.typicalPence[measure];
  if (typicalPence === null) return null;
  const name = `Typical full year (${formatQuantity(table.typicalMemberCounts[measure], 'MP')})`;
  const value = formatWholePounds(typicalPence);
  return (
    <View
      accessible
      role="img"
      aria-label={`${MEASURE_LABELS[measure]}: ${name}, ${value}`}
      style={[styles.bar, styles.typicalBar]}
    >
      <LabelledValue variant="caption" tone="secondary" label={name} value={value} />
      <ProgressBar
        fraction={getShare(typicalPence, table.measures[measure].maxPence)}
        colour={colours.outline}
        height={4}
      />
    </View>
  );
}

function CategoryLegend() {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {CATEGORIES.map((category) => (
        <View key={category} style={styles.titleRow}>
          <View style={[styles.swatch, { backgroundColor: colours.measures[category].bar }]} />
          <Text variant="caption" tone="secondary">
            {MEASURE_LABELS[category]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/**
 * One measure of `rows`, in the order given, and of the typical full year. The scale is national,
 * so that the larger of two ordinary amounts does not fill its bar.
 */
export function MeasureCard({ measure, rows, table }) {
  const styles = useStyles();
  const { fill, bar } = useTheme().colours.measures[measure];
  const isTotal = measure === 'total';

  return (
    <Card fill={isTotal ? undefined : fill} style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <Icon name={measureIcons[measure]} colour={isTotal ? undefined : bar} />
          <Text role="heading" variant="heading" style={styles.title}>
            {MEASURE_LABELS[measure]}
          </Text>
        </View>
        <Text variant="caption" tone="secondary">
          {MEASURE_NOTES[measure]}
        </Text>
      </View>
      {isTotal && <CategoryLegend />}
      {rows.map((row) => (
        <MemberBar key={row.memberId} row={row} measure={measure} table={table} />
      ))}
      <TypicalBar measure={measure} table={table} />
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  bar: { gap: spacing.xs },
  typicalBar: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colours.track },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: 2 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
