import { ActivityIndicator } from 'react-native';
import { radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = { primary: 'onAction', secondary: 'link', destructive: 'error', text: 'link' };

/** A pill button. `variant` is `primary`, `secondary` (outlined), `destructive` or `text`. */
export function Button({ label, icon, variant = 'primary', isBusy, isDisabled, style, ...props }) {
  const styles = useStyles();
  const { colours } = useTheme();
  const tone = isDisabled ? 'secondary' : LABEL_TONES[variant];
  return (
    <Touchable
      label={label}
      isDisabled={Boolean(isDisabled || isBusy)}
      aria-busy={isBusy}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={tone} style={isBusy && styles.hidden} />}
      <Text
        variant="strong"
        tone={tone}
        align="center"
        style={[styles.label, isBusy && styles.hidden]}
      >
        {label}
      </Text>
      {isBusy && <ActivityIndicator aria-hidden color={colours[tone]} style={styles.spinner} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colours.action },
  secondary: { borderColor: colours.link },
  destructive: { borderColor: colours.error },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { backgroundColor: colours.border, borderColor: 'transparent' },
  label: { flexShrink: 1, fontSize: 15 },
  // The label keeps its width under the spinner, so the layout does not move.
  hidden: { opacity: 0 },
  spinner: { position: 'absolute' },
}));
