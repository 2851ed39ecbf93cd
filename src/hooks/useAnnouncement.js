import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Reads `message` aloud when it appears or changes. iOS has no live regions to do this. Screens
 * stay mounted below the focused one, and are silent there.
 */
export function useAnnouncement(message) {
  useFocusEffect(
    useCallback(() => {
      if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]),
  );
}
