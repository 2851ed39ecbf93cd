import { View } from 'react-native';
import { formatCount, formatPence, formatWholePounds } from '../../../common/money';
import { formatRank } from '../../../common/ranks';
import { formatSharedZero, formatTotalsDue, SALARY_NOTE } from '../../../common/wording';
import { Card } from '../../components/Card';
import { MemberYearNotes } from '../../components/MemberYearNotes';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';

function Statistic({ value, caption }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.statistic}>
      <Text variant="strong" align="center">
        {value}
      </Text>
      <Text variant="caption" align="center">
        {caption}
      </Text>
    </View>
  );
}

function PublishedTotal({ profile }) {
  const styles = useStyles();
  const { totalPence, totalRank, totalTieCount, rankedMemberCount, typicalTotalPence } = profile;
  const sharedZero = formatSharedZero(totalPence, totalTieCount);
  return (
    <>
      <Text variant="amount" align="center">
        {formatPence(totalPence)}
      </Text>
      <Text variant="caption" align="center">
        {SALARY_NOTE}
      </Text>
      {profile.isMember && <MemberYearNotes member={profile} style={styles.notes} />}
      {totalRank !== null && (
        <View style={styles.statistics}>
          <Statistic
            value={formatRank(totalRank, totalTieCount)}
            caption={`of ${formatCount(rankedMemberCount)} MPs${sharedZero ? ` · ${sharedZero}` : ''}`}
          />
          {typicalTotalPence !== null && (
            <Statistic value={formatWholePounds(typicalTotalPence)} caption="typical full year" />
          )}
        </View>
      )}
    </>
  );
}

function MissingTotal({ profile }) {
  const [title, explanation] = profile.hasAnnualTotals
    ? ['Not published', 'IPSA’s annual figures have no entry for this MP.']
    : ['In progress', `Only claims are published so far. ${formatTotalsDue(profile)}`];
  return (
    <>
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text variant="caption" align="center">
        {explanation}
      </Text>
    </>
  );
}

/** The year's total with the context that must accompany it, or the reason there is none. */
export function TotalCard({ profile }) {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <Card fill={colours.summary} style={styles.card}>
      <Text variant="small" align="center">
        Staffing and business costs, {profile.yearId}
      </Text>
      {profile.totalPence === null ? (
        <MissingTotal profile={profile} />
      ) : (
        <PublishedTotal profile={profile} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colours) => ({
  card: { gap: 2, paddingHorizontal: 10, paddingVertical: spacing.lg },
  notes: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
  statistics: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: 10,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colours.track,
  },
  statistic: { flex: 1 },
}));
