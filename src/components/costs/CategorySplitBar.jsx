import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { CATEGORIES } from '../../../common/categories';
import { useTheme } from '../../hooks/useTheme';

const HEIGHT = 10;
const DIMMED_OPACITY = 0.25;

/** Each category's `offset` and `width`, in percent. A negative amount has no segment. */
function layOutSegments(amountsPence) {
  const categories = CATEGORIES.filter((category) => amountsPence[category] > 0);
  const sumPence = categories.reduce((sum, category) => sum + amountsPence[category], 0);
  const segments = [];
  let offset = 0;
  for (const category of categories) {
    const width = (amountsPence[category] / sumPence) * 100;
    segments.push({ category, offset, width });
    offset += width;
  }
  return segments;
}

/**
 * A decorative bar of a total's categories; the text beside it states the figures. `fraction` is
 * its length, and a `measure` other than the total dims the remaining categories.
 */
export function CategorySplitBar({ amountsPence, fraction = 1, measure = 'total' }) {
  const { colours } = useTheme();
  const shape = { height: HEIGHT, borderRadius: HEIGHT / 2, overflow: 'hidden' };
  return (
    <View aria-hidden style={[shape, { backgroundColor: colours.track }]}>
      <View style={[shape, { width: `${Math.max(fraction, 0) * 100}%` }]}>
        <Svg width="100%" height={HEIGHT} viewBox="0 0 100 1" preserveAspectRatio="none">
          {layOutSegments(amountsPence).map(({ category, offset, width }) => (
            <Rect
              key={category}
              x={offset}
              width={width}
              height={1}
              fill={colours.measures[category].bar}
              opacity={measure === 'total' || measure === category ? 1 : DIMMED_OPACITY}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}
