import { DRAFT_DIRECTORY, useDraftStore } from '../../stores/draftStore';
import { EXPORT_DIRECTORY, getExportPaths, useExportStore } from '../../stores/exportStore';

/** Deletes the logos, thumbnails and exported files that no draft or export refers to any more. */
export async function deleteUnusedFiles(fileStorage) {
  // A store that failed to load looks empty, and all of its files would be deleted.
  if (![useDraftStore, useExportStore].every((store) => store.persist.hasHydrated())) return;

  const storedPaths = await Promise.all(
    [DRAFT_DIRECTORY, EXPORT_DIRECTORY].map(fileStorage.listPaths),
  );
  const usedPaths = new Set([
    ...useDraftStore.getState().drafts.flatMap((draft) => [draft.logo?.path, draft.thumbnailPath]),
    ...useExportStore.getState().exports.flatMap((item) => Object.values(getExportPaths(item))),
  ]);
  const unusedPaths = storedPaths.flat().filter((path) => !usedPaths.has(path));
  await Promise.all(unusedPaths.map(fileStorage.deleteFile));
}
