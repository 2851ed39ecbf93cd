// Drafts, exports and stand-ins for the tests of the builder, the Graphics tab and the result.

import { createDraft, useDraftStore } from '../src/stores/draftStore';
import { useExportStore } from '../src/stores/exportStore';

export function createStoredDraft(overrides) {
  return {
    ...createDraft({ memberId: 7, yearId: '2025-26' }),
    id: 'draft-1',
    memberName: 'Imogen Tarrant',
    updatedAt: '2027-01-05T10:00:00.000Z',
    ...overrides,
  };
}

export function createExport(overrides) {
  return {
    id: 'export-1',
    format: 'png',
    fileUrl: '/exports/files/token-1',
    memberId: 7,
    memberName: 'Imogen Tarrant',
    yearId: '2025-26',
    layout: 'category_bars',
    altText: 'Bar chart for Imogen Tarrant.',
    createdAt: '2027-01-05T10:00:00.000Z',
    expiresAt: '2027-02-04T12:00:00.000Z',
    ...overrides,
  };
}

export function setStoredGraphics({ drafts = [], exports = [] } = {}) {
  useDraftStore.setState({ drafts });
  useExportStore.setState({ exports, deletedIds: [] });
}

/** `fileStorage` in memory. `files` maps each path to the content that was written. */
export function createMemoryFileStorage(initialFiles = {}) {
  const files = new Map(Object.entries(initialFiles));
  return {
    files,
    writeFile: async (path, content) => void files.set(path, content),
    readText: async (path) => files.get(path),
    readBase64: async (path) => files.get(path),
    findUri: async (path) => (files.has(path) ? `file:///documents/${path}` : null),
    listPaths: async (directory) => [...files.keys()].filter((path) => path.startsWith(directory)),
    deleteFile: async (path) => void files.delete(path),
  };
}
