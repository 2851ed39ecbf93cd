import { formatMembership } from '../../../common/wording';
import { MemberCard } from '../../components/MemberCard';
import { QueryState } from '../../components/QueryState';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { YearButton } from '../../components/YearButton';
import { useLookup } from '../../hooks/useLookup';
import { NoSeatNotice } from './NoSeatNotice';
import { useOpenLookupResult } from './useOpenLookupResult';

function Memberships({ lookup }) {
  const openLookupResult = useOpenLookupResult();
  const memberCount = new Set(lookup.items.map((item) => item.memberId)).size;
  return (
    <>
      <Text role="heading" variant="title">
        {memberCount === 1 ? 'Your MP' : `${memberCount} MPs`} in {lookup.yearId}
      </Text>
      {memberCount > 1 && (
        <Text variant="small" tone="secondary">
          The seat changed hands or boundaries during the year. Choose whose costs to read.
        </Text>
      )}
      {lookup.items.map((item) => (
        <MemberCard
          key={`${item.memberId}/${item.fromDate}`}
          member={item}
          details={[item.constituency, item.party, formatMembership(item)]}
          onPress={() => openLookupResult(lookup, item)}
        />
      ))}
    </>
  );
}

/** Every holder of a postcode's seat in the year, with their dates. */
export function MatchesScreen({ navigation, route }) {
  const query = useLookup(route.params.postcode);
  return (
    <Screen hasBackButton title={query.data?.postcode} action={<YearButton />} query={query}>
      <ScreenScrollView>
        <QueryState query={query}>
          {(lookup) => (
            <>
              {lookup.items.length > 0 ? (
                <Memberships lookup={lookup} />
              ) : (
                <NoSeatNotice
                  lookup={lookup}
                  onSearchByName={() => navigation.popTo('Main', { screen: 'Find' })}
                />
              )}
              {lookup.currentMember && (
                <>
                  <SectionTitle title="Current MP" />
                  <MemberCard
                    member={lookup.currentMember}
                    details={[lookup.currentMember.constituency, lookup.currentMember.party]}
                    onPress={() =>
                      navigation.navigate('Member', { memberId: lookup.currentMember.memberId })
                    }
                  />
                </>
              )}
            </>
          )}
        </QueryState>
      </ScreenScrollView>
    </Screen>
  );
}
