import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { formatSummary } from '../../src/releases/download/report.js';
import { createDivision, MEMBER_COUNT, PORTRAIT, setUpDownload } from './fixtures.js';

const MARKER_PATH = 'parliament/DOWNLOAD_IN_PROGRESS';
const DIVISION_URL = '/data/division/3.json';
const DIVISION_PATH = 'parliament/divisions/3.json';

function dropConnectionMidBody(response) {
  response.writeHead(200, { 'Content-Length': 1000 });
  response.write('{"DivisionId":', () => response.destroy());
}

for (const [description, respond] of Object.entries({
  'status 429': (response) => response.set('Retry-After', '0').sendStatus(429),
  'status 503': (response) => response.sendStatus(503),
  'a connection dropped mid-body': dropConnectionMidBody,
})) {
  test(`retries after ${description}`, async (t) => {
    const { mock, download, readJson } = await setUpDownload(t);
    mock.addFault(DIVISION_URL, respond, 2);
    await download();

    assert.deepEqual(await readJson(DIVISION_PATH), createDivision(3));
  });
}

test('fails with the URL and status once the retries are used up', async (t) => {
  const { mock, download } = await setUpDownload(t);
  mock.addFault(DIVISION_URL, (response) => response.sendStatus(500));

  await assert.rejects(download({ retryCount: 2 }), /division\/3\.json returned status 500/);
  assert.equal(mock.listRequests(DIVISION_URL).length, 3);
});

test('fails on a request that exceeds the timeout', async (t) => {
  const { mock, download } = await setUpDownload(t);
  mock.addFault('/Members/Search', () => {});

  await assert.rejects(download({ timeoutMs: 20 }), /Members\/Search.* failed: .*timeout/);
});

test('does not retry status 403', async (t) => {
  const { mock, download } = await setUpDownload(t);
  mock.addFault(DIVISION_URL, (response) => response.sendStatus(403));

  await assert.rejects(download(), /returned status 403/);
  assert.equal(mock.listRequests(DIVISION_URL).length, 1);
});

for (const [description, respond, expectedMessage] of [
  ['an HTML page', (response) => response.send('<html>Maintenance</html>'), /not JSON/],
  ['another division', (response) => response.json(createDivision(4)), /unexpected JSON/],
  ['a truncated body', dropConnectionMidBody, /failed/],
]) {
  test(`does not save ${description} as a division`, async (t) => {
    const { mock, download, resolvePath } = await setUpDownload(t);
    mock.addFault(DIVISION_URL, respond);

    await assert.rejects(download(), expectedMessage);
    assert.ok(!existsSync(resolvePath(DIVISION_PATH)));
  });
}

test('fails if the division search ignores skip', async (t) => {
  const { data, mock, download } = await setUpDownload(t);
  mock.addFault('/divisions.json/search', (response) => response.json(data.divisions.slice(0, 25)));

  await assert.rejects(download(), /repeated an earlier page/);
});

test('fails if the member search ends early', async (t) => {
  const { mock, download } = await setUpDownload(t);
  mock.addFault('skip=20', (response) => response.json({ totalResults: MEMBER_COUNT, items: [] }));

  await assert.rejects(download(), /reported 23 members but listed 20/);
});

test('fails if a history is missing', async (t) => {
  const { data, mock, download } = await setUpDownload(t);
  mock.addFault('/Members/History', (response) => response.json(data.histories.slice(1, 20)));

  await assert.rejects(download(), /no history for member 1\./);
});

test('fails on an interests download that is not a ZIP archive', async (t) => {
  const { mock, download } = await setUpDownload(t);
  mock.addFault('/Interests/csv', (response) => response.send('<html>Maintenance</html>'));

  await assert.rejects(download(), /invalid ZIP archive/);
});

test('marks an interrupted download as in progress, and clears the marker on resuming', async (t) => {
  const { mock, download, resolvePath } = await setUpDownload(t);
  mock.addFault(DIVISION_URL, (response) => response.sendStatus(403), 1);

  await assert.rejects(download());
  assert.ok(existsSync(resolvePath(MARKER_PATH)));

  await download();
  assert.ok(!existsSync(resolvePath(MARKER_PATH)));
});

test('resumes at the division that failed', async (t) => {
  const { mock, download } = await setUpDownload(t);
  mock.addFault(DIVISION_URL, (response) => response.sendStatus(403));
  await assert.rejects(download());
  mock.reset();
  await download();

  assert.deepEqual(
    mock.listRequests('/data/division/'),
    [3, 2, 1].map((divisionId) => `/votes/data/division/${divisionId}.json`),
  );
});

test('finishes without a portrait that always fails, and reports it', async (t) => {
  const { mock, download, resolvePath } = await setUpDownload(t);
  mock.addFault('/22/Portrait', (response) => response.sendStatus(500));
  const summary = await download();

  assert.match(formatSummary(summary), /failed for members 22;/);
  assert.ok(!existsSync(resolvePath(MARKER_PATH)));
});

test('requests only the failed portrait on the next run', async (t) => {
  const { mock, download } = await setUpDownload(t);
  mock.addFault('/22/Portrait', (response) => response.sendStatus(500));
  await download();
  mock.reset();
  await download();

  assert.deepEqual(mock.listRequests('/Portrait'), ['/members/api/Members/22/Portrait']);
});

test('fails if the portrait service is down', async (t) => {
  const { mock, download } = await setUpDownload(t);
  mock.addFault('/Portrait', (response) => response.sendStatus(503));

  await assert.rejects(download(), /5\/Portrait returned status 503/);
});

test('does not save a truncated portrait', async (t) => {
  const { data, download, resolvePath } = await setUpDownload(t);
  data.portraits.set(1, PORTRAIT.subarray(0, -4));
  await download();

  assert.ok(!existsSync(resolvePath('parliament/portraits/1.jpg')));
});

test('leaves a finished download importable if Parliament is unavailable', async (t) => {
  const { mock, download, resolvePath } = await setUpDownload(t);
  await download();
  mock.addFault('/', (response) => response.sendStatus(503));

  await assert.rejects(download());
  assert.ok(!existsSync(resolvePath(MARKER_PATH)));
});
