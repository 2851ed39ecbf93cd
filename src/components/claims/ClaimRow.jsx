import { View } from 'react-native';
import { MEASURE_LABELS } from '../../../common/categories';
import { formatClaimDescription, formatClaimStatus } from '../../../common/claimWording';
import { formatDate } from '../../../common/dates';
import { formatPence } from '../../../common/money';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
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
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.leadingText}>
            {claim.costType}
          </Text>
          <Text variant="strong" isTabular>
            {amount}
          </Text>
        </View>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {description}
        </Text>
        <View style={styles.line}>
          <Text variant="caption" tone="secondary" style={styles.leadingText}>
            {memberName && <Text variant="captionStrong">{memberName} · </Text>}
            {category}
          </Text>
          <Text variant="caption" tone="secondary">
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
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  leadingText: { flex: 1 },
  badge: { marginTop: spacing.xs },
}));
