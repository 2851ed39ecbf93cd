import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { hideToast, registerToastHost, useToastStore } from '../stores/toastStore';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;
const HEADER_CLEARANCE = 96;

/**
 * Displays the current toast below the header, clear of the keyboard and bottom bars.
 * A sheet is a separate native window, so it mounts its own host.
 */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerToastHost(hostId), [hostId]);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  function runAction() {
    hideToast();
    toast.action.onPress();
  }

  return (
    <View
      role="alert"
      style={[
        styles.toast,
        { top: insets.top + HEADER_CLEARANCE, pointerEvents: toast.action ? 'auto' : 'none' },
      ]}
    >
      <Text variant="small" tone="onInverse" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <Touchable label={toast.action.label} onPress={runAction} style={styles.action}>
          <Text variant="label" tone="onInverse" style={styles.actionText}>
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  toast: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colours.inverse,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionText: { textDecorationLine: 'underline' },
}));
