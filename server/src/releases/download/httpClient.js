import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import pThrottle from 'p-throttle';
import { z } from 'zod';
import { DownloadError } from './DownloadError.js';

export const DEFAULT_REQUESTS_PER_SECOND = 4;
const MAX_RETRY_AFTER_MS = 300_000;
const USER_AGENT = 'SeatLedger release downloader';

class TransientError extends DownloadError {
  constructor(message, retryAfterMs = 0) {
    super(message);
    this.retryAfterMs = retryAfterMs;
  }
}

/** Retry-After is either a number of seconds or an HTTP date. */
function parseRetryAfterMs(header) {
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? Math.min(delayMs, MAX_RETRY_AFTER_MS) : 0;
}

async function fetchWholeResponse(url, timeoutMs) {
  try {
    const response = await fetch(url, {
      headers: { 'User-Agent': USER_AGENT },
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  } catch (error) {
    throw new TransientError(`GET ${url} failed: ${error.cause?.message || error.message}`);
  }
}

/** Parses `body` as JSON and returns it unchanged if it matches the zod `schema`. */
export function parseJsonBody(url, body, schema) {
  let value;
  try {
    value = JSON.parse(new TextDecoder().decode(body));
  } catch {
    throw new DownloadError(`GET ${url} returned a body that is not JSON.`);
  }
  const { error } = schema.safeParse(value);
  if (error) {
    throw new DownloadError(`GET ${url} returned unexpected JSON:\n${z.prettifyError(error)}`);
  }
  return value;
}

/** Appends `pathname` and `parameters` (an object or a list of pairs) to `baseUrl`. */
export function buildUrl(baseUrl, pathname, parameters = {}) {
  const url = new URL(baseUrl.replace(/\/$/, '') + pathname);
  url.search = new URLSearchParams(parameters);
  return url.href;
}

/**
 * Returns a rate-limited client. Network errors, timeouts, 429 and 5xx are retried with
 * exponential backoff, after any Retry-After delay. Other failures throw DownloadError at once.
 */
export function createHttpClient({
  requestsPerSecond = DEFAULT_REQUESTS_PER_SECOND,
  retryCount = 6,
  firstRetryDelayMs = 1000,
  timeoutMs = 60_000,
  onRetry = () => {},
}) {
  const throttle = pThrottle({ limit: 1, interval: 1000 / requestsPerSecond, strict: true });
  const fetchThrottled = throttle(fetchWholeResponse);

  async function attemptRequest(url, acceptedStatuses) {
    const { status, headers, body } = await fetchThrottled(url, timeoutMs);
    if (acceptedStatuses.includes(status)) return status === 200 ? body : null;
    const message = `GET ${url} returned status ${status}`;
    if (status === 429 || status >= 500) {
      throw new TransientError(message, parseRetryAfterMs(headers.get('Retry-After')));
    }
    throw new DownloadError(message);
  }

  function request(url, acceptedStatuses) {
    return pRetry(() => attemptRequest(url, acceptedStatuses), {
      retries: retryCount,
      minTimeout: firstRetryDelayMs,
      shouldRetry: ({ error }) => error instanceof TransientError,
      async onFailedAttempt({ error, retriesLeft }) {
        if (!(error instanceof TransientError) || retriesLeft === 0) return;
        onRetry(error);
        await sleep(error.retryAfterMs);
      },
    });
  }

  return {
    getBody: (url) => request(url, [200]),
    /** Resolves to null if the resource does not exist (204 or 404). */
    getOptionalBody: (url) => request(url, [200, 204, 404]),
    getJson: async (url, schema) => parseJsonBody(url, await request(url, [200]), schema),
  };
}
