import { View } from 'react-native';
import { MEASURE_LABELS } from '../../../common/categories';
import { STATUS_LABELS } from '../../../common/claimWording';
import { formatDate } from '../../../common/dates';
import { formatPence } from '../../../common/money';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const NOT_PUBLISHED = 'Not published';

/** `facts` maps each label to its value. A null value omits the row. */
function FactTable({ title, facts, footnote }) {
  const styles = useStyles();
  return (
    <View>
      <SectionTitle title={title} />
      {Object.entries(facts)
        .filter(([, value]) => value !== null)
        .map(([label, value]) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
            <Text variant="small" tone="secondary">
              {label}
            </Text>
            <Text selectable variant="label" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      {footnote && (
        <Text variant="caption" tone="secondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

/** Every published field of `claim`. `year` is its financial year, if the year list has loaded. */
export function ClaimFacts({ claim, year }) {
  const isDatedOutsideYear = year && (claim.date < year.startDate || claim.date > year.endDate);
  return (
    <>
      <FactTable
        title="Payment"
        facts={{
          Status: STATUS_LABELS[claim.status],
          Reason: claim.statusReason,
          Claimed: formatPence(claim.claimedPence),
          Paid: formatPence(claim.paidPence),
          'Not paid': claim.notPaidPence === 0 ? null : formatPence(claim.notPaidPence),
          Repaid: formatPence(claim.repaidPence),
        }}
        footnote="The amount at the top is what was paid, minus anything repaid."
      />
      <FactTable
        title="Details"
        facts={{
          Date: formatDate(claim.date),
          'Financial year': claim.yearId,
          Category: MEASURE_LABELS[claim.category],
          'Cost type': claim.costType,
          Supplier: claim.supplier ?? NOT_PUBLISHED,
          Reference: claim.reference ?? NOT_PUBLISHED,
        }}
        footnote={
          isDatedOutsideYear &&
          `IPSA counts this claim in ${claim.yearId}, although it is dated outside that year.`
        }
      />
    </>
  );
}

const useStyles = createThemedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  value: { flexShrink: 1 },
  footnote: { marginTop: spacing.sm },
}));
