import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after } from 'node:test';
import supertest from 'supertest';
import { createTestApp } from './app.js';
import { createSampleDatabase } from './sampleDatabase.js';

/**
 * Starts the app for the calling test file or test, by default on a copy of the sample database,
 * and stops it afterwards. Other options go to `createTestApp`.
 */
export async function startTestApi({ createDatabase = createSampleDatabase, ...options } = {}) {
  const { database, databaseUrl, drop } = await createDatabase();
  const server = createTestApp({ database, ...options }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  // An open server would keep the process from reaching the `after` hook of a test file.
  server.unref();
  after(async () => {
    server.close();
    await drop();
  });
  const request = supertest(server);

  /** Returns the body of a response, which must be a 200. */
  async function getBody(path, query = {}) {
    const response = await request.get(path).query(query);
    assert.equal(response.status, 200, response.text);
    return response.body;
  }

  /** Returns the items of every page of a list. */
  async function getAllItems(path, query = {}) {
    const { items, nextCursor } = await getBody(path, query);
    return nextCursor
      ? [...items, ...(await getAllItems(path, { ...query, cursor: nextCursor }))]
      : items;
  }

  return { database, databaseUrl, request, getBody, getAllItems };
}

export function assertProblem(response, status, code) {
  assert.deepEqual([response.status, response.body.code], [status, code]);
  assert.equal(response.type, 'application/problem+json');
}
