import AsyncStorage from '@react-native-async-storage/async-storage';
import { createResponseStorage } from './responseStorage';

function createQuery(name, dataUpdatedAt, stateOverrides) {
  const state = { data: name.repeat(1000), dataUpdatedAt, status: 'success', ...stateOverrides };
  return { queryKey: [name], queryHash: name, state };
}

function saveQueries(storage, queries) {
  return storage.setItem('cache', { buster: '1', clientState: { queries } });
}

async function restoreQueries() {
  return (await createResponseStorage().getItem()).clientState.queries;
}

test('saved responses are restored after a restart', async () => {
  const query = createQuery('a', 1);
  await saveQueries(createResponseStorage(), [query]);

  expect(await restoreQueries()).toMatchObject([query]);
});

test('the oldest response is dropped at the size limit', async () => {
  const storage = createResponseStorage({ maxTotalLength: 2500 });
  const queries = [createQuery('a', 1), createQuery('b', 2)];
  await saveQueries(storage, queries);

  await saveQueries(storage, [...queries, createQuery('c', 3)]);

  expect((await restoreQueries()).map((query) => query.queryHash).sort()).toEqual(['b', 'c']);
});

test('an unchanged response is not written again', async () => {
  const storage = createResponseStorage();
  await saveQueries(storage, [createQuery('a', 1)]);

  await saveQueries(storage, [createQuery('a', 1)]);

  expect(AsyncStorage.multiSet).toHaveBeenCalledTimes(1);
});

test('a response whose refresh failed is restored without the error', async () => {
  const query = createQuery('a', 1, { status: 'error', error: new Error('timeout') });
  await saveQueries(createResponseStorage(), [query]);

  expect((await restoreQueries())[0].state).toMatchObject({ status: 'success', error: null });
});

test('removing the cache keeps other stored data', async () => {
  const storage = createResponseStorage();
  await AsyncStorage.setItem('drafts', '[]');
  await saveQueries(storage, [createQuery('a', 1)]);

  await storage.removeItem();

  expect(await AsyncStorage.getAllKeys()).toEqual(['drafts']);
});
