import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProblem, startTestApi } from '../support/api.js';
import { createTestDatabase } from '../support/database.js';

const { database, request, getBody } = await startTestApi({ createDatabase: createTestDatabase });

test('answers an unknown route with a problem document', async () => {
  const response = await request.get('/unknown');
  assertProblem(response, 404, 'not_found');
  assert.deepEqual(Object.keys(response.body), ['title', 'status', 'code', 'detail']);
});

test('names the allowed methods', async () => {
  const response = await request.delete('/years');
  assertProblem(response, 405, 'method_not_allowed');
  assert.equal(response.get('Allow'), 'GET');
});

test('names the invalid parameter', async () => {
  const response = await request.get('/members/99999999999999999999');
  assertProblem(response, 400, 'invalid_request');
  assert.match(response.body.detail, /memberId/);
});

for (const path of ['/members/%E0%A4%A', '/claims?q=a%00b', '/claims?sort=newest&sort=oldest']) {
  test(`refuses ${path}`, async () => {
    assertProblem(await request.get(path), 400, 'invalid_request');
  });
}

test('refuses malformed JSON', async () => {
  const response = await request.post('/purchases').type('json').send('{"installId":');
  assertProblem(response, 400, 'invalid_request');
});

test('refuses a body that is not JSON', async () => {
  const response = await request.post('/purchases').type('form').send('store=apple');
  assertProblem(response, 415, 'unsupported_media_type');
});

test('refuses an oversized body', async () => {
  const response = await request.post('/purchases').send({ receipt: 'x'.repeat(200_000) });
  assertProblem(response, 413, 'payload_too_large');
});

test('has no years before the first import', async () => {
  assert.deepEqual(await getBody('/years'), { items: [] });
  assertProblem(await request.get('/members'), 404, 'year_not_found');
});

test('hides the cause of an internal error', async () => {
  await database.query('DROP TABLE flags');
  const response = await request.get('/config');
  assertProblem(response, 500, 'internal_error');
  assert.doesNotMatch(response.text, /flags/);
});
