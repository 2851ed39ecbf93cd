import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Text } from '../Text';

const MIN_LABEL_WIDTH = 84;

/** A label that wraps beside its value. With large text, the value moves to its own line. */
export function LabelledValue({ label, value, variant = 'label', tone, valueTone = tone, style }) {
  const flexBasis = MIN_LABEL_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.row, style]}>
      <Text variant={variant} tone={tone} style={[styles.label, { flexBasis }]}>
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
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
