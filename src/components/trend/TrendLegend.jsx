import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { formatWholePounds } from '../../../common/money';
import { spacing } from '../../constants/theme';
import { Text } from '../Text';
import { TrendBar, TypicalLine } from './TrendMarks';
import { formatGapReason, formatYearContext } from './trendModel';

const SYMBOL_SIZE = 18;

function LegendEntry({ text, children }) {
  return (
    <View style={styles.entry}>
      <View aria-hidden style={styles.symbol}>
        {children}
      </View>
      <Text variant="caption" tone="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** Part-year dates identify their year. A closing-costs note alone does not. */
function formatLegendContext(point) {
  const context = formatYearContext(point);
  return point.isPartYear ? context : `${point.yearId}: ${context}`;
}

/** Explains the typical line and the gaps, and dates every part year. */
export function TrendLegend({ points, colour, selectedYearId }) {
  const typicalPence = points.find(({ yearId }) => yearId === selectedYearId)?.typicalPence ?? null;
  const typicalAmount =
    typicalPence === null ? '' : ` in ${selectedYearId}: ${formatWholePounds(typicalPence)}`;
  const gapReasons = new Set(
    points.filter((point) => point.amountPence === null).map(formatGapReason),
  );
  const pointsWithContext = points.filter(
    (point) => point.amountPence !== null && formatYearContext(point),
  );

  return (
    <View style={styles.legend}>
      <LegendEntry text={`Typical full year${typicalAmount}`}>
        <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
          <TypicalLine x={2} y={SYMBOL_SIZE / 2} width={14} />
        </Svg>
      </LegendEntry>
      {pointsWithContext.map((point) => (
        <LegendEntry key={point.yearId} text={formatLegendContext(point)}>
          <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
            <TrendBar
              x={2}
              y={2}
              width={14}
              height={14}
              colour={colour}
              isPartYear={point.isPartYear}
            />
          </Svg>
        </LegendEntry>
      ))}
      {gapReasons.size > 0 && <LegendEntry text={`No bar: ${[...gapReasons].join(', or ')}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.xs },
  entry: { flexDirection: 'row', gap: spacing.sm },
  symbol: { width: SYMBOL_SIZE },
  text: { flex: 1 },
});
