import { View } from 'react-native';
import { cardShadow, radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Touchable } from './Touchable';

/** Raised by default, flat with a `fill` colour. With `onPress` it is a control with a `label`. */
export function Card({ fill, style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  const surface = fill ? { backgroundColor: fill } : styles.raised;
  return <Container style={[styles.card, surface, style]} {...props} />;
}

const useStyles = createThemedStyles((colours) => ({
  card: { padding: 14, gap: spacing.sm, borderRadius: radii.card },
  raised: { backgroundColor: colours.card, boxShadow: cardShadow },
}));
