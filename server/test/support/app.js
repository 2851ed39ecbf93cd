import { createDevelopmentApp } from '../../dev/createDevelopmentApp.js';

/**
 * The app with the fake store verifiers, no logs and no effective rate limit. A JSON response that
 * breaks openapi.yaml becomes a 500. Pass `renderer` to test exports. LOG_LEVEL=error shows causes.
 */
export function createTestApp({ config, ...options }) {
  return createDevelopmentApp({
    config: {
      logLevel: process.env.LOG_LEVEL ?? 'silent',
      writeRateLimitPerMinute: 1_000_000,
      ...config,
    },
    validateResponses: true,
    ...options,
  });
}
