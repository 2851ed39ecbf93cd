// The full credit fault run, on a temporary PostgreSQL cluster that it can crash.

import { runCommand } from '../../src/runCommand.js';
import { runCreditFaults } from './creditFaultRun.js';
import { startPostgresCluster } from './postgresCluster.js';

const OPTIONS = { clientCount: 200, roundCount: 2, exportsPerPhase: 100, timeoutMs: 8 * 60_000 };

await runCommand(async () => {
  console.log(
    `${OPTIONS.clientCount} clients; ${OPTIONS.roundCount} rounds of a killed server and a database crash`,
  );
  const cluster = await startPostgresCluster();
  const { violations, ...totals } = await runCreditFaults({
    ...OPTIONS,
    databaseUrl: cluster.databaseUrl,
    interruptDatabase: cluster.restart,
  }).finally(cluster.stop);

  console.log(totals);
  if (violations.length > 0) throw new Error(violations.join('\n'));
  console.log('Every credit is accounted for, and every charged export has its file.');
});
