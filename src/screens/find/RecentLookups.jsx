import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { MemberCard } from '../../components/MemberCard';
import { SectionTitle } from '../../components/SectionTitle';
import { useYear } from '../../hooks/useYears';
import { getLookupKey, useRecentLookupStore } from '../../stores/recentLookupStore';
import { showToast } from '../../stores/toastStore';

export function RecentLookups({ lookups }) {
  const navigation = useNavigation();
  const setLookups = useRecentLookupStore((state) => state.setLookups);
  const { yearId, selectYear } = useYear();

  function openLookup(lookup) {
    if (lookup.yearId !== yearId) selectYear(lookup.yearId);
    navigation.navigate('Member', { memberId: lookup.memberId, postcode: lookup.postcode });
  }

  function clearLookups() {
    setLookups([]);
    showToast('Recent lookups cleared', { label: 'Undo', onPress: () => setLookups(lookups) });
  }

  return (
    <>
      <SectionTitle
        title="Recent lookups"
        action={<Button variant="text" label="Clear" onPress={clearLookups} />}
      />
      {lookups.map((lookup) => (
        <MemberCard
          key={getLookupKey(lookup)}
          member={lookup}
          details={[lookup.constituency, `${lookup.postcode} · ${lookup.yearId}`]}
          onPress={() => openLookup(lookup)}
        />
      ))}
    </>
  );
}
