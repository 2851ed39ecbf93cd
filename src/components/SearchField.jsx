import { TextInput, View } from 'react-native';
import { fonts, radii, sizes, spacing } from '../constants/theme';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_SEARCH_LENGTH = 100;

export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search-outline" size={19} tone="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={18}
          tone="secondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    backgroundColor: colours.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colours.text,
  },
}));
