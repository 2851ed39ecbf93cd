import { create, isCancel } from 'axios';
import { ApiError } from './errors';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REQUEST_TIMEOUT_MS = 8000;

function rethrowAsApiError(error) {
  if (isCancel(error)) throw error;
  // axios reports a connection that drops mid-response with status 0 on React Native.
  if (!error.response?.status) throw new ApiError({ status: null, code: 'no_connection' });
  const { status, data: problem } = error.response;
  throw new ApiError({ status, code: problem?.code ?? 'unknown', problem });
}

/** Returns an axios instance for the server at `baseUrl` whose failures are `ApiError`s. */
export function createApiClient(baseUrl) {
  const client = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(undefined, rethrowAsApiError);
  return client;
}
