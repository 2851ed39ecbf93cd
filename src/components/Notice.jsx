import { View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

const DEFAULT_ICONS = {
  info: 'information-circle-outline',
  warning: 'information-circle-outline',
  error: 'alert-circle-outline',
};

/** Context in a tinted box. `variant` is `info`, `warning` or `error`; errors are announced. */
export function Notice({
  title,
  message,
  variant = 'info',
  isAnnounced = variant === 'error',
  icon,
  children,
  style,
}) {
  const styles = useStyles();
  const isError = variant === 'error';
  useAnnouncement(isAnnounced && [title, message].filter(Boolean).join('. '));
  return (
    <View role={isAnnounced ? 'alert' : undefined} style={[styles.notice, styles[variant], style]}>
      <Icon name={icon ?? DEFAULT_ICONS[variant]} tone={isError ? 'error' : 'secondary'} />
      <View style={styles.content}>
        {title && (
          <Text variant="label" tone={isError ? 'error' : 'text'}>
            {title}
          </Text>
        )}
        {message && (
          <Text variant="caption" tone={variant === 'info' ? 'secondary' : 'text'}>
            {message}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.row },
  info: { backgroundColor: colours.input },
  warning: { backgroundColor: colours.warning },
  error: { backgroundColor: colours.input },
  content: { flex: 1, gap: 2, alignItems: 'flex-start', justifyContent: 'center' },
}));
