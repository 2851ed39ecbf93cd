import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setFlags } from '../../src/flags/queries.js';
import { startTestApi } from '../support/api.js';
import { waitUntil } from '../support/waitUntil.js';

const { database, request, getBody } = await startTestApi();

test('repeats a response from the cache, compressed', async () => {
  const first = await request.get('/claims');
  const second = await request.get('/claims');
  assert.equal(second.get('Content-Encoding'), 'gzip');
  assert.deepEqual([second.text, second.get('ETag')], [first.text, first.get('ETag')]);
});

test('serves the national table in Brotli once that copy is ready', async () => {
  const expectedBody = await getBody('/members');
  const { body } = await waitUntil(async () => {
    const response = await request.get('/members').set('Accept-Encoding', 'gzip, br');
    return response.get('Content-Encoding') === 'br' && response;
  });
  assert.deepEqual(body, expectedBody);
});

test('does not compress for a client that cannot decompress', async () => {
  const expectedBody = await getBody('/members');
  const response = await request.get('/members').set('Accept-Encoding', 'identity');
  assert.equal(response.get('Content-Encoding'), undefined);
  assert.deepEqual(response.body, expectedBody);
});

test('answers 304 to the current ETag', async () => {
  const etag = (await request.get('/members')).get('ETag');
  assert.equal((await request.get('/members').set('If-None-Match', etag)).status, 304);
});

test('serves a new release without a restart', async () => {
  const etag = (await request.get('/years')).get('ETag');
  await database.models.FinancialYear.update({ releaseDate: '2030-01-01' }, { where: {} });
  await database.models.Release.create({ isSample: true });
  const response = await request.get('/years').set('If-None-Match', etag);
  assert.equal(response.body.items[0].releaseDate, '2030-01-01');
});

test('serves a changed flag at once', async () => {
  await getBody('/config');
  await setFlags(database, { purchasesEnabled: false });
  assert.equal((await getBody('/config')).purchasesEnabled, false);
});

test('keeps a lookup out of shared caches', async () => {
  const response = await request.get('/lookup?postcode=SW1A1AA');
  assert.match(response.get('Cache-Control'), /private/);
});
