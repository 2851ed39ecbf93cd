import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../stores/toastStore';

/** iOS cannot present a share sheet until the purchase sheet and the screen have finished moving. */
const AUTO_SHARE_DELAY_MS = 600;

/** Share and Save for `{ fileName, uri }`. With `shouldAutoShare`, Share runs once `uri` is set. */
export function useFileActions(file, { shouldAutoShare }) {
  const { sharing } = useServices();
  // The system rejects a second sheet while one is open.
  const isSheetOpen = useRef(false);
  const hasOpenedSheet = useRef(false);

  async function runExclusively(action, failureMessage) {
    if (isSheetOpen.current) return;
    isSheetOpen.current = true;
    hasOpenedSheet.current = true;
    try {
      await action();
    } catch {
      showToast(failureMessage);
    } finally {
      isSheetOpen.current = false;
    }
  }

  const shareFile = () =>
    runExclusively(() => sharing.shareFile(file), 'The file couldn’t be shared. Try Save instead.');

  const saveFile = () =>
    runExclusively(async () => {
      if (await sharing.saveFile(file)) showToast('File saved.');
    }, 'The file couldn’t be saved there. Try another folder.');

  const autoShare = useEffectEvent(() => {
    if (!hasOpenedSheet.current) shareFile();
  });
  const isAutoShareDue = Boolean(shouldAutoShare && file.uri);
  useEffect(() => {
    if (!isAutoShareDue) return undefined;
    const timer = setTimeout(autoShare, AUTO_SHARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAutoShareDue]);

  return { shareFile, saveFile };
}
