import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** The `serviceNotes` of `describeTableRow`. In an election year, most rows have them. */
export function ServiceNotes({ notes }) {
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      <Icon name="time-outline" size={14} tone="secondary" style={styles.icon} />
      <Text variant="caption" tone="secondary" style={styles.text}>
        {notes.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
