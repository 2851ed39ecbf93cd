import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MEASURE_LABELS } from '../../../common/categories';
import { formatCompactPounds, formatWholePounds } from '../../../common/money';
import { Card } from '../../components/Card';
import { CategorySplitBar } from '../../components/costs/CategorySplitBar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { OverviewSheet } from './OverviewSheet';

function listStatistics({ overview, typicalPence }, measure) {
  const scope = measure === 'total' ? 'total, all MPs' : MEASURE_LABELS[measure].toLowerCase();
  return [
    { amountPence: overview.amountsPence[measure], format: formatCompactPounds, caption: scope },
    { amountPence: typicalPence[measure], format: formatWholePounds, caption: 'typical full year' },
  ]
    .filter(({ amountPence }) => amountPence !== null)
    .map(({ amountPence, format, caption }) => ({ value: format(amountPence), caption }));
}

/** The national figures of the sorted `measure`. It opens the whole overview in a sheet. */
export function OverviewCard({ table, measure }) {
  const { colours } = useTheme();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const statistics = listStatistics(table, measure);
  const summary = statistics.map(({ value, caption }) => `${value} ${caption}`).join(', ');

  return (
    <>
      <Card
        label={`National overview, ${summary}`}
        fill={measure === 'total' ? colours.summary : colours.measures[measure].fill}
        onPress={() => setIsSheetVisible(true)}
        style={styles.card}
      >
        <View style={styles.row}>
          <View style={styles.statistics}>
            {statistics.map(({ value, caption }) => (
              <View key={caption} style={styles.statistic}>
                <Text variant="heading">{value}</Text>
                <Text variant="caption">{caption}</Text>
              </View>
            ))}
          </View>
          <Icon name="chevron-forward" size={18} />
        </View>
        <CategorySplitBar amountsPence={table.overview.amountsPence} measure={measure} />
      </Card>
      <OverviewSheet
        table={table}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  statistics: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  statistic: { flexGrow: 1 },
});
