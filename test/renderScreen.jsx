import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { ToastHost } from '../src/components/ToastHost';
import { ServicesContext } from '../src/services/ServicesContext';
import { hideToast } from '../src/stores/toastStore';
import { useYearStore } from '../src/stores/yearStore';
import { createFakeApiClient } from './fakeApiClient';

const Stack = createNativeStackNavigator();
const queryClients = [];

afterEach(() => {
  // Clearing a client cancels its garbage-collection timers, which would keep Jest running.
  queryClients.splice(0).forEach((queryClient) => queryClient.clear());
});

/**
 * Renders `Component` as the only screen of a stack, with the app's providers.
 * `routes` are those of `createFakeApiClient`. `onNavigate(name, params)` is a mock that records
 * navigation to any other screen.
 */
export function renderScreen(Component, { props, params, routes, services } = {}) {
  const { apiClient, requests } = createFakeApiClient(routes);
  const defaults = { retry: false, gcTime: Infinity };
  const queryClient = new QueryClient({
    defaultOptions: { queries: defaults, mutations: { ...defaults, networkMode: 'always' } },
  });
  const onNavigate = jest.fn();
  queryClients.push(queryClient);
  useYearStore.setState(useYearStore.getInitialState());
  hideToast();

  render(
    <ServicesContext value={{ apiClient, getInstallId: async () => 'install-id', ...services }}>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer
          onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject" initialParams={params}>
              {(screenProps) => <Component {...screenProps} {...props} />}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
      </QueryClientProvider>
    </ServicesContext>,
  );
  return { onNavigate, requests, queryClient };
}
