import { StyleSheet, View } from 'react-native';
import { DonutChart } from 'react-native-chart-kit/v2';
import { CATEGORIES, MEASURE_LABELS } from '../../../common/categories';
import { formatCompactPounds, formatShare, getShare } from '../../../common/money';
import { LabelledValue } from '../../components/costs/LabelledValue';
import { Icon } from '../../components/Icon';
import { measureIcons, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const CHART_SIZE = 148;

function describeSlice(amountPence, totalPence) {
  if (amountPence === null) return 'Not published';
  const share = getShare(amountPence, totalPence);
  return [formatCompactPounds(amountPence), share !== null && formatShare(share)]
    .filter(Boolean)
    .join(' · ');
}

/** The split of a total by category. The legend states every figure, for screen readers too. */
export function CategoryDonut({ amountsPence }) {
  const { colours } = useTheme();
  const slices = CATEGORIES.map((category) => ({
    category,
    amountPence: amountsPence[category],
    colour: colours.measures[category].bar,
  }));

  return (
    <>
      <View aria-hidden style={styles.chart}>
        <DonutChart
          data={slices.filter(({ amountPence }) => amountPence > 0)}
          valueKey="amountPence"
          labelKey="category"
          colorKey="colour"
          width={CHART_SIZE}
          height={CHART_SIZE}
          innerRadiusRatio={0.6}
          legend={false}
          sliceSeparator={{ visible: true, color: colours.card, width: 2 }}
          theme={{ background: colours.card }}
        />
      </View>
      {slices.map(({ category, amountPence, colour }) => (
        <View accessible key={category} style={styles.legendRow}>
          <Icon name={measureIcons[category]} colour={colour} />
          <LabelledValue
            variant="small"
            label={MEASURE_LABELS[category]}
            value={describeSlice(amountPence, amountsPence.total)}
            style={styles.legendText}
          />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center' },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flex: 1 },
});
