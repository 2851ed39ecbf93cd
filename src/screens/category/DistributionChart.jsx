import { useState } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { formatCompactPounds, formatCount } from '../../../common/money';
import { fonts } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const CHART_HEIGHT = 190;
const Y_AXIS_WIDTH = 32;
const X_LABEL_WIDTH = 42;
const MIN_BAR_HEIGHT = 2;
const MARKER_LABEL_BASELINE = 12;
const MARKER_LABEL_HALF_WIDTH = 48;

/** A histogram bar. A bin of one member stays visible beside a bin of hundreds. */
function HistogramBar({ bar, isMarked }) {
  const height = bar.value === 0 ? 0 : Math.max(bar.height, MIN_BAR_HEIGHT);
  return (
    <Rect
      x={bar.x}
      y={bar.baselineY - height}
      width={bar.width}
      height={height}
      rx={1.5}
      fill={bar.color}
      fillOpacity={isMarked ? 1 : 0.35}
    />
  );
}

function MemberMarker({ bar, label, chartWidth }) {
  const { colours } = useTheme();
  const centreX = bar.x + bar.width / 2;
  const labelX = Math.min(
    Math.max(centreX, Y_AXIS_WIDTH + MARKER_LABEL_HALF_WIDTH),
    chartWidth - MARKER_LABEL_HALF_WIDTH,
  );
  return (
    <>
      <Line
        x1={centreX}
        x2={centreX}
        y1={MARKER_LABEL_BASELINE + 5}
        y2={bar.y}
        stroke={colours.text}
        strokeWidth={1.5}
      />
      <SvgText
        x={labelX}
        y={MARKER_LABEL_BASELINE}
        textAnchor="middle"
        fontFamily={fonts.semibold}
        fontSize={12}
        fill={colours.text}
      >
        {label}
      </SvgText>
    </>
  );
}

/** The histogram of `createHistogram`, with the marked bin labelled `markerLabel`. */
export function DistributionChart({
  bins,
  binWidthPence,
  markedBinIndex,
  markerLabel,
  colour,
  description,
}) {
  const { colours } = useTheme();
  const [width, setWidth] = useState(0);

  // The library labels every nth bar from the first, which gives amounts such as £6k and £14k.
  const maxLabelCount = (width - Y_AXIS_WIDTH) / X_LABEL_WIDTH;
  const labelInterval = [1, 2, 5].find((interval) => bins.length / interval <= maxLabelCount) ?? 10;
  const formatAxisLabel = (centrePence) =>
    centrePence % (labelInterval * binWidthPence) === 0 ? formatCompactPounds(centrePence) : '';

  function renderBar({ bar }) {
    const isMarked = bar.dataIndex === markedBinIndex;
    return (
      <G>
        <HistogramBar bar={bar} isMarked={isMarked} />
        {isMarked && <MemberMarker bar={bar} label={markerLabel} chartWidth={width} />}
      </G>
    );
  }

  return (
    <View
      testID="distribution-chart"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: CHART_HEIGHT }}
    >
      {width > 0 && (
        <BarChart
          accessibilityLabel={description}
          data={bins}
          xKey="centrePence"
          series={[{ yKey: 'memberCount', color: colour }]}
          width={width}
          height={CHART_HEIGHT}
          barWidthRatio={1}
          yTickCount={4}
          labelStrategy="show"
          formatXLabel={formatAxisLabel}
          formatYLabel={formatCount}
          renderBar={renderBar}
          theme={{
            background: colours.card,
            plotBackground: colours.card,
            grid: colours.border,
            mutedText: colours.secondary,
            typography: { fontFamily: fonts.regular, axisLabelSize: 11.5 },
          }}
        />
      )}
    </View>
  );
}
