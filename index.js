import { registerRootComponent } from 'expo';
import { requireHttpsUrl } from './src/api/baseUrl';
import { createApiClient } from './src/api/client';
import { App } from './src/App';
import { createDeviceServices } from './src/services/deviceServices';
import { createExpoIapBilling } from './src/services/expoIapBilling';

const services = {
  apiClient: createApiClient(requireHttpsUrl(process.env.EXPO_PUBLIC_API_BASE_URL)),
  billing: createExpoIapBilling(),
  ...createDeviceServices(),
};

registerRootComponent(() => <App services={services} />);
