import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener) => onlineManager.subscribe(listener);
const getSnapshot = () => onlineManager.isOnline();

/** False in airplane mode, and while the server does not answer its health check. */
export function useIsOnline() {
  return useSyncExternalStore(subscribe, getSnapshot);
}
