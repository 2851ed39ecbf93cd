import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { createProfile } from '../../../test/factories';
import {
  createExport,
  createMemoryFileStorage,
  createStoredDraft,
  setStoredGraphics,
} from '../../../test/graphicFactories';
import { renderScreen } from '../../../test/renderScreen';
import { useDraftStore } from '../../stores/draftStore';
import { deleteUnusedFiles } from './deleteUnusedFiles';
import { GraphicsScreen } from './GraphicsScreen';

const EXPORT_PATH = 'exports/token-1.png';

function renderGraphics({ serverExports = [], ...storedGraphics } = {}) {
  const fileStorage = createMemoryFileStorage();
  setStoredGraphics(storedGraphics);
  const result = renderScreen(GraphicsScreen, {
    routes: {
      'GET /members/7': createProfile(),
      'GET /exports': { items: serverExports },
      'GET /exports/files/token-1': new ArrayBuffer(1),
    },
    services: { fileStorage, captureView: async () => 'anBlZw==' },
  });
  return { ...result, fileStorage };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('the empty state leads to the list of MPs', async () => {
  const { onNavigate } = renderGraphics();

  await pressButton('Choose an MP');

  expect(onNavigate).toHaveBeenCalledWith('Table', undefined);
});

test('a draft opens in its own year', async () => {
  const { onNavigate } = renderGraphics({ drafts: [createStoredDraft({ yearId: '2024-25' })] });

  await pressButton(/^Draft: Imogen Tarrant/);

  expect(onNavigate).toHaveBeenCalledWith('Builder', {
    draftId: 'draft-1',
    memberId: 7,
    yearId: '2024-25',
  });
});

test('a draft without a thumbnail is captured', async () => {
  const { fileStorage, queryClient } = renderGraphics({ drafts: [createStoredDraft()] });

  await screen.findByTestId('draft-thumbnail', { includeHiddenElements: true });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  const [{ thumbnailPath }] = useDraftStore.getState().drafts;
  expect(fileStorage.files.get(thumbnailPath)).toBe('anBlZw==');
});

test('the Exports filter hides the drafts', async () => {
  renderGraphics({ drafts: [createStoredDraft()], exports: [createExport()] });

  await userEvent.press(screen.getByRole('radio', { name: 'Exports' }));

  expect(screen.getByRole('button', { name: /^PNG: Imogen/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Draft: Imogen/ })).toBeNull();
});

test('deleting a draft can be undone', async () => {
  renderGraphics({ drafts: [createStoredDraft()] });
  await pressButton(/^Delete Draft/);
  expect(screen.getByText('Make your first graphic')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Draft: Imogen/ })).toBeOnTheScreen();
});

test('an export that only the server has is listed and downloaded', async () => {
  const { fileStorage } = renderGraphics({ serverExports: [createExport()] });

  expect(await screen.findByRole('button', { name: /^PNG: Imogen/ })).toBeOnTheScreen();
  await waitFor(() => expect(fileStorage.files.has(EXPORT_PATH)).toBe(true));
});

test('an export stays listed after it has left the server', async () => {
  const { queryClient } = renderGraphics({ exports: [createExport()] });

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.getByRole('button', { name: /^PNG: Imogen/ })).toBeOnTheScreen();
});

test('a deleted export does not return from the server', async () => {
  const { fileStorage, queryClient } = renderGraphics({ serverExports: [createExport()] });
  await waitFor(() => expect(fileStorage.files.has(EXPORT_PATH)).toBe(true));
  await pressButton(/^Delete PNG/);

  await pressButton('Delete export');
  queryClient.refetchQueries();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  expect(screen.queryByRole('button', { name: /^PNG: Imogen/ })).toBeNull();
  expect(fileStorage.files.has(EXPORT_PATH)).toBe(false);
});

describe('deleteUnusedFiles', () => {
  const files = { 'drafts/used.png': '', 'drafts/unused.png': '', [EXPORT_PATH]: '' };

  test('keeps the files that a draft or an export refers to', async () => {
    const fileStorage = createMemoryFileStorage(files);
    const draft = createStoredDraft({ logo: { path: 'drafts/used.png' } });
    setStoredGraphics({ drafts: [draft], exports: [createExport()] });

    await deleteUnusedFiles(fileStorage);

    expect([...fileStorage.files.keys()]).toEqual(['drafts/used.png', EXPORT_PATH]);
  });

  test('deletes nothing when a store failed to load', async () => {
    const fileStorage = createMemoryFileStorage(files);
    setStoredGraphics();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('The database is locked.'));
    await useDraftStore.persist.rehydrate();

    await deleteUnusedFiles(fileStorage);

    expect(fileStorage.files.size).toBe(3);
  });
});
