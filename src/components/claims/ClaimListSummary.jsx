import { View } from 'react-native';
import { formatPence } from '../../../common/money';
import { formatQuantity } from '../../../common/wording';
import { radii, spacing } from '../../constants/theme';
import { useClaimsCsv } from '../../hooks/useClaimsCsv';
import { createThemedStyles } from '../../hooks/useTheme';
import { ShareCsvButton } from '../ShareCsvButton';
import { Text } from '../Text';

/** The count and sum of the list that `filters` select, its `note`, and the button to share it. */
export function ClaimListSummary({ claimCount, amountPence, note, filters, action }) {
  const styles = useStyles();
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
      <Text variant="caption" tone="secondary" style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colours) => ({
  summary: {
    paddingTop: 2,
    paddingRight: 2,
    paddingBottom: 10,
    paddingLeft: 14,
    borderRadius: radii.row,
    backgroundColor: colours.input,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  sum: { flex: 1, paddingVertical: spacing.xs },
  note: { paddingRight: spacing.sm },
}));
