import {useInfiniteQuery} from '@tanstack/react-query';

import {apiClient} from './client';

export const getPagedItems = data => data?.pages.flatMap(page => page.items) ?? [];

/** The items of every loaded page of the list at `path`, as one array cached under `keyPrefix`. */
export function usePagedItems(keyPrefix, path, params, queryOptions) {
  return useInfiniteQuery({
    queryKey: [...keyPrefix, path, params],
    queryFn: ({pageParam}) => apiClient.get(path, {params: {...params, cursor: pageParam}}),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: getPagedItems,
    ...queryOptions,
  });
}
