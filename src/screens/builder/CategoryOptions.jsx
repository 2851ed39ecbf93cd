import { StyleSheet, View } from 'react-native';
import { CATEGORIES, MEASURE_LABELS } from '../../../common/categories';
import { Chip } from '../../components/Chip';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { showToast } from '../../stores/toastStore';

export function CategoryOptions({ categories, onChange }) {
  function toggleCategory(category) {
    if (!categories.includes(category)) onChange({ categories: [...categories, category] });
    else if (categories.length === 1) showToast('Keep at least one category.');
    else onChange({ categories: categories.filter((other) => other !== category) });
  }

  return (
    <>
      <SectionTitle title="Categories" />
      <View style={styles.chips}>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            text={MEASURE_LABELS[category]}
            isSelected={categories.includes(category)}
            onPress={() => toggleCategory(category)}
          />
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        The total always covers all five.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
