import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { createDatabase } from '../../src/database/connection.js';
import { assertProblem } from '../support/api.js';
import { createTestApp } from '../support/app.js';
import { blockQueries } from '../support/blockQueries.js';
import { createTestDatabase } from '../support/database.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';

const { database, databaseUrl, drop } = await createTestDatabase();
const proxy = await startDatabaseProxy(databaseUrl);
const proxiedDatabase = createDatabase(proxy.databaseUrl);
const request = supertest(createTestApp({ database: proxiedDatabase }));

after(async () => {
  await proxiedDatabase.close();
  await proxy.stop();
  await drop();
});

async function getDuringOutage(path) {
  await proxy.stop();
  return request.get(path).then(async (response) => {
    await proxy.start();
    return response;
  });
}

/** Calls `interrupt(processId)` while the query of a request is waiting in PostgreSQL. */
async function getInterruptedResponse(interrupt) {
  const block = await blockQueries(database, 'flags');
  const [response] = await Promise.all([
    request.get('/config'),
    block.waitForQuery().then(interrupt),
  ]);
  await block.release();
  return response;
}

for (const path of ['/health/db', '/years', '/config', '/lookup?postcode=SW1A1AA']) {
  test(`answers 503 at ${path} while PostgreSQL is down`, async () => {
    await request.get(path);
    const response = await getDuringOutage(path);
    assertProblem(response, 503, 'database_unavailable');
    assert.equal(response.body.detail, 'Try again shortly.');
  });
}

test('stays healthy itself while PostgreSQL is down', async () => {
  assert.equal((await getDuringOutage('/health')).status, 200);
});

test('recovers when PostgreSQL is back', async () => {
  await getDuringOutage('/years');
  assert.equal((await request.get('/years')).status, 200);
});

test('answers 503 when PostgreSQL ends the session during a query', async () => {
  const response = await getInterruptedResponse((processId) =>
    database.query(`SELECT pg_terminate_backend(${processId})`),
  );
  assertProblem(response, 503, 'database_unavailable');
});

test('answers 503 when the connection drops during a query', async () => {
  const response = await getInterruptedResponse(() => proxy.stop().then(proxy.start));
  assertProblem(response, 503, 'database_unavailable');
});
