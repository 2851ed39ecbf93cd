import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.js';
import { loadConfig } from '../src/config.js';
import { createLogger } from '../src/monitoring/logger.js';
import { developmentDatabaseUrl } from './databases.js';
import { createFakeStoreVerifiers } from './fakeStoreVerifier.js';

/**
 * The production app with the fake store verifiers, and CORS for the browser preview. `config`
 * overrides single settings, and other options go to `createApp`.
 */
export function createDevelopmentApp({ config: configOverrides, ...options }) {
  const defaultConfig = loadConfig({ DATABASE_URL: developmentDatabaseUrl, LOG_LEVEL: 'error' });
  const config = { ...defaultConfig, ...configOverrides };
  const app = createApp({
    config,
    logger: options.logger ?? createLogger(config),
    storeVerifiers: createFakeStoreVerifiers(),
    ...options,
  });
  return express()
    .disable('x-powered-by')
    .use(cors({ exposedHeaders: ['Content-Disposition'], maxAge: 600 }), app);
}
