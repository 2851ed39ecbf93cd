import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { TRANSIENT_QUERY } from '../api/queryClient';
import { useServices } from '../services/ServicesContext';
import { getExportPaths, useExportStore } from '../stores/exportStore';
import { useSetCredits } from './useEntitlement';
import { LOCAL_FILE_QUERY } from './useFileUri';

/** Longer than the server's render timeout, with time to transfer a file on a slow connection. */
const EXPORT_TIMEOUT_MS = 30_000;

/** Resolves to the URI of the phone's copy of an export, and downloads it first if necessary. */
function createFileQueryOptions({ apiClient, fileStorage }, storedExport) {
  const { filePath } = getExportPaths(storedExport);
  return {
    ...LOCAL_FILE_QUERY,
    queryKey: ['exportFile', filePath],
    refetchOnReconnect: true,
    async queryFn() {
      const existingUri = await fileStorage.findUri(filePath);
      if (existingUri) return existingUri;
      const { data } = await apiClient.get(storedExport.fileUrl, {
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      });
      await fileStorage.writeFile(filePath, new Uint8Array(data));
      return fileStorage.findUri(filePath);
    },
  };
}

export function useExportFile(storedExport) {
  return useQuery(createFileQueryOptions(useServices(), storedExport));
}

/** The `graphic` saved beside a PDF, which the phone cannot draw from the file. Null if absent. */
export function useExportPreview(storedExport) {
  const { fileStorage } = useServices();
  const { previewPath } = getExportPaths(storedExport);
  return useQuery({
    ...LOCAL_FILE_QUERY,
    queryKey: ['exportPreview', previewPath],
    queryFn: async () =>
      (await fileStorage.findUri(previewPath))
        ? JSON.parse(await fileStorage.readText(previewPath))
        : null,
    staleTime: 0,
  });
}

/** Failure is ignored: the export is paid for by now, and is complete without a preview. */
function savePreview(fileStorage, { storedExport, graphic, logoBase64 }) {
  const logo = logoBase64 && `data:image/png;base64,${logoBase64}`;
  const preview = { ...graphic, imageUris: { ...graphic.imageUris, logo } };
  const { previewPath } = getExportPaths(storedExport);
  return fileStorage.writeFile(previewPath, JSON.stringify(preview)).catch(() => {});
}

/**
 * `mutate({ draft, logoPath, format, graphic })` resolves to `{ storedExport, wasCharged }`.
 * Everything that keeps the export happens in the mutation, which outlives the calling screen.
 */
export function useCreateExport() {
  const services = useServices();
  const { apiClient, fileStorage, getInstallId } = services;
  const queryClient = useQueryClient();
  const setCredits = useSetCredits();

  return useMutation({
    async mutationFn({ draft, logoPath, format, graphic }) {
      const logoBase64 = logoPath && (await fileStorage.readBase64(logoPath));
      const { data } = await apiClient.post(
        '/exports',
        { installId: await getInstallId(), draft, format, logoBase64 },
        { timeout: EXPORT_TIMEOUT_MS },
      );
      const { credits, wasCharged, ...storedExport } = data;
      await setCredits(credits);

      if (storedExport.altText !== graphic.altText) {
        // The server drew from a newer release than the phone's cached figures.
        queryClient.invalidateQueries();
      } else if (format === 'pdf') {
        await savePreview(fileStorage, { storedExport, graphic, logoBase64 });
      }
      useExportStore.getState().addExport(storedExport);
      queryClient.prefetchQuery(createFileQueryOptions(services, storedExport));
      return { storedExport, wasCharged };
    },
    async onError(error) {
      if (error.status === 402) await setCredits(0);
      // The flags, the figures or, after a lost response, the balance may have changed.
      else queryClient.invalidateQueries();
    },
  });
}

/** Fetches this install's exports from the server, and keeps a copy of any that the phone lacks. */
export function useExportSync({ isEnabled }) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    ...TRANSIENT_QUERY,
    queryKey: ['/exports'],
    enabled: isEnabled,
    staleTime: 0,
    async queryFn({ signal }) {
      const headers = { 'X-Install-Id': await services.getInstallId() };
      const { data } = await services.apiClient.get('/exports', { headers, signal });
      useExportStore.getState().addMissingExports(data.items);
      for (const storedExport of useExportStore.getState().exports) {
        queryClient.prefetchQuery(createFileQueryOptions(services, storedExport));
      }
      return data;
    },
  });
}

/** Returns a function that removes an export and its file from the phone. */
export function useDeleteExport() {
  const services = useServices();
  const queryClient = useQueryClient();
  return async function deleteExport(storedExport) {
    useExportStore.getState().deleteExport(storedExport.id);
    await services.fileStorage.deleteFile(getExportPaths(storedExport).filePath);
    // A free repeat returns the same export, and must download it again.
    queryClient.removeQueries({
      queryKey: createFileQueryOptions(services, storedExport).queryKey,
    });
  };
}
