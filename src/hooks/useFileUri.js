import { useQuery } from '@tanstack/react-query';
import { TRANSIENT_QUERY } from '../api/queryClient';
import { useServices } from '../services/ServicesContext';

/** Query options for reading the app's own files, which needs no connection and never goes stale. */
export const LOCAL_FILE_QUERY = { ...TRANSIENT_QUERY, networkMode: 'always', staleTime: Infinity };

/** The URI of a file in file storage: undefined while unknown, and null if there is no file. */
export function useFileUri(path) {
  const { fileStorage } = useServices();
  const { data: uri } = useQuery({
    ...LOCAL_FILE_QUERY,
    queryKey: ['fileUri', path],
    queryFn: () => fileStorage.findUri(path),
    enabled: Boolean(path),
  });
  return path ? uri : null;
}
