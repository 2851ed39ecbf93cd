import { StyleSheet, View } from 'react-native';
import { MEASURE_LABELS } from '../../../common/categories';
import { formatPence, formatShare, getShare } from '../../../common/money';
import { formatNationalRank } from '../../../common/ranks';
import { formatBudget, formatQuantity, formatSharedZero } from '../../../common/wording';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { measureIcons, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Returns the card's `value` and its `details` lines. */
function describeCategory(categoryTotal, share, profile) {
  const { amountPence, budgetState, nationalRank, tieCount, itemisedClaimCount } = categoryTotal;
  if (amountPence === null) {
    const claims = formatQuantity(itemisedClaimCount, 'itemised claim');
    if (profile.hasAnnualTotals) {
      return { value: budgetState === 'none' ? 'No budget' : 'Not published', details: [] };
    }
    return {
      value: null,
      details: [profile.hasClaimRows ? `${claims} so far` : 'No claims loaded'],
    };
  }
  const shareText = share === null ? null : `${formatShare(share)} of total`;
  const details = [
    [shareText, formatBudget(categoryTotal)].filter(Boolean).join(' · '),
    nationalRank && formatNationalRank(nationalRank, tieCount, categoryTotal.rankedMemberCount),
    formatSharedZero(amountPence, tieCount),
  ];
  return { value: formatPence(amountPence), details: details.filter(Boolean) };
}

export function CategoryCard({ categoryTotal, profile, onPress }) {
  const { category, amountPence } = categoryTotal;
  const { fill, bar } = useTheme().colours.measures[category];
  const share = amountPence === null ? null : getShare(amountPence, profile.totalPence);
  const { value, details } = describeCategory(categoryTotal, share, profile);
  const label = [MEASURE_LABELS[category], value, ...details].filter(Boolean).join(', ');

  return (
    <Card label={label} fill={fill} onPress={onPress}>
      <View style={styles.titleRow}>
        <Icon name={measureIcons[category]} colour={bar} />
        <View style={[styles.wrappingRow, styles.fill]}>
          <Text variant="strong">{MEASURE_LABELS[category]}</Text>
          {value && (
            <Text variant="strong" isTabular>
              {value}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" size={16} tone="secondary" />
      </View>
      {amountPence !== null && <ProgressBar fraction={share} colour={bar} />}
      {details.length > 0 && (
        <View style={styles.wrappingRow}>
          {details.map((detail) => (
            <Text key={detail} variant="caption" tone="secondary">
              {detail}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
