import { View } from 'react-native';
import { MEASURE_LABELS } from '../../../common/categories';
import { formatCompactPounds, formatCount, formatWholePounds } from '../../../common/money';
import { formatQuantity, formatTotalsDue } from '../../../common/wording';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { SkeletonBlocks } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { radii, spacing } from '../../constants/theme';
import { useNationalTable } from '../../hooks/useNationalTable';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { getDistribution } from './distribution';
import { DistributionChart } from './DistributionChart';

const KNOWN_CAUSES =
  'London-area MPs have no accommodation budget, travel depends on distance from Westminster, ' +
  'and “other” includes the costs of closing an office.';

function NothingToCompare({ message }) {
  return <EmptyState icon="stats-chart-outline" title="Nothing to compare" message={message} />;
}

function MemberCount({ count, caption }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.count}>
      <Text variant="strong" align="center">
        {formatQuantity(count, 'MP')}
      </Text>
      <Text variant="caption" tone="secondary" align="center">
        {caption}
      </Text>
    </View>
  );
}

function describeMiddleHalf({ lowerQuartilePence, upperQuartilePence }) {
  const [lower, upper] = [lowerQuartilePence, upperQuartilePence].map(formatWholePounds);
  return `The middle half had costs of ${lower === upper ? lower : `${lower} to ${upper}`}.`;
}

function DistributionCard({ rows, categoryTotal, profile }) {
  const styles = useStyles();
  const { category, amountPence, typicalMemberCount } = categoryTotal;
  const colour = useTheme().colours.measures[category].bar;
  const distribution = getDistribution(rows, { category, memberId: profile.id, amountPence });
  if (!distribution) return <NothingToCompare message="No full-year MP has a published amount." />;

  const { memberCount, binWidthPence, lowerCount, equalCount, higherCount } = distribution;
  const title = `${MEASURE_LABELS[category]} costs of ${formatQuantity(memberCount, 'full-year MP')}`;
  const notes = [
    describeMiddleHalf(distribution),
    typicalMemberCount < memberCount &&
      `The typical full year counts only the ${formatCount(typicalMemberCount)} with this budget.`,
    profile.isPartYear && 'This MP sat for part of the year, so the amounts are not like for like.',
  ];
  return (
    <Card>
      <View>
        <Text role="heading" variant="label">
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          Number of MPs, by amount to the nearest {formatWholePounds(binWidthPence)}
        </Text>
      </View>
      <DistributionChart
        bins={distribution.bins}
        binWidthPence={binWidthPence}
        markedBinIndex={distribution.markedBinIndex}
        markerLabel={`This MP: ${formatCompactPounds(amountPence)}`}
        colour={colour}
        description={`Chart: ${title}. ${profile.name} had ${formatWholePounds(amountPence)}; ${lowerCount} had less and ${higherCount} had more.`}
      />
      <View style={styles.counts}>
        <MemberCount count={lowerCount} caption="lower" />
        {equalCount > 0 && <MemberCount count={equalCount} caption="the same" />}
        <MemberCount count={higherCount} caption="higher" />
      </View>
      <Text variant="caption" tone="secondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}

function NationalDistribution(props) {
  return (
    <QueryState query={useNationalTable()} skeleton={<SkeletonBlocks heights={[360, 90]} />}>
      {({ items }) => (
        <>
          <DistributionCard rows={items} {...props} />
          <Notice title="Why amounts differ" message={KNOWN_CAUSES} />
        </>
      )}
    </QueryState>
  );
}

/** "Where this sits": the spread of all full-year members, with this member marked. */
export function DistributionSection({ categoryTotal, profile }) {
  if (!profile.hasAnnualTotals) return <NothingToCompare message={formatTotalsDue(profile)} />;
  if (!profile.isMember) {
    return <NothingToCompare message={`Only MPs who sat in ${profile.yearId} are compared.`} />;
  }
  if (categoryTotal.amountPence === null) {
    return <NothingToCompare message="This MP has no published amount in this category." />;
  }
  return <NationalDistribution categoryTotal={categoryTotal} profile={profile} />;
}

const useStyles = createThemedStyles((colours) => ({
  counts: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
    backgroundColor: colours.input,
  },
  count: { flex: 1 },
}));
