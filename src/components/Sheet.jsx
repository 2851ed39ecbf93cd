import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const SLIDE = { duration: 240 };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/**
 * A slide-up sheet. The backdrop, a downward drag and Android's back button call `onClose`.
 * `children` scroll, unless `hasOwnList` gives them the full height for their own list.
 * `footer` stays visible below them.
 */
export function Sheet({ isVisible, onClose, title, description, hasOwnList, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);
  // The modal stays mounted until the closing animation ends.
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : windowHeight, SLIDE));
    if (isVisible) return undefined;
    const timer = setTimeout(() => setIsMounted(false), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [isVisible, offset, windowHeight]);

  // A link can open another screen. iOS would keep the modal above it, and Android would remove
  // the modal without calling `onRequestClose`.
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (isVisible && !isScreenFocused) onClose();
  }, [isVisible, isScreenFocused, onClose]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // The sheet returns to rest unless `onClose` hides it.
      offset.set(withTiming(0, SLIDE));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  if (!isMounted) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
          <Pressable aria-hidden focusable={false} onPress={onClose} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.anchor, { paddingTop: insets.top + spacing.xl }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              hasOwnList && styles.fill,
              { paddingBottom: insets.bottom + spacing.md },
              slideStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <View style={styles.handle} />
                <View style={styles.titleRow}>
                  <Text role="heading" variant="subtitle" style={styles.fill}>
                    {title}
                  </Text>
                  <IconButton label="Close" icon="close" tone="secondary" onPress={onClose} />
                </View>
                {description && (
                  <Text variant="small" tone="secondary">
                    {description}
                  </Text>
                )}
              </View>
            </GestureDetector>
            {hasOwnList ? (
              children
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.content}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colours) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colours.backdrop },
  anchor: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colours.card,
  },
  header: { paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: 3,
    backgroundColor: colours.track,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
}));
