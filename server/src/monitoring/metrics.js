import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { getCurrentRelease } from '../database/currentRelease.js';

const DURATION_BUCKETS_SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10];

/** NaN without a release or a database, so that the other metrics can still be scraped. */
async function getReleaseAgeSeconds(database) {
  const release = await getCurrentRelease(database).catch(() => null);
  return release ? (Date.now() - release.importedAt.getTime()) / 1000 : NaN;
}

export function createMetrics(database) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  return {
    registry,
    requestDuration: new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Latency of requests. Its _count series is the number of requests.',
      labelNames: ['method', 'route', 'status'],
      buckets: DURATION_BUCKETS_SECONDS,
      registers,
    }),
    requestErrors: new Counter({
      name: 'http_request_errors_total',
      help: 'Problem responses by code.',
      labelNames: ['status', 'code'],
      registers,
    }),
    renderDuration: new Histogram({
      name: 'graphic_render_duration_seconds',
      help: 'Duration of export renders. Its _count series is the number of renders.',
      labelNames: ['format', 'outcome'],
      buckets: DURATION_BUCKETS_SECONDS,
      registers,
    }),
    verificationFailures: new Counter({
      name: 'store_verification_failures_total',
      help: 'Receipts that a store refused or could not check.',
      labelNames: ['store', 'reason'],
      registers,
    }),
    crashReports: new Counter({
      name: 'app_crash_reports_total',
      help: 'Crashes reported by the app.',
      registers,
    }),
    releaseAge: new Gauge({
      name: 'release_age_seconds',
      help: 'Time since the last import that changed data.',
      registers,
      async collect() {
        this.set(await getReleaseAgeSeconds(database));
      },
    }),
  };
}
