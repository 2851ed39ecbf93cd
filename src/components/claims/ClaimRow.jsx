import { View } from 'react-native';
import { MEASURE_LABELS } from '../../../common/categories';
import { formatClaimDescription, formatClaimStatus } from '../../../common/claimWording';
import { formatDate } from '../../../common/dates';
import { formatPence } from '../../../common/money';
import { measureIcons, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { Badge } from '../Badge';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/**
 * One itemised claim, with its status unless it was simply paid. `hasMemberName` is for lists of
 * several members. A boolean `isSelected` makes the row a checkbox.
 */
export function ClaimRow({ claim, hasMemberName, isSelected, onPress }) {
  const styles = useStyles();
  const categoryColour = useTheme().colours.measures[claim.category].bar;
  const isCheckbox = isSelected !== undefined;
  const memberName = hasMemberName && claim.memberName;
  const amount = formatPence(claim.amountPence);
  const status = formatClaimStatus(claim);
  const description = formatClaimDescription(claim);
  const category = MEASURE_LABELS[claim.category];
  const date = formatDate(claim.date);

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      label={[claim.costType, amount, status, description, memberName, category, date]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {isCheckbox && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isSelected ? 'link' : 'outline'}
          size={24}
        />
      )}
      <View style={styles.content}>
        <View style={styles.title}>
          <Text variant="strong" numberOfLines={2} style={styles.costType}>
            {claim.costType}
          </Text>
          <Text variant="strong" isTabular>
            {amount}
          </Text>
        </View>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {description}
        </Text>
        <View style={styles.details}>
          {memberName && <Text variant="captionStrong">{memberName}</Text>}
          <View style={styles.category}>
            <Icon name={measureIcons[claim.category]} colour={categoryColour} size={14} />
            <Text variant="caption" tone="secondary">
              {category}
            </Text>
          </View>
          <Text variant="caption" tone="secondary" style={styles.date}>
            {date}
          </Text>
        </View>
        {status && <Badge variant="warning" text={status} style={styles.badge} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  content: { flex: 1, gap: 2 },
  title: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  costType: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  category: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { marginLeft: 'auto' },
  badge: { marginTop: spacing.xs },
}));
