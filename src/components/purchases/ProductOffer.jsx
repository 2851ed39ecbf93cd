import { View } from 'react-native';
import { formatQuantity } from '../../../common/wording';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Button } from '../Button';
import { Text } from '../Text';

/** One product and its buy button. `price` is undefined until the store has supplied it. */
export function ProductOffer({ product, price, isBusy, isDisabled, onBuy }) {
  const styles = useStyles();
  const creditText = formatQuantity(product.creditCount, 'credit');
  return (
    <View style={[styles.offer, product.creditCount > 1 && styles.highlighted]}>
      <View style={styles.description}>
        <Text variant="heading">{product.name}</Text>
        <Text variant="small" tone="secondary">
          {creditText}
        </Text>
      </View>
      <Button
        label={price ?? 'Buy'}
        aria-label={[`Buy ${product.name}`, creditText, price].filter(Boolean).join(', ')}
        isBusy={isBusy}
        isDisabled={!isBusy && (isDisabled || !price)}
        onPress={onBuy}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colours.input,
  },
  highlighted: { backgroundColor: colours.selected },
  description: { flexGrow: 1 },
  button: { minWidth: 112 },
}));
