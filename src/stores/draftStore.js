import { randomUUID } from 'expo-crypto';
import { createDefaultDraft } from '../../common/graphic/draft';
import { createPersistedStore } from './createPersistedStore';

/** The directory in file storage that holds the logos and thumbnails of drafts. */
export const DRAFT_DIRECTORY = 'drafts';

/**
 * @typedef {object} StoredDraft The fields of the API's Draft except `claimIds`, and these:
 * @property {string} id
 * @property {string} memberName
 * @property {object[]} claims The chosen claims in full, so that the preview works offline.
 * @property {{ path: string, width: number, height: number } | null} logo Drafts can share a file.
 * @property {string | null} thumbnailPath Null until the current version has been captured.
 * @property {string} updatedAt
 */

/** Returns a StoredDraft with the default options. It is not saved until `saveDraft`. */
export function createDraft({ memberId, yearId }) {
  const { claimIds, ...options } = createDefaultDraft({ memberId, yearId });
  return { ...options, id: randomUUID(), claims: [], logo: null, thumbnailPath: null };
}

export function createDraftFilePath(extension) {
  return `${DRAFT_DIRECTORY}/${randomUUID()}.${extension}`;
}

const omitDraft = (drafts, draftId) => drafts.filter(({ id }) => id !== draftId);

/** `drafts` is ordered by `updatedAt`, newest first. */
export const useDraftStore = createPersistedStore({ name: 'drafts', version: 1 }, (set) => ({
  drafts: [],
  saveDraft: (draft) =>
    set(({ drafts }) => ({
      drafts: [
        { ...draft, thumbnailPath: null, updatedAt: new Date().toISOString() },
        ...omitDraft(drafts, draft.id),
      ],
    })),
  deleteDraft: (draftId) => set(({ drafts }) => ({ drafts: omitDraft(drafts, draftId) })),
  restoreDraft: (draft) =>
    set(({ drafts }) => ({
      drafts: [draft, ...omitDraft(drafts, draft.id)].sort(
        (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
      ),
    })),
  /** Has no effect if the draft changed after `capturedDraft` was read. */
  setThumbnail: (capturedDraft, thumbnailPath) =>
    set(({ drafts }) => ({
      drafts: drafts.map((draft) =>
        draft === capturedDraft ? { ...draft, thumbnailPath } : draft,
      ),
    })),
}));
