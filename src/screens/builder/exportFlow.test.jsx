import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { failWithNetworkError, failWithStatus } from '../../../test/fakeApiClient';
import { createExport, createStoredDraft, setStoredGraphics } from '../../../test/graphicFactories';
import { pressControl, renderBuilder } from '../../../test/renderBuilder';
import { useExportStore } from '../../stores/exportStore';

const EXPORT_RESPONSE = { ...createExport(), credits: 4, wasCharged: true };
const FILE_BYTES = Uint8Array.of(1, 2, 3);

function renderWithExportRoute(exportRoute) {
  return renderBuilder({
    routes: { 'POST /exports': exportRoute, 'GET /exports/files/token-1': FILE_BYTES.buffer },
  });
}

const getExportBodies = (requests) =>
  requests.filter(({ url }) => url === '/exports').map(({ data }) => JSON.parse(data));

beforeEach(() => setStoredGraphics());

test('the server is asked even at zero credits, since a repeat is free', async () => {
  const { onNavigate } = await renderWithExportRoute({ ...EXPORT_RESPONSE, wasCharged: false });
  await screen.findByText(/^0 exports left/);

  await pressControl('button', 'Export PNG');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('ExportResult', {
      exportId: 'export-1',
      isNew: true,
      wasCharged: false,
    }),
  );
});

test('the export carries on by itself after a purchase', async () => {
  const exportRoute = jest
    .fn(() => EXPORT_RESPONSE)
    .mockImplementationOnce(failWithStatus(402, 'no_credits'));
  const { onNavigate, requests } = await renderWithExportRoute(exportRoute);
  await pressControl('button', 'Export PDF');

  await waitFor(() => expect(screen.getByRole('button', { name: /^Buy Pack/ })).toBeEnabled());
  await pressControl('button', /^Buy Pack/);

  await waitFor(() => expect(onNavigate).toHaveBeenCalledTimes(1));
  expect(getExportBodies(requests).map(({ format }) => format)).toEqual(['pdf', 'pdf']);
});

test('two taps in one frame send one request', async () => {
  const { onNavigate, requests } = await renderWithExportRoute(EXPORT_RESPONSE);
  const buttons = screen.getAllByRole('button', { name: /^Export/ });

  await act(async () => buttons.forEach((button) => fireEvent.press(button)));

  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  expect(getExportBodies(requests)).toHaveLength(1);
});

test('an export that finishes after the screen closes is still kept', async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  const { fileStorage } = await renderWithExportRoute(() => response);
  await pressControl('button', 'Export PNG');

  screen.unmount();
  sendResponse(EXPORT_RESPONSE);

  await waitFor(() => expect(fileStorage.files.get('exports/token-1.png')).toEqual(FILE_BYTES));
  expect(useExportStore.getState().exports).toEqual([createExport()]);
});

test('a failed render says that no credit was used', async () => {
  await renderWithExportRoute(failWithStatus(500, 'render_failed'));

  await pressControl('button', 'Export PNG');

  expect(await screen.findByText(/No credit was used/)).toBeOnTheScreen();
});

test.each([
  ['a lost response', failWithNetworkError],
  ['a gateway timeout', failWithStatus(504, 'unknown')],
])('%s makes no claim about the credit', async (_description, exportRoute) => {
  await renderWithExportRoute(exportRoute);

  await pressControl('button', 'Export PNG');

  expect(await screen.findByText(/if it did go through, the repeat is free/)).toBeOnTheScreen();
});

test('an empty claim list opens the picker instead of using a credit', async () => {
  setStoredGraphics({ drafts: [createStoredDraft({ layout: 'claim_list' })] });
  const { requests } = await renderWithExportRoute(EXPORT_RESPONSE);

  await pressControl('button', 'Export PNG');

  expect(await screen.findByRole('checkbox', { name: /^Cost type 1/ })).toBeOnTheScreen();
  expect(getExportBodies(requests)).toEqual([]);
});

test('export is disabled offline', async () => {
  await renderBuilder();

  act(() => onlineManager.setOnline(false));

  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PNG' })).toBeDisabled();
});

test('purchasesEnabled=false disables export and keeps the preview', async () => {
  const config = { purchasesEnabled: false, graphicPortraitsEnabled: true, isSampleData: false };

  await renderBuilder({ routes: { 'GET /config': config } });

  expect(screen.getByText('Exports temporarily unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  expect(screen.getByLabelText(/^Bar chart for Imogen Tarrant/)).toBeOnTheScreen();
});
