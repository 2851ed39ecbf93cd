import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { createReleaseCache } from '../../src/database/releaseCache.js';
import { createTestDatabase } from '../support/database.js';

const { database, drop } = await createTestDatabase();
after(drop);

const commitRelease = () => database.models.Release.create({ isSample: true });
const countReleases = () => database.models.Release.count();

function createReader() {
  const { readRelease } = createReleaseCache(database);
  return (load) => readRelease((getCached) => getCached('key', load));
}

test('loads a value once for concurrent and later reads', async () => {
  const read = createReader();
  const load = mock.fn(async () => 'value');
  await Promise.all([read(load), read(load)]);
  assert.deepEqual([await read(load), load.mock.callCount()], ['value', 1]);
});

test('does not keep a failure', async () => {
  const read = createReader();
  await assert.rejects(read(() => Promise.reject(new Error('first load failed'))));
  assert.equal(await read(async () => 'value'), 'value');
});

test('repeats a load during which the release changed', async () => {
  const betweenQueries = mock.fn();
  betweenQueries.mock.mockImplementationOnce(commitRelease);
  const [firstCount, secondCount] = await createReader()(async () => {
    const count = await countReleases();
    await betweenQueries();
    return [count, await countReleases()];
  });
  assert.equal(firstCount, secondCount);
});

test('repeats a load that failed while the release changed', async () => {
  const load = mock.fn(async () => 'value');
  load.mock.mockImplementationOnce(async () => {
    await commitRelease();
    throw new Error('row not found');
  });
  assert.equal(await createReader()(load), 'value');
});

test('never combines values of two releases', async () => {
  const betweenValues = mock.fn();
  betweenValues.mock.mockImplementationOnce(commitRelease);
  const { readRelease } = createReleaseCache(database);
  const [firstCount, secondCount] = await readRelease(async (getCached) => {
    const count = await getCached('first', countReleases);
    await betweenValues();
    return [count, await getCached('second', countReleases)];
  });
  assert.equal(firstCount, secondCount);
});
