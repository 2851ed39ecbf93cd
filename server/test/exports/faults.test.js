import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getDatabaseName, runMaintenanceQuery } from '../../dev/databases.js';
import { runCreditFaults } from '../../dev/faults/creditFaultRun.js';
import { createSampleDatabase } from '../support/sampleDatabase.js';

const { databaseUrl, drop } = await createSampleDatabase();
after(drop);

function terminateConnections() {
  return runMaintenanceQuery(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
}

test('no credit or file is lost when a server is killed and connections drop', async () => {
  const { violations } = await runCreditFaults({
    databaseUrl,
    interruptDatabase: terminateConnections,
    clientCount: 12,
    roundCount: 1,
    exportsPerPhase: 8,
    timeoutMs: 180_000,
  });

  assert.deepEqual(violations, []);
});
