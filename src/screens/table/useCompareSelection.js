import { useState } from 'react';
import { MAX_COMPARED_MEMBER_COUNT } from '../../constants/comparison';
import { showLimitToast } from '../../stores/toastStore';

/** The members ticked for a comparison. A selection applies only to the year it was started in. */
export function useCompareSelection(yearId) {
  const [selection, setSelection] = useState(null);
  if (selection && selection.yearId !== yearId) setSelection(null);
  const members = selection?.members ?? [];
  const isSelected = (row) => members.some(({ memberId }) => memberId === row.memberId);

  function toggleMember(row) {
    if (isSelected(row)) {
      const otherMembers = members.filter(({ memberId }) => memberId !== row.memberId);
      setSelection({ yearId, members: otherMembers });
    } else if (members.length < MAX_COMPARED_MEMBER_COUNT) {
      setSelection({ yearId, members: [...members, row] });
    } else {
      showLimitToast(`You can compare up to ${MAX_COMPARED_MEMBER_COUNT} MPs. Untick one first.`);
    }
  }

  return {
    isSelecting: selection !== null,
    members,
    isSelected,
    toggleMember,
    startSelecting: () => setSelection({ yearId, members: [] }),
    stopSelecting: () => setSelection(null),
  };
}
