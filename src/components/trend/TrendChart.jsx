import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { sizes } from '../../constants/theme';
import { Text } from '../Text';
import { MAX_LABEL_SCALE, PLOT_HEIGHT, TrendColumn } from './TrendColumn';
import { createTrendScale } from './trendModel';

/**
 * Columns that scroll sideways when they would be narrower than a touch target.
 *
 * react-native-chart-kit's BarChart cannot draw this: it has no per-bar reference line, it ignores
 * taps beside a short bar, and screen readers get one image instead of a control per year.
 */
export function TrendChart({ points, colour, selectedYearId, onSelectYear }) {
  const scrollViewRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const labelScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_LABEL_SCALE);
  const columnWidth = Math.max(sizes.touchTarget * labelScale, viewportWidth / points.length);
  const isScrollable = viewportWidth > 0 && columnWidth > viewportWidth / points.length;
  const scale = createTrendScale(points, PLOT_HEIGHT);

  const indexesWithAmounts = points.flatMap((point, index) =>
    point.amountPence === null ? [] : [index],
  );
  const centredIndex =
    indexesWithAmounts.find((index) => points[index].yearId === selectedYearId) ??
    indexesWithAmounts.at(-1);
  const maxOffset = columnWidth * points.length - viewportWidth;
  const centredOffset = (centredIndex + 0.5) * columnWidth - viewportWidth / 2;
  const offset = Math.max(0, Math.min(centredOffset, maxOffset));
  const isAnimated = !useReducedMotion();
  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: offset, animated: isAnimated });
  }, [offset, isAnimated]);

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="radiogroup"
        aria-label="Year by year"
        onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      >
        {points.map((point) => (
          <TrendColumn
            key={point.yearId}
            point={point}
            scale={scale}
            width={columnWidth}
            colour={colour}
            isSelected={point.yearId === selectedYearId}
            onPress={() => onSelectYear(point.yearId)}
          />
        ))}
      </ScrollView>
      <Text variant="caption" tone="secondary" align="center">
        {isScrollable ? 'Tap a year, or swipe for more' : 'Tap a year to select it'}
      </Text>
    </>
  );
}
