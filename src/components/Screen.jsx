import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useTheme } from '../hooks/useTheme';
import { SampleDataLabel } from './SampleDataLabel';
import { SavedDataBanner } from './SavedDataBanner';
import { ScreenHeader } from './ScreenHeader';

/** The header, the saved-data banner of `query`, and a body that stays above the keyboard. */
export function Screen({ title, hasBackButton, action, query, children }) {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Android is edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colours.background, paddingTop: insets.top }]}
    >
      <SampleDataLabel />
      <ScreenHeader title={title} hasBackButton={hasBackButton} action={action} />
      {query && <SavedDataBanner query={query} />}
      {children}
    </KeyboardAvoidingView>
  );
}

/** Page padding for scrolling content. It clears the home indicator unless a tab bar does. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.page + (isAboveTabBar ? 0 : insets.bottom),
  };
}

/** The scrolling body of a screen, with page padding and pull to refresh. */
export function ScreenScrollView({ contentContainerStyle, ...props }) {
  const { colours } = useTheme();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl tintColor={colours.secondary} {...usePullToRefresh()} />}
      contentContainerStyle={[useContentPadding(), styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: spacing.md },
});
