import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { TRANSIENT_QUERY } from '../api/queryClient';
import { useServices } from '../services/ServicesContext';
import { createRequestOptions } from './useApiQuery';
import { useYear, useYearQuery } from './useYears';

/**
 * The holders of a postcode's seat in the global year. It is disabled without a `postcode`.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<import('../api/client').Schemas['Lookup']>}
 */
export function useLookup(postcode) {
  return useYearQuery('/lookup', { postcode }, { ...TRANSIENT_QUERY, enabled: Boolean(postcode) });
}

/** Runs a lookup on demand with `mutate(postcode)`, and fills the cache of `useLookup`. */
export function useLookupRequest() {
  const { apiClient } = useServices();
  const queryClient = useQueryClient();
  const { yearId } = useYear();
  const request = useMutation({
    mutationFn: (postcode) =>
      queryClient.fetchQuery({
        ...createRequestOptions(apiClient, '/lookup', { year: yearId, postcode }),
        ...TRANSIENT_QUERY,
        networkMode: 'always',
      }),
  });

  // A result belongs to the year it was requested for. `reset` also drops its pending callbacks.
  const { reset } = request;
  useEffect(reset, [reset, yearId]);

  return request;
}
