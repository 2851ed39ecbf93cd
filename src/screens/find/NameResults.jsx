import { useNavigation } from '@react-navigation/native';
import { formatService } from '../../../common/wording';
import { EmptyState } from '../../components/EmptyState';
import { MemberCard } from '../../components/MemberCard';
import { QueryState } from '../../components/QueryState';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMemberSearch } from '../../hooks/useMemberSearch';

const MIN_SEARCH_LENGTH = 2;
const OFFLINE = {
  icon: 'cloud-offline-outline',
  title: 'Needs a connection',
  message: 'Search will work again when you’re back online.',
};

function MemberMatches({ searchText }) {
  const navigation = useNavigation();
  const query = useMemberSearch(useDebouncedValue(searchText));
  return (
    <QueryState query={query} failures={{ offline: OFFLINE }}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState
            icon="search-outline"
            title="No MPs found"
            message="Check the spelling, or try a surname or a town."
          />
        ) : (
          items.map((member) => (
            <MemberCard
              key={member.memberId}
              member={member}
              details={[
                `${member.party} · ${member.constituency}`,
                !member.isMember && formatService(member.servicePeriods),
              ]}
              onPress={() => navigation.navigate('Member', { memberId: member.memberId })}
            />
          ))
        )
      }
    </QueryState>
  );
}

export function NameResults({ text }) {
  const searchText = text.trim();
  if (!useIsOnline()) return <EmptyState {...OFFLINE} />;
  if (searchText.length < MIN_SEARCH_LENGTH) {
    return (
      <EmptyState
        icon="people-outline"
        title="Search current and former MPs"
        message="Type part of a name or a constituency."
      />
    );
  }
  return <MemberMatches searchText={searchText} />;
}
