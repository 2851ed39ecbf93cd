import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MEASURE_LABELS } from '../../../common/categories';
import { formatClaimDescription, formatClaimStatus } from '../../../common/claimWording';
import { formatDate } from '../../../common/dates';
import { formatPence } from '../../../common/money';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SourceNotice } from '../../components/claims/SourceNotice';
import { Icon } from '../../components/Icon';
import { MemberCard } from '../../components/MemberCard';
import { QueryState } from '../../components/QueryState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SkeletonBlocks } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { measureIcons, spacing } from '../../constants/theme';
import { useClaim } from '../../hooks/useClaim';
import { useMemberProfile } from '../../hooks/useMemberProfile';
import { useTheme } from '../../hooks/useTheme';
import { useYears } from '../../hooks/useYears';
import { openLink } from '../../services/links';
import { ClaimFacts } from './ClaimFacts';

const REDACTION_MARK = '[***]';

function ClaimHeadline({ claim }) {
  const { fill, bar } = useTheme().colours.measures[claim.category];
  const status = formatClaimStatus(claim);
  const description = formatClaimDescription(claim, { isVerbatim: true });
  return (
    <Card fill={fill} style={styles.headline}>
      <View style={styles.titleRow}>
        <Icon name={measureIcons[claim.category]} colour={bar} />
        <Text role="heading" variant="strong" style={styles.title}>
          {claim.costType}
        </Text>
      </View>
      <Text variant="amount">{formatPence(claim.amountPence)}</Text>
      {status && <Badge variant="warning" text={status} />}
      <Text selectable>{description}</Text>
      <Text variant="caption" tone="secondary">
        {MEASURE_LABELS[claim.category]} · {formatDate(claim.date)}
      </Text>
      {description.includes(REDACTION_MARK) && (
        <Text variant="caption" tone="secondary">
          {REDACTION_MARK} marks words that IPSA has withheld.
        </Text>
      )}
    </Card>
  );
}

/** Links to the profile in the claim's year. The claim's own name stands in until that loads. */
function Claimant({ claim: { memberId, memberName, yearId } }) {
  const navigation = useNavigation();
  const { colours } = useTheme();
  const profile = useMemberProfile(memberId, yearId).data;
  return (
    <MemberCard
      member={profile ?? { name: memberName, initials: '', partyColour: colours.border }}
      details={[profile ? `${profile.party} · ${profile.constituency}` : 'View profile']}
      onPress={() => navigation.push('Member', { memberId, year: yearId })}
    />
  );
}

function ClaimDetail({ claim }) {
  const year = useYears().data?.items.find(({ id }) => id === claim.yearId);
  return (
    <>
      <ClaimHeadline claim={claim} />
      <Claimant claim={claim} />
      <ClaimFacts claim={claim} year={year} />
      <Button
        variant="secondary"
        label="Official source"
        icon="open-outline"
        onPress={() => openLink(claim.sourceUrl)}
      />
      <SourceNotice releaseDate={year?.releaseDate} />
    </>
  );
}

export function ClaimScreen({ route, navigation }) {
  const query = useClaim(route.params.claimId);
  const notFound = {
    title: 'We couldn’t find that claim',
    message: 'The link may be mistyped, or IPSA may have revised the claim since.',
    children: (
      <Button
        label="Search claims"
        onPress={() => navigation.popTo('Main', { screen: 'Claims' })}
      />
    ),
  };
  return (
    <Screen hasBackButton title="Claim" query={query}>
      <ScreenScrollView>
        <QueryState
          query={query}
          skeleton={<SkeletonBlocks heights={[140, 76, 180, 240]} />}
          failures={{ notFound }}
        >
          {(claim) => <ClaimDetail claim={claim} />}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
