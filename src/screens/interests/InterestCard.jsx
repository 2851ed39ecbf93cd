import { View } from 'react-native';
import { formatQuantity } from '../../../common/wording';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { describeDates, describeTerms, formatSummary } from './describeInterest';

const COLLAPSED_PAYMENT_COUNT = 3;
/** Some entries have no title, only a paragraph, which is hard to read in bold. */
const MAX_TITLE_LENGTH = 120;

function InterestDetails({ interest, summaryVariant }) {
  const styles = useStyles();
  const terms = describeTerms(interest);
  const dates = describeDates(interest);
  return (
    <View accessible style={styles.details}>
      <Text variant={interest.summary.length > MAX_TITLE_LENGTH ? 'small' : summaryVariant}>
        {formatSummary(interest.summary)}
      </Text>
      {interest.description && <Text variant="small">{interest.description}</Text>}
      {terms !== '' && <Text variant="caption">{terms}</Text>}
      {dates !== '' && (
        <Text variant="caption" tone="secondary">
          {dates}
        </Text>
      )}
    </View>
  );
}

/** An entry of the register with its payments, of which the first few show until `isExpanded`. */
export function InterestCard({ interest, payments, isExpanded, onExpand }) {
  const styles = useStyles();
  const visiblePayments = isExpanded ? payments : payments.slice(0, COLLAPSED_PAYMENT_COUNT);
  return (
    <Card style={styles.card}>
      <InterestDetails interest={interest} summaryVariant="strong" />
      {visiblePayments.map((payment) => (
        <View key={payment.id} style={styles.payment}>
          <InterestDetails interest={payment} summaryVariant="label" />
        </View>
      ))}
      {visiblePayments.length < payments.length && (
        <Button
          variant="text"
          icon="chevron-down"
          label={`Show all ${formatQuantity(payments.length, 'payment')}`}
          onPress={onExpand}
          style={styles.expandButton}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: spacing.md, marginBottom: spacing.md },
  details: { gap: 3 },
  payment: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colours.border },
  expandButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
}));
