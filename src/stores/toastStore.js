import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** `hostIds` lists the mounted toast hosts. The last is frontmost and displays the toast. */
export const useToastStore = create(() => ({ toast: null, hostIds: [] }));

/** Displays and announces `message`. `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Refuses a selection beyond its limit, with `message` and haptic feedback. */
export function showLimitToast(message) {
  showToast(message);
  // Rejects on a phone without a vibrator, where the toast is enough.
  notificationAsync(NotificationFeedbackType.Warning).catch(() => {});
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

/** Returns a function that unregisters the host. */
export function registerToastHost(hostId) {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}
