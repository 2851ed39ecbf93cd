import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { MEMBERS, UNUSUAL_CLAIMS } from '../../dev/sample/scenarios.js';
import { startTestApi } from '../support/api.js';

const COLUMN_HEADER_LINE = 6;

const { request, getAllItems } = await startTestApi();

const download = (query) => request.get('/claims/csv').query(query).expect(200);
const parseRecords = ({ text }) =>
  parse(text, { bom: true, columns: true, from_line: COLUMN_HEADER_LINE });

const memberFile = await download({ memberId: MEMBERS.unusualClaims.id, category: 'office' });
const findRecord = (description) =>
  parseRecords(memberFile).find((record) => record.Description === description);

test('has every row of the list, in its order', async () => {
  const claims = await getAllItems('/claims', { sort: 'largest' });
  const records = parseRecords(await download({ sort: 'largest' }));
  assert.deepEqual(
    records.map((record) => [record.MP, record.Date, Math.round(record['Amount (£)'] * 100)]),
    claims.map((claim) => [claim.memberName, claim.date, claim.amountPence]),
  );
});

test('applies the filters of the list', async () => {
  const query = { memberId: MEMBERS.unusualClaims.id, q: 'framed', status: 'Not Paid' };
  const descriptions = parseRecords(await download(query)).map((record) => record.Description);
  assert.deepEqual(descriptions, [UNUSUAL_CLAIMS.refused.details]);
});

test('names the year, the filters and the source', () => {
  const [[title], [scope], [source]] = parse(memberFile.text, { bom: true, to: 3 });
  assert.equal(title, 'Itemised claims, 2025-26');
  assert.equal(scope, 'Covers: Jasper Nettlecombe, category: Office');
  assert.match(source, /^Source: Independent Parliamentary Standards Authority/);
});

test('is a named attachment with a byte-order mark', () => {
  assert.match(memberFile.get('Content-Disposition'), /^attachment;.*claims-90028-2025-26\.csv/);
  assert.equal(memberFile.text[0], '\uFEFF');
});

test('keeps a description that starts with = as text', () => {
  assert.equal(findRecord(`'${UNUSUAL_CLAIMS.formula.details}`)['Amount (£)'], '150.00');
});

test('keeps a negative amount as a number', () => {
  assert.equal(findRecord(UNUSUAL_CLAIMS.refund.details)['Amount (£)'], '-62.15');
});

test('sends the same text to a client that cannot decompress', async () => {
  const query = { memberId: MEMBERS.unusualClaims.id, category: 'office' };
  const response = await download(query).set('Accept-Encoding', 'identity');
  assert.equal(response.get('Content-Encoding'), undefined);
  assert.equal(response.text, memberFile.text);
});
