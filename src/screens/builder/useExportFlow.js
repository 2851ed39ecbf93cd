import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useCreateExport } from '../../hooks/useExports';
import { showToast } from '../../stores/toastStore';
import { describeExportFailure } from './failureMessages';

/**
 * Sends an export whatever the displayed balance, because only the server knows if it is free.
 * `needsCredits` is true after a 402, and `repeatExport` then sends the same request again.
 */
export function useExportFlow() {
  const navigation = useNavigation();
  const { mutateAsync, reset, error, isPending, variables } = useCreateExport();
  // `isPending` changes only at the next render, which a second tap can precede.
  const isInFlight = useRef(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const isOnScreen = () => isMounted.current && navigation.isFocused();

  async function startExport(request) {
    if (isInFlight.current) return;
    isInFlight.current = true;
    try {
      const { storedExport, wasCharged } = await mutateAsync(request);
      if (isOnScreen()) {
        navigation.navigate('ExportResult', { exportId: storedExport.id, isNew: true, wasCharged });
      } else {
        showToast('Your export is ready in Graphics.');
      }
    } catch (exportError) {
      if (!isOnScreen()) showToast(`Export failed. ${describeExportFailure(exportError)}`);
    } finally {
      isInFlight.current = false;
    }
  }

  const needsCredits = error?.status === 402;
  return {
    startExport,
    repeatExport: () => startExport(variables),
    dismissError: reset,
    pendingFormat: isPending ? variables.format : null,
    needsCredits,
    error: needsCredits ? null : error,
  };
}
