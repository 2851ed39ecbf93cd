import { createPersistedStore } from './createPersistedStore';

/** The directory in file storage that holds exported files and their previews. */
export const EXPORT_DIRECTORY = 'exports';

/** Paths derive from `fileUrl`, which changes when the server renders an export again. */
export function getExportPaths({ fileUrl, format }) {
  const basePath = `${EXPORT_DIRECTORY}/${fileUrl.split('/').pop()}`;
  return { filePath: `${basePath}.${format}`, previewPath: `${basePath}.json` };
}

const omitExport = (exports, exportId) => exports.filter(({ id }) => id !== exportId);

/**
 * The API's Export objects, newest first. They stay after the server's copy expires.
 * `deletedIds` keeps an export that the user deleted from returning with the server's list.
 */
export const useExportStore = createPersistedStore({ name: 'exports', version: 1 }, (set) => ({
  exports: [],
  deletedIds: [],
  addExport: (newExport) =>
    set(({ exports, deletedIds }) => ({
      exports: [newExport, ...omitExport(exports, newExport.id)],
      deletedIds: deletedIds.filter((id) => id !== newExport.id),
    })),
  /** Adds the exports that this phone never received, such as one whose response was lost. */
  addMissingExports: (serverExports) =>
    set(({ exports, deletedIds }) => {
      const knownIds = new Set([...deletedIds, ...exports.map(({ id }) => id)]);
      return {
        exports: [...exports, ...serverExports.filter(({ id }) => !knownIds.has(id))].sort(
          (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
        ),
      };
    }),
  deleteExport: (exportId) =>
    set(({ exports, deletedIds }) => ({
      exports: omitExport(exports, exportId),
      deletedIds: [...deletedIds, exportId],
    })),
}));
