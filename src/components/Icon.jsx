import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../hooks/useTheme';

/** A decorative Ionicons glyph. The control around it carries the accessible label. */
export function Icon({ name, size = 20, tone = 'text', colour, style }) {
  const { colours } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={colour ?? colours[tone]} style={style} />
  );
}
