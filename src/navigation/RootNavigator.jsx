import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../hooks/useTheme';
import { BuilderScreen } from '../screens/builder/BuilderScreen';
import { CategoryScreen } from '../screens/category/CategoryScreen';
import { ClaimScreen } from '../screens/claims/ClaimScreen';
import { MemberClaimsScreen } from '../screens/claims/MemberClaimsScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { UnknownLinkScreen } from '../screens/errors/UnknownLinkScreen';
import { ExportResultScreen } from '../screens/export/ExportResultScreen';
import { MatchesScreen } from '../screens/find/MatchesScreen';
import { LinkedYearLayout } from './LinkedYearLayout';
import { linking } from './linking';
import { MainTabs } from './MainTabs';
import { MemberTabs } from './MemberTabs';

const Stack = createNativeStackNavigator();

/** `initialState` takes precedence over the link that opened the app. */
export function RootNavigator({ initialState, onReady }) {
  const { colours, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colours.background } };
  const animation = useReducedMotion() ? 'fade' : 'default';

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      initialState={initialState}
      onReady={onReady}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={(props) => <LinkedYearLayout {...props} />}
      >
        <Stack.Screen name="Main" component={MainTabs} />
        <Stack.Screen name="Matches" component={MatchesScreen} />
        <Stack.Screen name="Member" component={MemberTabs} />
        <Stack.Screen name="Category" component={CategoryScreen} />
        <Stack.Screen name="MemberClaims" component={MemberClaimsScreen} />
        <Stack.Screen name="Claim" component={ClaimScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Builder" component={BuilderScreen} />
        <Stack.Screen name="ExportResult" component={ExportResultScreen} />
        <Stack.Screen name="UnknownLink" component={UnknownLinkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
