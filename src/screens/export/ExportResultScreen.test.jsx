import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { failWithNetworkError } from '../../../test/fakeApiClient';
import {
  createExport,
  createMemoryFileStorage,
  setStoredGraphics,
} from '../../../test/graphicFactories';
import { renderScreen } from '../../../test/renderScreen';
import { ExportResultScreen } from './ExportResultScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const STORED_FILES = { 'exports/token-1.png': Uint8Array.of(1) };

function renderResult({ params, routes, files = STORED_FILES, ...sharingOverrides } = {}) {
  const sharing = { shareFile: jest.fn(async () => {}), ...sharingOverrides };
  setStoredGraphics({ exports: [createExport({ memberName: 'Siôn O’Neill' })] });
  renderScreen(ExportResultScreen, {
    params: { exportId: 'export-1', ...params },
    routes,
    services: { sharing, fileStorage: createMemoryFileStorage(files) },
  });
  return sharing;
}

async function pressWhenEnabled(name) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await userEvent.press(screen.getByRole('button', { name }));
}

test('the share sheet opens by itself after an export, with a readable file name', async () => {
  const sharing = renderResult({ params: { isNew: true, wasCharged: true } });

  await waitFor(() =>
    expect(sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'sion-oneill-2025-26-category-bars.png',
      uri: 'file:///documents/exports/token-1.png',
    }),
  );
});

test('a cancelled share shows no error, and Share works again', async () => {
  const sharing = renderResult();

  await pressWhenEnabled('Share');
  await pressWhenEnabled('Share');

  expect(sharing.shareFile).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/couldn’t/)).toBeNull();
});

test('a second tap does not open a second sheet', async () => {
  const sharing = renderResult({ shareFile: jest.fn(() => new Promise(() => {})) });

  await pressWhenEnabled('Share');
  await pressWhenEnabled('Share');

  expect(sharing.shareFile).toHaveBeenCalledTimes(1);
});

test('a cancelled Save is not reported as saved', async () => {
  const sharing = renderResult({ saveFile: jest.fn(async () => false) });

  await pressWhenEnabled('Save');

  expect(sharing.saveFile).toHaveBeenCalled();
  expect(screen.queryByText('File saved.')).toBeNull();
});

test('a failed Save says so', async () => {
  renderResult({ saveFile: () => Promise.reject(new Error('The directory is read-only.')) });

  await pressWhenEnabled('Save');

  expect(await screen.findByText(/couldn’t be saved there/)).toBeOnTheScreen();
});

test('the alt text can be copied', async () => {
  renderResult();

  await pressWhenEnabled('Copy alt text');

  expect(setStringAsync).toHaveBeenCalledWith('Bar chart for Imogen Tarrant.');
});

test('a failed download can be retried', async () => {
  const fileRoute = jest.fn(() => new ArrayBuffer(1)).mockImplementationOnce(failWithNetworkError);
  renderResult({ files: {}, routes: { 'GET /exports/files/token-1': fileRoute } });
  await screen.findByText(/download it at no charge until \d Feb 2027/);
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

  await pressWhenEnabled('Retry');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
});
