import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import supertest from 'supertest';
import { assertProblem } from '../support/api.js';
import { createTestApp } from '../support/app.js';
import { createTestDatabase } from '../support/database.js';

const { database, drop } = await createTestDatabase();
after(drop);

/** A new app that allows each client one write a minute. */
function createClient(config) {
  return supertest(createTestApp({ database, config: { writeRateLimitPerMinute: 1, ...config } }));
}

const postFrom = (request, address) =>
  request.post('/purchases').set('X-Forwarded-For', address).send({});

for (const path of ['/purchases', '/purchases/restore', '/exports', '/crash-reports']) {
  test(`limits POST ${path}`, async () => {
    const request = createClient();
    await request.post(path).send({}).expect(400);
    const response = await request.post(path).send({});
    assertProblem(response, 429, 'rate_limited');
    assert.ok(Number(response.get('Retry-After')) > 0);
  });
}

test('does not limit reads', async () => {
  const request = createClient();
  await request.get('/years');
  assert.equal((await request.get('/years')).status, 200);
});

test('does not count crash reports against purchases', async () => {
  const request = createClient();
  await request.post('/crash-reports').send({});
  assert.equal((await request.post('/purchases').send({})).status, 400);
});

test('ignores X-Forwarded-For unless a proxy is trusted', async () => {
  const request = createClient();
  await postFrom(request, '192.0.2.1');
  assert.equal((await postFrom(request, '192.0.2.2')).status, 429);
});

test('counts each client behind a trusted proxy separately', async () => {
  const request = createClient({ trustedProxyCount: 1 });
  await postFrom(request, '192.0.2.1');
  assert.equal((await postFrom(request, '192.0.2.2')).status, 400);
});
