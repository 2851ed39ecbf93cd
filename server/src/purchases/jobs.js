import { setTimeout } from 'node:timers/promises';
import { deleteExpiredFiles } from '../exports/queries.js';
import { revokeGooglePurchases } from './queries.js';
import { settleOutstandingPurchases } from './settlement.js';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Runs a job now, and again `intervalMs` after each run, until `signal` aborts. */
async function repeatJob({ name, intervalMs, run }, { logger, signal }) {
  while (!signal.aborted) {
    try {
      await run();
    } catch (error) {
      logger.error({ err: error, job: name }, 'Background job failed');
    }
    // The timer rejects only when `signal` aborts, which the loop condition handles.
    await setTimeout(intervalMs, undefined, { signal }).catch(() => {});
  }
}

/**
 * Starts the background work. Each job is idempotent and keeps its state in the database, so all
 * server instances run them. `stop` resolves once no job is running.
 */
export function startBillingJobs({ database, storeVerifiers, logger }) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const verifier = storeVerifiers.google;

  const jobs = [
    { name: 'deleteExpiredFiles', intervalMs: HOUR_MS, run: () => deleteExpiredFiles(database) },
  ];
  if (verifier) {
    jobs.push(
      {
        name: 'settleOutstandingPurchases',
        intervalMs: MINUTE_MS,
        run: () => settleOutstandingPurchases({ database, verifier, logger, signal }),
      },
      {
        name: 'revokeVoidedPurchases',
        intervalMs: HOUR_MS,
        run: async () => revokeGooglePurchases(database, await verifier.listVoidedTokens()),
      },
    );
  }
  const runningJobs = jobs.map((job) => repeatJob(job, { logger, signal }));

  async function stop() {
    abortController.abort();
    await Promise.all(runningJobs);
  }

  return { stop };
}
