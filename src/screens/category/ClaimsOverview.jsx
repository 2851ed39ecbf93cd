import { useNavigation } from '@react-navigation/native';
import { Chip, ChipRow } from '../../components/Chip';
import { ClaimListSummary } from '../../components/claims/ClaimListSummary';
import { NoClaimRowsState } from '../../components/claims/NoClaimRowsState';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { CostTypeTotals, YearlyTotals } from './CostTypeTotals';

const VIEW_LABELS = { newest: 'Newest', largest: 'Largest', costTypes: 'By cost type' };

/**
 * Everything above the claim rows: their sum and the choice of `view`, or the reason there are
 * none. The `costTypes` view has no rows and is drawn here whole.
 */
export function ClaimsOverview({ profile, summary, filters, view, onSelectView }) {
  const navigation = useNavigation();
  const { aggregates, costTypes, itemisedClaimCount, itemisedClaimsPence } = summary;
  const { memberId, category } = filters;
  const isYearInProgress = !profile.hasAnnualTotals;

  if (!summary.hasClaimRows) return <NoClaimRowsState profile={profile} />;
  if (itemisedClaimCount === 0) {
    return (
      <>
        <EmptyState
          icon="receipt-outline"
          title="Itemised claims not published for this category"
          message={
            aggregates.length > 0
              ? 'IPSA publishes these costs as yearly totals.'
              : `IPSA’s list of claims for ${profile.yearId} has none of this kind for this MP${isYearInProgress ? ' so far' : ''}.`
          }
        />
        <YearlyTotals aggregates={aggregates} isYearInProgress={isYearInProgress} />
      </>
    );
  }

  const openSearch = (params) => navigation.push('MemberClaims', { memberId, category, ...params });
  return (
    <>
      <ClaimListSummary
        claimCount={itemisedClaimCount}
        amountPence={itemisedClaimsPence}
        filters={filters}
        note={
          isYearInProgress
            ? 'These are the claims so far. The annual total will be the official figure.'
            : 'That can be above or below the annual total, which is the official figure.'
        }
        action={
          <IconButton
            label="Search these claims"
            icon="search-outline"
            size={20}
            onPress={() => openSearch({ isSearchFocused: true })}
          />
        }
      />
      <ChipRow>
        {Object.entries(VIEW_LABELS).map(([key, text]) => (
          <Chip
            key={key}
            role="radio"
            text={text}
            isSelected={key === view}
            onPress={() => onSelectView(key)}
          />
        ))}
      </ChipRow>
      {view === 'costTypes' && (
        <>
          <CostTypeTotals costTypes={costTypes} onSelect={(costType) => openSearch({ costType })} />
          <YearlyTotals
            aggregates={aggregates}
            isYearInProgress={isYearInProgress}
            description="IPSA does not itemise these costs, so they are in addition to the claims above."
          />
        </>
      )}
    </>
  );
}
