import { View } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice in a sheet. `role` is `radio` or `checkbox`; `leading` precedes the text. */
export function OptionRow({ title, description, leading, role = 'radio', isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={[title, description].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        {description && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </View>
      {isSelected && <Icon name="checkmark-circle" size={24} tone="link" />}
      {!isSelected && role === 'checkbox' && (
        <Icon name="ellipse-outline" size={24} tone="outline" />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.row,
  },
  selected: { backgroundColor: colours.selected },
  text: { flex: 1 },
}));
