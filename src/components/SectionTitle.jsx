import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { Text } from './Text';

export function SectionTitle({ title, action }) {
  return (
    <View style={[styles.row, !action && styles.spaced]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // An action's touch target already provides this space.
  spaced: { marginTop: spacing.sm },
  title: { flex: 1 },
});
