import { formatQuantity } from '../../../common/wording';
import { isConnectionError } from '../../api/errors';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRestorePurchases } from '../../hooks/usePurchases';
import { showToast } from '../../stores/toastStore';
import { Button } from '../Button';

const CONNECTION_MESSAGE = 'Needs a connection';
const FAILURE_MESSAGE = 'Could not check all your purchases. Please try again in a moment.';

function formatResult({ credits, outcome }) {
  if (outcome === 'unconfirmed') return FAILURE_MESSAGE;
  if (credits > 0) return `Purchases restored. You have ${formatQuantity(credits, 'credit')}.`;
  if (outcome === 'pending') return 'Your purchase is still pending with the store.';
  return 'No unused credits found for this store account.';
}

/** Restores the store account's remaining credits and reports the result in a toast. */
export function RestorePurchasesButton({ variant = 'secondary', isDisabled, style }) {
  const isOnline = useIsOnline();
  const restore = useRestorePurchases();

  function handlePress() {
    if (!isOnline) return showToast(CONNECTION_MESSAGE);
    restore.start(undefined, {
      onSuccess: (result) => showToast(formatResult(result)),
      onError: (error) =>
        showToast(isConnectionError(error) ? CONNECTION_MESSAGE : FAILURE_MESSAGE),
    });
  }

  return (
    <Button
      label="Restore purchases"
      variant={variant}
      isBusy={restore.isPending}
      isDisabled={!restore.isPending && (isDisabled || restore.isAnyPending)}
      onPress={handlePress}
      style={style}
    />
  );
}
