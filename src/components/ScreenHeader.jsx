import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A main tab has a large title. A screen above the tabs has a back button and a small one. */
export function ScreenHeader({ title, hasBackButton, action }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          label="Back"
          icon="chevron-back"
          size={24}
          // `pop` reaches the root stack also from a tab of the profile.
          onPress={() => navigation.pop()}
          style={styles.backButton}
        />
      )}
      <Text
        role={title ? 'heading' : undefined}
        variant={hasBackButton ? 'strong' : 'title'}
        numberOfLines={hasBackButton ? 2 : 1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  backButton: { marginLeft: -spacing.lg, marginRight: -spacing.md },
  title: { flex: 1, minWidth: 0 },
});
