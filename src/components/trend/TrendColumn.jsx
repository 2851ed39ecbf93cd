import { View } from 'react-native';
import Svg from 'react-native-svg';
import { formatCompactPounds } from '../../../common/money';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TrendBar, TypicalLine } from './TrendMarks';
import { describeTrendPoint } from './trendModel';

export const PLOT_HEIGHT = 130;
export const MAX_LABEL_SCALE = 1.5;

const LABEL_HEIGHT = 18;
const MARK_WIDTH = 42;
const BAR_INSET = 5;
const MIN_BAR_HEIGHT = 2;
const BOTTOM_MARGIN = 4;

/** One year as a radio button. `scale` maps pence to plot coordinates. */
export function TrendColumn({ point, scale, width, labelScale, colour, isSelected, onPress }) {
  const styles = useStyles();
  const { yearId, amountPence, typicalPence, isPartYear } = point;
  const isGap = amountPence === null;
  const labelHeight = LABEL_HEIGHT * labelScale;
  const getY = (pence) => labelHeight + scale(pence);
  const barTop = getY(Math.max(amountPence ?? 0, 0));
  const barHeight = Math.max(getY(Math.min(amountPence ?? 0, 0)) - barTop, MIN_BAR_HEIGHT);
  const typicalY = typicalPence === null ? null : getY(typicalPence);
  // The label stays on its bar unless the typical line would strike through it.
  const isLabelCrossed = typicalY !== null && typicalY < barTop && typicalY > barTop - labelHeight;
  const labelTop = (isLabelCrossed ? typicalY : barTop) - labelHeight;

  return (
    <Touchable
      role="radio"
      label={describeTrendPoint(point)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.column, { width }]}
    >
      <View style={[styles.baseline, { top: getY(0) }]} />
      <Svg width={MARK_WIDTH} height={labelHeight + PLOT_HEIGHT + BOTTOM_MARGIN}>
        {!isGap && (
          <TrendBar
            x={BAR_INSET}
            y={barTop}
            width={MARK_WIDTH - 2 * BAR_INSET}
            height={barHeight}
            colour={colour}
            isSelected={isSelected}
            isPartYear={isPartYear}
          />
        )}
        {typicalY !== null && <TypicalLine y={typicalY} width={MARK_WIDTH} />}
      </Svg>
      <Text
        variant="captionStrong"
        tone={isGap ? 'secondary' : 'text'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={[styles.label, styles.amount, { top: labelTop }]}
      >
        {isGap ? '–' : formatCompactPounds(amountPence)}
      </Text>
      <View style={[styles.year, isSelected && styles.selectedYear]}>
        <Text
          variant={isSelected ? 'captionStrong' : 'caption'}
          tone={isSelected ? 'onInverse' : 'secondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
          style={styles.label}
        >
          {yearId.slice(2)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  column: { alignItems: 'center', gap: spacing.xs },
  baseline: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colours.border },
  label: { fontSize: 11.5 },
  amount: { position: 'absolute', left: 0, right: 0 },
  year: { paddingHorizontal: 3, paddingVertical: 1, borderRadius: radii.row / 2 },
  selectedYear: { backgroundColor: colours.inverse },
}));
