import { useState } from 'react';
import { createDraft, useDraftStore } from '../../stores/draftStore';

/** The draft named by `draftId`, else the member's latest for the year, else a new one. */
function findInitialDraft({ draftId, memberId, yearId }) {
  const savedDraft = useDraftStore
    .getState()
    .drafts.find((draft) =>
      draftId ? draft.id === draftId : draft.memberId === memberId && draft.yearId === yearId,
    );
  return savedDraft ?? createDraft({ memberId, yearId });
}

/** The draft being edited. A new one stays out of the store until its first `saveDraft`. */
export function useDraft(routeParams) {
  const [openedDraft, openDraft] = useState(() => findInitialDraft(routeParams));
  const savedDraft = useDraftStore(({ drafts }) => drafts.find(({ id }) => id === openedDraft.id));
  const saveDraft = useDraftStore((state) => state.saveDraft);
  return { draft: savedDraft ?? openedDraft, isSaved: Boolean(savedDraft), saveDraft, openDraft };
}
