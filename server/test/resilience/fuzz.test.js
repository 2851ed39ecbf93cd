// A longer run: FUZZ_RUN_COUNT=2000 FUZZ_SEED=7 node --test test/resilience/fuzz.test.js
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { load } from 'js-yaml';
import sharp from 'sharp';
import { MEMBERS, POSTCODES, YEARS } from '../../dev/sample/scenarios.js';
import { OPENAPI_PATH } from '../../src/app.js';
import { createRenderer } from '../../src/graphics/createRenderer.js';
import { startTestApi } from '../support/api.js';
import { createRequestArbitraries } from '../support/requestArbitraries.js';

const numRuns = Number(process.env.FUZZ_RUN_COUNT ?? 40);
const seed = Number(process.env.FUZZ_SEED ?? 1);

const renderer = createRenderer();
after(() => renderer.close());
const { request, getBody } = await startTestApi({ renderer });

async function createPngBase64(sidePixels) {
  const create = { width: sidePixels, height: sidePixels, channels: 3, background: 'white' };
  return (await sharp({ create }).png().toBuffer()).toString('base64');
}

const installId = randomUUID();
const memberIds = Object.values(MEMBERS).map((member) => member.id);
const claimPage = await getBody('/claims');
const claimIds = claimPage.items.map((claim) => claim.id);
const receipts = Array.from({ length: 50 }, (_, index) => `fake:pack5:${index}`);
await request.post('/purchases/restore').send({ installId, store: 'apple', receipts }).expect(200);

const document = load(await readFile(OPENAPI_PATH, 'utf8'));
const createRequestArbitrary = createRequestArbitraries(document, {
  memberId: memberIds,
  year: Object.values(YEARS),
  yearId: Object.values(YEARS),
  postcode: Object.values(POSTCODES),
  cursor: [claimPage.nextCursor],
  claimId: claimIds,
  claimIds,
  ids: claimIds,
  installId: [installId],
  'X-Install-Id': [installId],
  receipt: receipts,
  receipts,
  logoBase64: [await createPngBase64(64), await createPngBase64(8000), 'iVBORw0KGgo='],
});

function sendRequest(method, pathTemplate, { path, query, headers, body }) {
  const encode = (text) => encodeURIComponent(text.toWellFormed());
  const url = pathTemplate.replace(/{(\w+)}/g, (_, name) => encode(path[name]));
  const pendingRequest = request[method](`${url}?${new URLSearchParams(query)}`);
  for (const [name, value] of Object.entries(headers)) pendingRequest.set(name, encode(value));
  return body === undefined
    ? pendingRequest
    : pendingRequest.type('json').send(JSON.stringify(body));
}

for (const [pathTemplate, operations] of Object.entries(document.paths)) {
  for (const [method, operation] of Object.entries(operations)) {
    // A response that breaks the contract is a 500 in tests, so this checks the contract too.
    test(`${method.toUpperCase()} ${pathTemplate} answers any request without a 500`, async () => {
      const property = fc.asyncProperty(createRequestArbitrary(operation), async (values) => {
        const response = await sendRequest(method, pathTemplate, values);
        assert.notEqual(response.status, 500);
        assert.notEqual(response.body.code, 'database_unavailable');
      });
      await fc.assert(property, { seed, numRuns });
    });
  }
}
