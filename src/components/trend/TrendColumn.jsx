import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatCompactPounds } from '../../../common/money';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TrendBar, TypicalLine } from './TrendMarks';
import { describeTrendPoint } from './trendModel';

export const PLOT_HEIGHT = 140;
export const MAX_LABEL_SCALE = 1.5;

/** Room for strokes at the top and bottom of the plot. */
const PLOT_MARGIN = 3;
const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_WIDTH = 48;
const MIN_BAR_HEIGHT = 2;
const LINE_OVERHANG = 3;

function ColumnPlot({ point, scale, width, colour, isSelected }) {
  const { colours } = useTheme();
  const { amountPence, typicalPence, isPartYear } = point;
  const getY = (pence) => PLOT_MARGIN + scale(pence);
  const barWidth = Math.min(width * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const barX = (width - barWidth) / 2;
  return (
    <Svg width={width} height={PLOT_HEIGHT + 2 * PLOT_MARGIN}>
      <Line x1={0} x2={width} y1={getY(0)} y2={getY(0)} stroke={colours.border} />
      {amountPence !== null && (
        <TrendBar
          x={barX}
          y={getY(Math.max(amountPence, 0))}
          width={barWidth}
          height={Math.max(Math.abs(getY(amountPence) - getY(0)), MIN_BAR_HEIGHT)}
          colour={colour}
          isSelected={isSelected}
          isPartYear={isPartYear}
        />
      )}
      {typicalPence !== null && (
        <TypicalLine
          x={barX - LINE_OVERHANG}
          y={getY(typicalPence)}
          width={barWidth + 2 * LINE_OVERHANG}
        />
      )}
    </Svg>
  );
}

function ColumnLabel(props) {
  const styles = useStyles();
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_SCALE}
      style={styles.label}
      {...props}
    />
  );
}

/**
 * One year as a radio button. `scale` maps pence to plot coordinates. The amount is below the bar,
 * because above it the amount would appear to label the typical line.
 */
export function TrendColumn({ onPress, ...plotProps }) {
  const styles = useStyles();
  const { point, width, isSelected } = plotProps;
  const isGap = point.amountPence === null;
  return (
    <Touchable
      role="radio"
      label={describeTrendPoint(point)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.column, { width }]}
    >
      <ColumnPlot {...plotProps} />
      <View style={[styles.labels, isSelected && styles.selectedLabels]}>
        <ColumnLabel variant="captionStrong" tone={isSelected ? 'onInverse' : 'text'}>
          {isGap ? '–' : formatCompactPounds(point.amountPence)}
        </ColumnLabel>
        <ColumnLabel variant="caption" tone={isSelected ? 'onInverse' : 'secondary'}>
          {point.yearId.slice(2)}
        </ColumnLabel>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  column: { gap: spacing.xs, paddingBottom: spacing.xs },
  labels: { alignItems: 'center', paddingVertical: 3, borderRadius: radii.row - spacing.xs },
  selectedLabels: { backgroundColor: colours.inverse },
  label: { fontSize: 12, lineHeight: 16 },
}));
