import { NoClaimRowsState } from '../../components/claims/NoClaimRowsState';
import { NonMemberState } from '../../components/NonMemberState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { YearButton } from '../../components/YearButton';
import { useMemberProfile } from '../../hooks/useMemberProfile';
import { ClaimSearch } from './ClaimSearch';
import { useClaimSearch } from './useClaimSearch';

/** The claim search within one member. `category` and `costType` are its initial filters. */
export function MemberClaimsScreen({ route }) {
  const { memberId, category, costType, isSearchFocused } = route.params;
  const profile = useMemberProfile(memberId).data;
  const search = useClaimSearch({ memberId, category, costType });
  const hasCosts = profile?.isMember || profile?.totalPence !== null;

  return (
    <Screen hasBackButton title={profile?.name} action={<YearButton />} query={search.query}>
      {profile?.hasClaimRows === false ? (
        <ScreenScrollView>
          {hasCosts ? <NoClaimRowsState profile={profile} /> : <NonMemberState profile={profile} />}
        </ScreenScrollView>
      ) : (
        <ClaimSearch
          search={search}
          label="Search their claims"
          isSearchFocused={isSearchFocused}
        />
      )}
    </Screen>
  );
}
