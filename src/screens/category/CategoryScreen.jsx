import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClaimList } from '../../components/claims/ClaimList';
import { EmptyState } from '../../components/EmptyState';
import { NonMemberState } from '../../components/NonMemberState';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SkeletonBlocks } from '../../components/Skeleton';
import { TrendSection } from '../../components/trend/TrendSection';
import { YearButton } from '../../components/YearButton';
import { spacing } from '../../constants/theme';
import { useClaims, useClaimSummary } from '../../hooks/useClaims';
import { useMemberProfile } from '../../hooks/useMemberProfile';
import { CategorySummaryCard } from './CategorySummaryCard';
import { ClaimsOverview } from './ClaimsOverview';
import { DistributionSection } from './DistributionSection';
import { SectionTabs } from './SectionTabs';

const TAB_LABELS = { claims: 'Claims', distribution: 'Where this sits', trend: 'Year by year' };

const EMPTY_TREND = (
  <EmptyState
    icon="stats-chart-outline"
    title="No yearly figures"
    message="IPSA’s annual figures have no amount for this MP in this category."
  />
);

/** One of a member's categories. The charts have their own tabs, so no list comes before them. */
export function CategoryScreen({ route }) {
  const { memberId, category } = route.params;
  const [tab, setTab] = useState('claims');
  const [view, setView] = useState('newest');
  const filters = { memberId, category, sort: view === 'largest' ? 'largest' : 'newest' };
  const profileQuery = useMemberProfile(memberId);
  const summaryQuery = useClaimSummary(memberId, category);
  const claimsQuery = useClaims(filters);
  const hasClaimList =
    tab === 'claims' && view !== 'costTypes' && summaryQuery.data?.itemisedClaimCount > 0;

  function renderCategory(profile) {
    const categoryTotal = profile.categories.find((total) => total.category === category);
    if (!profile.isMember && profile.totalPence === null && !profile.hasClaimRows) {
      return (
        <ScreenScrollView>
          <NonMemberState profile={profile} />
        </ScreenScrollView>
      );
    }

    const header = (
      <View style={styles.header}>
        {!profile.isMember && (
          <Notice
            variant="warning"
            icon="calendar-clear-outline"
            title="Not a member in this year"
            message={`They did not sit in the Commons in ${profile.yearId}. IPSA published these costs in their name.`}
          />
        )}
        <CategorySummaryCard categoryTotal={categoryTotal} profile={profile} />
        <SectionTabs labels={TAB_LABELS} selectedKey={tab} onSelect={setTab} />
        {tab === 'claims' && (
          <QueryState query={summaryQuery}>
            {(summary) => (
              <ClaimsOverview
                profile={profile}
                summary={summary}
                filters={filters}
                view={view}
                onSelectView={setView}
              />
            )}
          </QueryState>
        )}
        {tab === 'distribution' && (
          <DistributionSection categoryTotal={categoryTotal} profile={profile} />
        )}
        {tab === 'trend' && (
          <TrendSection
            memberId={memberId}
            measure={category}
            hasTitle={false}
            emptyState={EMPTY_TREND}
          />
        )}
      </View>
    );
    return <ClaimList query={hasClaimList ? claimsQuery : null} header={header} />;
  }

  return (
    <Screen
      hasBackButton
      title={profileQuery.data?.name}
      action={<YearButton />}
      query={profileQuery}
    >
      {profileQuery.data ? (
        renderCategory(profileQuery.data)
      ) : (
        <ScreenScrollView>
          <QueryState
            query={profileQuery}
            skeleton={<SkeletonBlocks heights={[164, 44, 76, 76, 76]} />}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
