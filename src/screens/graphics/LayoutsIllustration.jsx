import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { THEMES } from '../../../common/graphic/themes';

/** Each mark is `[x, y, width, height, theme colour]` on a page of 100 by 125. */
const HEADER_MARKS = [
  [32, 12, 44, 6, 'text'],
  [32, 21, 30, 3, 'rule'],
  [10, 35, 56, 10, 'text'],
  [10, 113, 48, 3, 'rule'],
];

const PAGES = [
  {
    theme: THEMES.sand,
    transform: 'translate(8 36) rotate(-10)',
    marks: [54, 81].flatMap((y) => [10, 52].map((x) => [x, y, 38, 23, 'surface'])),
  },
  {
    theme: THEMES.mist,
    transform: 'translate(174 18) rotate(10)',
    marks: [56, 69, 82, 95].flatMap((y) => [
      [10, y, 48, 4, 'rule'],
      [72, y, 18, 4, 'bar'],
    ]),
  },
  {
    theme: THEMES.slate,
    transform: 'translate(82 6) scale(1.16)',
    marks: [58, 26, 16, 9].flatMap((width, index) => [
      [10, 55 + index * 14, 80, 7, 'surface'],
      [10, 55 + index * 14, width, 7, 'bar'],
    ]),
  },
];

/** Sketches of the three layouts, fanned out. */
export function LayoutsIllustration() {
  return (
    <View aria-hidden>
      <Svg width={280} height={170}>
        {PAGES.map(({ theme, transform, marks }) => (
          <G key={theme.label} transform={transform}>
            <Rect width={100} height={125} rx={7} fill={theme.background} stroke={theme.rule} />
            <Circle cx={18} cy={18} r={8} fill={theme.bar} />
            {[...HEADER_MARKS, ...marks].map(([x, y, width, height, colour], index) => (
              <Rect key={index} {...{ x, y, width, height }} rx={2} fill={theme[colour]} />
            ))}
          </G>
        ))}
      </Svg>
    </View>
  );
}
