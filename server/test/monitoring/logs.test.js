import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { selectRows } from '../../src/database/selectRows.js';
import { createLogger } from '../../src/monitoring/logger.js';
import { startTestApi } from '../support/api.js';
import { waitUntil } from '../support/waitUntil.js';

const INSTALL_ID = '3f2b8c1e-7a45-4d9e-b6c3-0e1f2a3b4c5d';
const FILE_TOKEN = 'tokenTOKENtoken0123456789_tokenTOKENtoken-x';

let logLines = [];
const logger = createLogger({ logLevel: 'debug' }, { write: (line) => logLines.push(line) });
const { database, request } = await startTestApi({ logger });

beforeEach(() => {
  logLines = [];
});

/** Returns everything logged up to the line that ends `pendingRequest`. */
async function getLogText(pendingRequest) {
  const requestId = (await pendingRequest).get('X-Request-Id');
  await waitUntil(() => logLines.some((line) => line.includes(requestId) && /"status"/.test(line)));
  return logLines.join('');
}

test('logs the route, status and id of a request', async () => {
  const response = await request.get('/members/90001');
  const { requestId, route, status } = JSON.parse(await getLogText(response));
  assert.deepEqual(
    [requestId, route, status],
    [response.get('X-Request-Id'), '/members/{memberId}', 200],
  );
});

for (const [description, secret, sendRequest] of [
  ['a postcode', /SW1A/i, () => request.get('/lookup?postcode=SW1A+1AA')],
  ['a refused postcode', /SW1A/i, () => request.get('/lookup?postcode=SW1A')],
  ['a postcode in an unknown route', /SW1A/i, () => request.get('/lookup/SW1A1AA')],
  ['search text', /thackwell/, () => request.get('/members/search?q=thackwell')],
  ['a file token', /TOKEN/, () => request.get(`/exports/files/${FILE_TOKEN}`)],
  ['an install id', /3f2b8c1e/, () => request.get('/entitlement').set('X-Install-Id', INSTALL_ID)],
  [
    'a receipt',
    /3f2b8c1e|privateReceipt/,
    () =>
      request
        .post('/purchases/restore')
        .send({ installId: INSTALL_ID, store: 'apple', receipts: ['privateReceipt'] }),
  ],
  [
    'malformed JSON',
    /3f2b8c1e/,
    () => request.post('/purchases').type('json').send(`{"installId":${INSTALL_ID}`),
  ],
]) {
  test(`does not log ${description}`, async () => {
    assert.doesNotMatch(await getLogText(sendRequest()), secret);
  });
}

test('logs the code of a database error, but not the values that it quotes', async () => {
  const bind = { text: 'private words' };
  const error = await selectRows(database, 'SELECT $text::integer', { bind }).catch(
    (cause) => cause,
  );
  logger.error({ err: new Error('Request failed', { cause: error }) }, 'request failed');
  assert.equal(JSON.parse(logLines[0]).err.cause.code, '22P02');
  assert.doesNotMatch(logLines[0], /private words/);
});

test('logs an error without the credentials in its message and properties', () => {
  const error = new Error(`GET /tokens/${FILE_TOKEN} failed for ${INSTALL_ID} at SW1A 1AA`);
  logger.error({ err: Object.assign(error, { config: { url: FILE_TOKEN } }) }, 'request failed');
  assert.match(JSON.parse(logLines[0]).err.stack, /logs\.test\.js/);
  assert.doesNotMatch(logLines[0], /TOKEN|3f2b8c1e|SW1A/);
});

test('logs a failed query without its postcode', async () => {
  await database.query('DROP TABLE postcode_groups');
  const logText = await getLogText(request.get('/lookup?postcode=BA5+2PA'));
  assert.match(logText, /"code":"42P01"/);
  assert.doesNotMatch(logText, /BA5/);
});
