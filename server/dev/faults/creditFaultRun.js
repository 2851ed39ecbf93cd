import { setTimeout as delay } from 'node:timers/promises';
import { withDatabase } from '../../src/database/withDatabase.js';
import { createCreditClient } from './creditClient.js';
import { findLedgerViolations } from './ledgerAudit.js';
import { startServerProcess } from './serverProcess.js';

const POLL_INTERVAL_MS = 50;

function sumTotal(clients, totalName) {
  return clients.reduce((sum, client) => sum + client.getTotals()[totalName], 0);
}

/** Faults are paced by completed exports, so they meet load on a machine of any speed. */
async function waitForExports({ clients, exportsPerPhase, signal }) {
  const targetCount = sumTotal(clients, 'exportCount') + exportsPerPhase;
  while (sumTotal(clients, 'exportCount') < targetCount) {
    signal.throwIfAborted();
    await delay(POLL_INTERVAL_MS);
  }
}

function assertServersRunning(servers) {
  if (servers.some((server) => server.hasExited())) throw new Error('A server process crashed.');
}

async function injectFaults({ servers, databaseUrl, interruptDatabase, roundCount, ...pacing }) {
  for (let roundIndex = 0; roundIndex < roundCount; roundIndex += 1) {
    await waitForExports(pacing);
    assertServersRunning(servers);
    const serverIndex = roundIndex % servers.length;
    await servers[serverIndex].kill();
    servers[serverIndex] = await startServerProcess(databaseUrl);

    await waitForExports(pacing);
    await interruptDatabase();
  }
  await waitForExports(pacing);
  assertServersRunning(servers);
}

async function auditRun({ clients, databaseUrl, responseCounts }) {
  const clientViolations = await Promise.all(clients.map((client) => client.findViolations()));
  const internalErrors = Object.keys(responseCounts).filter((result) => result.startsWith('500'));
  return [
    ...clientViolations.flat(),
    ...(await withDatabase(databaseUrl, findLedgerViolations)),
    ...internalErrors.map((result) => `a server answered ${result}`),
  ];
}

/**
 * Runs clients that buy, restore and export against two server processes. Each round kills and
 * replaces one process, then calls `interruptDatabase`. Resolves to the totals and `violations`,
 * and rejects if the run exceeds `timeoutMs`.
 */
export async function runCreditFaults({ databaseUrl, clientCount, timeoutMs, ...faultOptions }) {
  const responseCounts = {};
  const abortController = new AbortController();
  const { signal } = abortController;
  const timer = setTimeout(
    () =>
      abortController.abort(
        new Error(
          `The run exceeded timeoutMs=${timeoutMs} after ${JSON.stringify(responseCounts)}.`,
        ),
      ),
    timeoutMs,
  );
  const servers = [];
  const clients = Array.from({ length: clientCount }, () =>
    createCreditClient({ servers, responseCounts, signal }),
  );
  let faults;

  try {
    // One after the other, because the first may have to migrate and load the database.
    servers.push(await startServerProcess(databaseUrl));
    servers.push(await startServerProcess(databaseUrl));

    let areFaultsComplete = false;
    faults = injectFaults({ ...faultOptions, servers, databaseUrl, clients, signal }).then(() => {
      areFaultsComplete = true;
    });
    await Promise.all([
      faults,
      ...clients.map(async (client) => {
        while (!areFaultsComplete) await client.performAction();
      }),
    ]);

    return {
      violations: await auditRun({ clients, databaseUrl, responseCounts }),
      grantedCreditCount: sumTotal(clients, 'grantedCreditCount'),
      exportCount: sumTotal(clients, 'exportCount'),
      responseCounts,
    };
  } finally {
    clearTimeout(timer);
    abortController.abort();
    // A replacement process may still be starting.
    await Promise.allSettled([faults]);
    await Promise.all(servers.map((server) => server.kill()));
  }
}
