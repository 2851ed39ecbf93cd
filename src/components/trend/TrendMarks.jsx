import { Line, Rect } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const PART_YEAR_OUTLINE = { strokeWidth: 1.5, strokeDasharray: '4 3' };

function getBarOpacity({ isSelected, isPartYear }) {
  if (isPartYear) return isSelected ? 0.55 : 0.1;
  return isSelected ? 1 : 0.35;
}

/** A year's bar, with a dashed outline for a part year. The legend draws the same mark. */
export function TrendBar({ colour, isSelected, isPartYear, ...rectangle }) {
  return (
    <Rect
      {...rectangle}
      rx={Math.min(5, rectangle.height / 4)}
      fill={colour}
      fillOpacity={getBarOpacity({ isSelected, isPartYear })}
      {...(isPartYear && { stroke: colour, ...PART_YEAR_OUTLINE })}
    />
  );
}

/** The level of the typical full year. */
export function TypicalLine({ x, y, width }) {
  const { colours } = useTheme();
  return (
    <Line
      x1={x}
      x2={x + width}
      y1={y}
      y2={y}
      stroke={colours.text}
      strokeWidth={2}
      strokeLinecap="round"
    />
  );
}
