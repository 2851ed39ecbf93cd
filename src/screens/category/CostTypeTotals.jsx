import { View } from 'react-native';
import { formatPence } from '../../../common/money';
import { formatQuantity } from '../../../common/wording';
import { Icon } from '../../components/Icon';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

function TotalRow({ title, caption, amountPence, onPress }) {
  const styles = useStyles();
  const amount = formatPence(amountPence);
  const content = (
    <>
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        {caption && (
          <Text variant="caption" tone="secondary">
            {caption}
          </Text>
        )}
      </View>
      <Text variant="strong" isTabular>
        {amount}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={`${title}, ${amount}, ${caption}`} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </Touchable>
  );
}

/** The itemised claims summed by cost type. */
export function CostTypeTotals({ costTypes, onSelect }) {
  return (
    <View>
      {costTypes.map(({ costType, claimCount, amountPence }) => (
        <TotalRow
          key={costType}
          title={costType}
          caption={formatQuantity(claimCount, 'claim')}
          amountPence={amountPence}
          onPress={() => onSelect(costType)}
        />
      ))}
    </View>
  );
}

/** IPSA's aggregate rows. They are not claims, so they open nothing. */
export function YearlyTotals({ aggregates, isYearInProgress, description }) {
  if (aggregates.length === 0) return null;
  return (
    <View>
      <SectionTitle title={isYearInProgress ? 'Yearly totals so far' : 'Yearly totals'} />
      {description && (
        <Text variant="caption" tone="secondary">
          {description}
        </Text>
      )}
      {aggregates.map(({ costType, qualifier, amountPence }, index) => (
        <TotalRow key={index} title={costType} caption={qualifier} amountPence={amountPence} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  text: { flex: 1 },
}));
