import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { InterestsScreen } from '../screens/interests/InterestsScreen';
import { SpendingScreen } from '../screens/spending/SpendingScreen';
import { VotesScreen } from '../screens/votes/VotesScreen';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

/** A member's profile. `postcode` is set when a postcode lookup led here. */
export function MemberTabs({ route }) {
  const { memberId, postcode } = route.params;
  return (
    <Tabs.Navigator
      // A link to another member replaces the parameters of this route; the tabs then start anew.
      key={memberId}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Spending" options={{ icon: 'wallet' }}>
        {() => <SpendingScreen memberId={memberId} postcode={postcode} />}
      </Tabs.Screen>
      <Tabs.Screen name="Votes" options={{ icon: 'checkbox' }}>
        {() => <VotesScreen memberId={memberId} />}
      </Tabs.Screen>
      <Tabs.Screen name="Interests" options={{ icon: 'document-text' }}>
        {() => <InterestsScreen memberId={memberId} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
