import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Text } from '../Text';

/** A label with its value at the right. The value moves to its own line when both do not fit. */
export function LabelledValue({ label, value, variant = 'label', tone, valueTone = tone, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text variant={variant} tone={tone} style={styles.label}>
        {label}
      </Text>
      {value && (
        <Text variant={variant} tone={valueTone} isTabular>
          {value}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
