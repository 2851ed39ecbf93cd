import { Platform, Pressable, StyleSheet } from 'react-native';
import { sizes } from '../constants/theme';

/** React Native gives the `tab` role no iOS trait, so VoiceOver would read a tab as plain text. */
export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });

/** The base of every control: a role, a required `label`, a 44 pt target and a pressed state. */
export function Touchable({ label, role = 'button', isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  pressed: { opacity: 0.6 },
});
