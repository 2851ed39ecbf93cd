import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radii, spacing } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';

/** Pulses its placeholder blocks. Reanimated disables the pulse under reduced motion. */
function Skeleton({ children }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ gap: spacing.md }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

function SkeletonBlock({ height, width = '100%', radius = radii.card }) {
  const { colours } = useTheme();
  return <View style={{ height, width, borderRadius: radius, backgroundColor: colours.track }} />;
}

/** One full-width block for each entry of `heights`. */
export function SkeletonBlocks({ heights = [76, 76, 76, 76, 76] }) {
  return (
    <Skeleton>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
}
