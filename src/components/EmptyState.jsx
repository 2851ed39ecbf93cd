import { View } from 'react-native';
import { spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Says why there is nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({ icon, title, message, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.container} {...props}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={30} tone="secondary" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message && (
        <Text variant="small" tone="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  container: { alignItems: 'center', gap: 6, paddingVertical: spacing.page },
  iconCircle: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    backgroundColor: colours.input,
  },
  message: { maxWidth: 320 },
  actions: { gap: spacing.sm, marginTop: spacing.md, minWidth: 160 },
}));
