import { StyleSheet, View } from 'react-native';
import { MEASURE_LABELS } from '../../../common/categories';
import { MEASURE_NOTES } from '../../../common/measureNotes';
import { formatPence, formatShare, formatWholePounds, getShare } from '../../../common/money';
import { formatNationalRank } from '../../../common/ranks';
import { formatBudget, formatSharedZero, formatTotalsDue } from '../../../common/wording';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MemberYearNotes } from '../../components/MemberYearNotes';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { measureIcons, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

function joinPhrases(phrases) {
  const line = phrases.filter(Boolean).join(' · ');
  return line.charAt(0).toUpperCase() + line.slice(1);
}

function describeBudget(categoryTotal, budgetShare) {
  const { budgetPence, budgetReason } = categoryTotal;
  const budget =
    budgetShare === null
      ? formatBudget(categoryTotal)
      : `${formatShare(budgetShare)} of the ${formatWholePounds(budgetPence)} budget`;
  return joinPhrases([budget, budgetReason]);
}

/** The notes of `office` and `other` describe some members only, so they are not shown here. */
function getCategoryNote({ category, budgetState }) {
  const isApplicable =
    category === 'accommodation'
      ? budgetState === 'none'
      : ['staffing', 'travel'].includes(category);
  return isApplicable && MEASURE_NOTES[category];
}

function NationalPosition({ categoryTotal }) {
  const { amountPence, nationalRank, tieCount, rankedMemberCount, typicalPence } = categoryTotal;
  if (nationalRank === null) return <Text variant="captionStrong">Not ranked</Text>;
  return (
    <View style={styles.position}>
      <Text variant="captionStrong">
        {joinPhrases([
          formatNationalRank(nationalRank, tieCount, rankedMemberCount),
          formatSharedZero(amountPence, tieCount),
        ])}
      </Text>
      {typicalPence !== null && (
        <Text variant="captionStrong">Typical full year {formatWholePounds(typicalPence)}</Text>
      )}
    </View>
  );
}

function PublishedAmount({ categoryTotal, profile, barColour }) {
  const { category, amountPence, budgetState, budgetPence } = categoryTotal;
  const budgetShare = budgetState === 'capped' ? getShare(amountPence, budgetPence) : null;
  const lines = [
    describeBudget(categoryTotal, budgetShare),
    amountPence < 0 && 'IPSA’s annual figure is below zero, as can happen after a refund.',
    getCategoryNote(categoryTotal),
  ];
  return (
    <>
      <Text variant="amount">{formatPence(amountPence)}</Text>
      {budgetShare !== null && (
        <View style={styles.budgetBar}>
          <ProgressBar fraction={budgetShare} colour={barColour} />
        </View>
      )}
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="caption" tone="secondary">
          {line}
        </Text>
      ))}
      <NationalPosition categoryTotal={categoryTotal} />
      {profile.isMember && (
        <MemberYearNotes member={profile} measure={category} style={styles.notes} />
      )}
    </>
  );
}

function describeMissingAmount(categoryTotal, profile) {
  if (!profile.hasAnnualTotals) {
    return ['In progress', `Only claims are published so far. ${formatTotalsDue(profile)}`];
  }
  if (categoryTotal.budgetState === 'none') {
    const explanation = `This MP had no such budget in ${profile.yearId}`;
    return ['No budget', joinPhrases([explanation, categoryTotal.budgetReason])];
  }
  return ['Not published', 'IPSA’s annual figures have no amount for this MP in this category.'];
}

function MissingAmount({ categoryTotal, profile }) {
  const [title, explanation] = describeMissingAmount(categoryTotal, profile);
  return (
    <>
      <Text variant="title">{title}</Text>
      <Text variant="caption" tone="secondary">
        {explanation}
      </Text>
    </>
  );
}

/** The category's annual total with its budget, rank and context, or the reason there is none. */
export function CategorySummaryCard({ categoryTotal, profile }) {
  const { category, amountPence } = categoryTotal;
  const { fill, bar } = useTheme().colours.measures[category];
  return (
    <Card fill={fill} style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name={measureIcons[category]} colour={bar} />
        <Text role="heading" variant="strong" style={styles.title}>
          {MEASURE_LABELS[category]}, {profile.yearId}
        </Text>
      </View>
      {amountPence === null ? (
        <MissingAmount categoryTotal={categoryTotal} profile={profile} />
      ) : (
        <PublishedAmount categoryTotal={categoryTotal} profile={profile} barColour={bar} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  budgetBar: { marginBottom: spacing.xs },
  position: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
  notes: { marginTop: spacing.sm },
});
