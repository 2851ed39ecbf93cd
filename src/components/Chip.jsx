import { ScrollView } from 'react-native';
import { radii, spacing } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill for a sort order, filter or option. `role` is `button`, `radio` or `checkbox`. */
export function Chip({
  text,
  label = text,
  role = 'button',
  icon,
  trailingIcon,
  isSelected = false,
  maxTextScale = 2,
  style,
  ...props
}) {
  const styles = useStyles();
  const tone = isSelected ? 'onAction' : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={17} tone={tone} />}
      <Text
        variant="label"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={maxTextScale}
        style={styles.text}
      >
        {text}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} tone={tone} />}
    </Touchable>
  );
}

/** One row of chips that scrolls sideways, edge to edge, inside a parent with page padding. */
export function ChipRow({ ref, children, style }) {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colours) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
    backgroundColor: colours.input,
  },
  selected: { backgroundColor: colours.action },
  text: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.page },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.page },
}));
