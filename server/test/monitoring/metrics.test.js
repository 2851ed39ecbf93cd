import assert from 'node:assert/strict';
import { test } from 'node:test';
import supertest from 'supertest';
import { assertProblem, startTestApi } from '../support/api.js';
import { createTestApp } from '../support/app.js';

const METRICS_TOKEN = 'token-of-the-metrics-scraper';

const { database, request } = await startTestApi({ config: { metricsToken: METRICS_TOKEN } });

const scrape = (token = METRICS_TOKEN) => request.get('/metrics').auth(token, { type: 'bearer' });

test('does not exist unless a token is configured', async () => {
  assertProblem(await supertest(createTestApp({ database })).get('/metrics'), 404, 'not_found');
});

test('refuses a wrong token', async () => {
  assertProblem(await scrape('wrong'), 401, 'unauthorized');
});

test('counts requests by route template', async () => {
  await request.get('/members/90001');
  await request.get('/members/90002');
  const expectedLine =
    'http_request_duration_seconds_count{method="GET",route="/members/{memberId}",status="200"} 2';
  assert.ok((await scrape()).text.split('\n').includes(expectedLine));
});

test('counts errors by code', async () => {
  await request.get('/lookup?postcode=ABC');
  assert.match((await scrape()).text, /^http_request_errors_total{.*"invalid_postcode"} 1$/m);
});

test('reports the age of the release', async () => {
  const importedAt = new Date(Date.now() - 10 * 86_400_000);
  await database.models.Release.create({ isSample: true, importedAt });
  const [, ageSeconds] = /^release_age_seconds (.+)$/m.exec((await scrape()).text);
  assert.equal(Math.round(ageSeconds / 86_400), 10);
});
