import { AxiosError } from 'axios';
import { createApiClient } from '../src/api/client';
import { createYear } from './factories';

const DEFAULT_ROUTES = {
  'GET /years': { items: [createYear(), createYear({ id: '2024-25', isCurrent: false })] },
  'GET /config': { purchasesEnabled: true, graphicPortraitsEnabled: true, isSampleData: false },
};

/** A route handler that answers with a problem document. */
export function failWithStatus(status, code = 'internal_error') {
  return (request) => {
    throw new AxiosError(code, code, request, null, { status, data: { code } });
  };
}

/** A route handler that never reaches the server. */
export function failWithNetworkError(request) {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

/**
 * The real API client over an in-memory transport. `routes` maps "GET /path" to a body, or to a
 * function of the axios request. Other routes answer 404. `requests` records every request.
 */
export function createFakeApiClient(routes) {
  const apiClient = createApiClient('https://api.example');
  const requests = [];
  apiClient.defaults.adapter = async (request) => {
    requests.push(request);
    const key = `${request.method.toUpperCase()} ${request.url}`;
    const route = { ...DEFAULT_ROUTES, ...routes }[key] ?? failWithStatus(404, 'not_found');
    const data = typeof route === 'function' ? await route(request) : route;
    return { status: 200, headers: {}, config: request, data };
  };
  return { apiClient, requests };
}
