import { View } from 'react-native';
import { createThemedStyles } from '../hooks/useTheme';

/** Identifies a party beside its name. The outline keeps pale and dark colours visible. */
export function PartyDot({ colour }) {
  const styles = useStyles();
  return <View aria-hidden style={[styles.dot, { backgroundColor: colour }]} />;
}

const useStyles = createThemedStyles((colours) => ({
  dot: { width: 11, height: 11, borderRadius: 6, borderWidth: 1, borderColor: colours.outline },
}));
