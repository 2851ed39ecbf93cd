import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { createClaimRouter } from './claims/routes.js';
import { createCrashReportRouter } from './crashReports/routes.js';
import { createReleaseCache } from './database/releaseCache.js';
import { createExportRouter } from './exports/routes.js';
import { createFlagRouter } from './flags/routes.js';
import { handleErrors } from './http/problems.js';
import { createRequestLimits } from './http/requestLimits.js';
import { createInterestRouter } from './interests/routes.js';
import { createLookupRouter } from './lookup/routes.js';
import { createMemberRouter } from './members/routes.js';
import { createMetrics } from './monitoring/metrics.js';
import { observeRequests } from './monitoring/observeRequests.js';
import { createMonitoringRouter } from './monitoring/routes.js';
import { createPurchaseRouter } from './purchases/routes.js';
import { createSourceRouter } from './sources/routes.js';
import { createVoteRouter } from './votes/routes.js';
import { createYearRouter } from './years/routes.js';

export const OPENAPI_PATH = fileURLToPath(new URL('../openapi.yaml', import.meta.url));

const HELMET_OPTIONS = {
  // Portraits and exported files are public, and pages of other origins may embed them.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
  // The API serves no HTML, so the policy allows nothing and the headers for pages are left out.
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

const ROUTER_FACTORIES = [
  createLookupRouter,
  createMemberRouter,
  createClaimRouter,
  createVoteRouter,
  createInterestRouter,
  createYearRouter,
  createSourceRouter,
  createFlagRouter,
  createPurchaseRouter,
  createExportRouter,
  createCrashReportRouter,
  createMonitoringRouter,
];

/**
 * Builds the Express app without listening. Every request is checked against openapi.yaml; with
 * `validateResponses`, a JSON response that breaks the contract becomes a 500.
 */
export function createApp({
  database,
  config,
  logger,
  storeVerifiers,
  renderer,
  validateResponses = false,
}) {
  const metrics = createMetrics(database);
  const releaseCache = createReleaseCache(database);
  const dependencies = { database, config, storeVerifiers, renderer, metrics, releaseCache };

  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.use(observeRequests({ logger, metrics }));
  app.use(helmet(HELMET_OPTIONS));
  app.use(compression());
  app.use(createRequestLimits(config));
  app.use(
    OpenApiValidator.middleware({ apiSpec: OPENAPI_PATH, fileUploader: false, validateResponses }),
  );
  for (const createRouter of ROUTER_FACTORIES) app.use(createRouter(dependencies));
  app.use(handleErrors({ metrics }));
  return app;
}
