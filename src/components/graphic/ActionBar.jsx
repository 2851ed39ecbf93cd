import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button } from '../Button';

/** A bar at the bottom of a screen: `children`, above a row of `buttons` given as Button props. */
export function ActionBar({ buttons, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      {children}
      <View style={styles.buttons}>
        {buttons.map((buttonProps) => (
          <Button key={buttonProps.label} style={styles.button} {...buttonProps} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.page,
    borderTopWidth: 1,
    borderTopColor: colours.border,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
}));
