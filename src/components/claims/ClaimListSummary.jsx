import { StyleSheet, View } from 'react-native';
import { formatPence } from '../../../common/money';
import { formatQuantity } from '../../../common/wording';
import { spacing } from '../../constants/theme';
import { useClaimsCsv } from '../../hooks/useClaimsCsv';
import { ShareCsvButton } from '../ShareCsvButton';
import { Text } from '../Text';

/** The count and sum of the list that `filters` select, its `note`, and the button to share it. */
export function ClaimListSummary({ claimCount, amountPence, note, filters, action }) {
  const downloadCsv = useClaimsCsv(filters);
  const claims = formatQuantity(claimCount, 'itemised claim adds', 'itemised claims add');
  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Text variant="label" style={styles.sum}>
          {claims} up to {formatPence(amountPence)}
        </Text>
        {action}
        <ShareCsvButton createFile={downloadCsv} />
      </View>
      <Text variant="caption" tone="secondary">
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  sum: { flex: 1 },
});
