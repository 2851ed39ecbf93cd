import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { getDatabaseUrl } from '../../dev/databases.js';
import { getFlags } from '../../src/flags/queries.js';
import { blockQueries } from '../support/blockQueries.js';
import { createTestDatabase } from '../support/database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { waitUntil } from '../support/waitUntil.js';

const { database, databaseUrl, drop } = await createTestDatabase();
after(drop);

function startCommand(commandArguments, environment, executable = process.execPath) {
  const child = spawn(executable, commandArguments, {
    cwd: new URL('../..', import.meta.url),
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const result = once(child, 'close').then(([exitCode]) => ({ ...output, exitCode }));
  return {
    child,
    result,
    waitForOutput: (pattern) => waitUntil(() => pattern.exec(output.stdout)),
  };
}

async function startServer(context) {
  const command = startCommand(['src/server.js']);
  context.after(() => command.child.kill() && command.result);
  const [, port] = await command.waitForOutput(/"port":(\d+),"msg":"listening"/);
  return { ...command, request: supertest(`http://127.0.0.1:${port}`) };
}

test('the production server starts without store credentials and refuses purchases', async (context) => {
  const { request } = await startServer(context);
  const purchase = { installId: randomUUID(), store: 'apple', receipt: 'fake:pack5:1' };
  assert.equal((await request.post('/purchases').send(purchase)).status, 503);
});

test('the server finishes a request in progress before it exits', async (context) => {
  const { child, request, result, waitForOutput } = await startServer(context);
  const block = await blockQueries(database, 'flags');

  async function stopDuringQuery() {
    await block.waitForQuery();
    child.kill('SIGTERM');
    await waitForOutput(/"msg":"stopping"/);
    await block.release();
  }
  const [response] = await Promise.all([request.get('/config'), stopDuringQuery()]);

  assert.deepEqual([response.status, (await result).exitCode], [200, 0]);
});

test('SIGTERM to npm start stops the server', async () => {
  const { child, result, waitForOutput } = startCommand(['start'], {}, 'npm');
  await waitForOutput(/"msg":"listening"/);
  child.kill('SIGTERM');
  assert.match((await result).stdout, /"msg":"stopping"/);
});

for (const script of ['src/server.js', 'dev/server.js', 'scripts/migrate.js']) {
  test(`${script} says in one line what to set when PostgreSQL is unreachable`, async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    await proxy.stop();
    const { exitCode, stderr } = await startCommand([script], { DATABASE_URL: proxy.databaseUrl })
      .result;
    assert.equal(exitCode, 1);
    assert.match(stderr, /^Cannot connect to PostgreSQL at 127\.0\.0\.1:.*set DATABASE_URL.*\n$/);
  });
}

test('the server says to migrate a database without tables', async () => {
  const environment = { DATABASE_URL: getDatabaseUrl('postgres') };
  const { exitCode, stderr } = await startCommand(['src/server.js'], environment).result;
  assert.equal(exitCode, 1);
  assert.match(stderr, /run migrate/);
});

test('set-config changes one flag', async () => {
  await startCommand(['scripts/setConfig.js', 'purchasesEnabled=false']).result;
  const expectedFlags = { purchasesEnabled: false, graphicPortraitsEnabled: true };
  assert.deepEqual(await getFlags(database), expectedFlags);
});

test('set-config changes nothing if any argument is invalid', async () => {
  const assignments = ['graphicPortraitsEnabled=false', 'purchasesEnabled=no'];
  const { exitCode, stderr } = await startCommand(['scripts/setConfig.js', ...assignments]).result;
  assert.equal(exitCode, 1);
  assert.match(stderr, /Invalid argument "purchasesEnabled=no"/);
  assert.equal((await getFlags(database)).graphicPortraitsEnabled, true);
});
