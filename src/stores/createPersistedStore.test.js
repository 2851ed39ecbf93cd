import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPersistedStore } from './createPersistedStore';
import { hideToast, useToastStore } from './toastStore';

async function loadStore({ isReadFailing = false } = {}) {
  const store = createPersistedStore({ name: 'notes', version: 1 }, () => ({ notes: [] }));
  if (isReadFailing) AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));
  await store.persist.rehydrate();
  return store;
}

beforeEach(hideToast);

test('the state is read back at the next launch', async () => {
  await (await loadStore()).setState({ notes: ['first'] });

  expect((await loadStore()).getState().notes).toEqual(['first']);
});

test('a change after a failed read does not overwrite the stored state', async () => {
  await (await loadStore()).setState({ notes: ['first'] });

  await (await loadStore({ isReadFailing: true })).setState({ notes: ['second'] });

  expect((await loadStore()).getState().notes).toEqual(['first']);
});

test('a change after a failed read is reported as not saved', async () => {
  const store = await loadStore({ isReadFailing: true });

  await store.setState({ notes: ['first'] });

  expect(useToastStore.getState().toast.message).toMatch(/can’t be saved/);
});

test('a failed write is reported', async () => {
  const store = await loadStore();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await store.setState({ notes: ['first'] });

  expect(useToastStore.getState().toast.message).toMatch(/can’t be saved/);
});
