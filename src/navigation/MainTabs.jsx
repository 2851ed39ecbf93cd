import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ClaimSearchScreen } from '../screens/claims/ClaimSearchScreen';
import { FindScreen } from '../screens/find/FindScreen';
import { GraphicsScreen } from '../screens/graphics/GraphicsScreen';
import { TableScreen } from '../screens/table/TableScreen';
import { LinkedYearLayout } from './LinkedYearLayout';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

export function MainTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <LinkedYearLayout {...props} />}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Find" component={FindScreen} options={{ icon: 'location' }} />
      <Tabs.Screen
        name="Table"
        component={TableScreen}
        options={{ title: 'All MPs', icon: 'list' }}
      />
      <Tabs.Screen name="Claims" component={ClaimSearchScreen} options={{ icon: 'receipt' }} />
      <Tabs.Screen name="Graphics" component={GraphicsScreen} options={{ icon: 'images' }} />
      <Tabs.Screen name="About" component={AboutScreen} options={{ icon: 'information-circle' }} />
    </Tabs.Navigator>
  );
}
