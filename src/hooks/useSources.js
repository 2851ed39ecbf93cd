import { useApiQuery } from './useApiQuery';

/** @returns {import('@tanstack/react-query').UseQueryResult<import('../api/client').Schemas['SourceList']>} */
export function useSources() {
  return useApiQuery('/sources');
}
