import { View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Text } from './Text';

/** A small status label, such as "Part year" or "Repaid". `variant` is `neutral` or `warning`. */
export function Badge({ text, variant = 'neutral', style }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[variant], style]}>
      <Text variant="captionStrong">{text}</Text>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.row,
  },
  neutral: { backgroundColor: colours.input },
  warning: { backgroundColor: colours.warning },
}));
