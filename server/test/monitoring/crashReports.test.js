import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_STORED_CRASH_REPORT_COUNT } from '../../src/crashReports/queries.js';
import { assertProblem, startTestApi } from '../support/api.js';
import { createTestDatabase } from '../support/database.js';

const REPORT = { message: 'TypeError: total is undefined', platform: 'ios', appVersion: '1.0.0' };

const { database, request } = await startTestApi({ createDatabase: createTestDatabase });
const { CrashReport } = database.models;

const sendReport = (fields) => request.post('/crash-reports').send({ ...REPORT, ...fields });

async function storeReport(fields) {
  await sendReport(fields).expect(204);
  return CrashReport.findOne({ order: [['id', 'DESC']] });
}

test('stores a report with its stack', async () => {
  const stack = 'at ProfileScreen (address at main.jsbundle:1:482913)';
  const report = await storeReport({ stack });
  assert.deepEqual([report.message, report.stack], [REPORT.message, stack]);
});

for (const secret of [
  'SW1A 1AA',
  'sw1a1aa',
  'SW1A%201AA',
  '?postcode=SW1A',
  '3f2b8c1e-7a45-4d9e-b6c3-0e1f2a3b4c5d',
]) {
  test(`redacts ${secret}`, async () => {
    const text = `No result for ${secret} today`;
    const report = await storeReport({ message: text, stack: text, componentStack: text });
    assert.deepEqual(
      [report.message, report.stack, report.componentStack],
      Array(3).fill('No result for [redacted] today'),
    );
  });
}

test('refuses a field that could identify the install', async () => {
  assertProblem(await sendReport({ installId: 'abc' }), 400, 'invalid_request');
});

test('refuses a stack over the limit', async () => {
  assertProblem(await sendReport({ stack: 'x'.repeat(8001) }), 400, 'invalid_request');
});

test('keeps only the newest reports', async () => {
  await CrashReport.bulkCreate(Array(MAX_STORED_CRASH_REPORT_COUNT).fill(REPORT), {
    fields: Object.keys(REPORT),
  });
  assert.equal((await storeReport({ message: 'Newest' })).message, 'Newest');
  assert.equal(await CrashReport.count(), MAX_STORED_CRASH_REPORT_COUNT);
});
