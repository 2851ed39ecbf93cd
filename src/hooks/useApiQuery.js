import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useServices } from '../services/ServicesContext';

/** react-query options for `GET path?params`. The path and parameters are the cache key. */
export function createRequestOptions(apiClient, path, params = {}) {
  return {
    queryKey: [path, params],
    queryFn: async ({ signal }) => (await apiClient.get(path, { params, signal })).data,
  };
}

export function useApiQuery(path, params, options) {
  const { apiClient } = useServices();
  return useQuery({ ...createRequestOptions(apiClient, path, params), ...options });
}

/** `data` is the first page's fields, with the `items` of every loaded page. */
function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Reads a list that pages with `cursor` and `nextCursor`. */
export function usePagedApiQuery(path, params = {}, options) {
  const { apiClient } = useServices();
  return useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await apiClient.get(path, { params: { ...params, cursor }, signal })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    ...options,
  });
}

/** Converts a root-relative path from a response, such as `portraitUrl`, to an absolute URL. */
export function useAbsoluteUrl(path) {
  const { apiClient } = useServices();
  return path ? apiClient.getUri({ url: path }) : null;
}
