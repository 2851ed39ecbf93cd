import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** `hostIds` lists the mounted toast hosts. The last is frontmost and displays the toast. */
export const useToastStore = create(() => ({ toast: null, hostIds: [] }));

/** Displays and announces `message`. `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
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
