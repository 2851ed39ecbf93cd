import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SourceNotice } from '../../components/claims/SourceNotice';
import { NonMemberState } from '../../components/NonMemberState';
import { QueryState } from '../../components/QueryState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonBlocks } from '../../components/Skeleton';
import { TrendSection } from '../../components/trend/TrendSection';
import { YearButton } from '../../components/YearButton';
import { spacing } from '../../constants/theme';
import { useMemberProfile } from '../../hooks/useMemberProfile';
import { usePrefetchMemberTrend } from '../../hooks/useMemberTrend';
import { openLink } from '../../services/links';
import { CategoryCard } from './CategoryCard';
import { OtherSeatHolders } from './OtherSeatHolders';
import { ProfileHeader } from './ProfileHeader';
import { TotalCard } from './TotalCard';

const NAME_SCROLL_OFFSET = 48;

function CategoryBreakdown({ profile }) {
  const navigation = useNavigation();
  const largestFirst = [...profile.categories].sort(
    (first, second) => (second.amountPence ?? 0) - (first.amountPence ?? 0),
  );
  return (
    <>
      <SectionTitle title="By category" />
      {largestFirst.map((categoryTotal) => (
        <CategoryCard
          key={categoryTotal.category}
          categoryTotal={categoryTotal}
          profile={profile}
          onPress={() =>
            navigation.navigate('Category', {
              memberId: profile.id,
              category: categoryTotal.category,
            })
          }
        />
      ))}
    </>
  );
}

function Profile({ profile, postcode }) {
  const navigation = useNavigation();
  const { id: memberId, yearId, isMember, totalPence, itemisedClaimCount } = profile;
  const hasRankedTotal = isMember && totalPence !== null;
  const hasCosts = isMember || totalPence !== null;

  return (
    <>
      <ProfileHeader profile={profile} />
      {!isMember && <NonMemberState profile={profile} />}
      {hasCosts && <TotalCard profile={profile} />}
      <View style={styles.actions}>
        {hasRankedTotal && (
          <Button
            label="Build graphic"
            icon="images-outline"
            onPress={() => navigation.navigate('Builder', { memberId, yearId })}
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          label="Official source"
          icon="open-outline"
          onPress={() => openLink(profile.sourceUrl)}
          style={styles.action}
        />
      </View>
      <OtherSeatHolders profile={profile} postcode={postcode} />
      {hasCosts && <CategoryBreakdown profile={profile} />}
      <View style={styles.actions}>
        {itemisedClaimCount > 0 && (
          <Button
            variant="secondary"
            label="Search claims"
            icon="search-outline"
            onPress={() => navigation.navigate('MemberClaims', { memberId })}
            style={styles.action}
          />
        )}
        {hasRankedTotal && (
          <Button
            variant="secondary"
            label="Compare"
            icon="git-compare-outline"
            onPress={() => navigation.navigate('Compare', { memberIds: [memberId] })}
            style={styles.action}
          />
        )}
      </View>
      <TrendSection memberId={memberId} measure="total" />
      <SourceNotice releaseDate={profile.releaseDate} />
    </>
  );
}

export function SpendingScreen({ memberId, postcode }) {
  const query = useMemberProfile(memberId);
  usePrefetchMemberTrend(memberId);
  const navigation = useNavigation();
  // The header takes over the name once it has scrolled away, so figures are never anonymous.
  const [isNameHidden, setIsNameHidden] = useState(false);
  const notFound = {
    title: 'We couldn’t find that MP',
    message: 'The link may be mistyped. You can look by postcode, name or constituency.',
    children: (
      <Button label="Find an MP" onPress={() => navigation.popTo('Main', { screen: 'Find' })} />
    ),
  };
  return (
    <Screen
      hasBackButton
      title={isNameHidden ? query.data?.name : undefined}
      action={<YearButton />}
      query={query}
    >
      <ScreenScrollView
        scrollEventThrottle={50}
        onScroll={(event) =>
          setIsNameHidden(event.nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
        }
      >
        <QueryState
          query={query}
          skeleton={<SkeletonBlocks heights={[84, 164, 48, 88, 88, 88]} />}
          failures={{ notFound }}
        >
          {(profile) => <Profile profile={profile} postcode={postcode} />}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
