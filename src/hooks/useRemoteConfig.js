import { useApiQuery } from './useApiQuery';

/** The operator's flags. Every mount refetches them, so a switch takes effect without a restart. */
export function useRemoteConfig() {
  return useApiQuery('/config', {}, { staleTime: 0 });
}

export function useIsSampleData() {
  return useApiQuery('/config').data?.isSampleData === true;
}
