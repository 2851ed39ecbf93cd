import { useNavigation } from '@react-navigation/native';
import { useRecentLookupStore } from '../../stores/recentLookupStore';

/** Returns a function that records `member` as a recent lookup and opens their profile. */
export function useOpenLookupResult() {
  const navigation = useNavigation();
  const addLookup = useRecentLookupStore((state) => state.addLookup);
  return function openLookupResult({ postcode, yearId }, member) {
    addLookup({ postcode, yearId, member });
    navigation.navigate('Member', { memberId: member.memberId, postcode });
  };
}
