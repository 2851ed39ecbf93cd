import { openLink } from '../../services/links';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** For a member and year without any claim row. That is not evidence that nothing was claimed. */
export function NoClaimRowsState({ profile: { yearId, sourceUrl } }) {
  return (
    <EmptyState
      icon="file-tray-outline"
      title="No claims loaded for this MP"
      message={`We hold none for ${yearId}, which doesn’t mean none were made. IPSA’s own page lists what it has published.`}
    >
      <Button
        variant="secondary"
        label="Official source"
        icon="open-outline"
        onPress={() => openLink(sourceUrl)}
      />
    </EmptyState>
  );
}
