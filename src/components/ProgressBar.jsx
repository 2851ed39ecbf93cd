import { View } from 'react-native';
import { useTheme } from '../hooks/useTheme';

/** A decorative bar for `fraction`, clamped to 0..1. The text beside it states the figure. */
export function ProgressBar({ fraction, colour, height = 8 }) {
  const { colours } = useTheme();
  const percent = Math.min(Math.max(fraction ?? 0, 0), 1) * 100;
  const shape = { height, borderRadius: height / 2 };
  return (
    <View aria-hidden style={[shape, { backgroundColor: colours.track, overflow: 'hidden' }]}>
      <View style={[shape, { width: `${percent}%`, backgroundColor: colour }]} />
    </View>
  );
}
