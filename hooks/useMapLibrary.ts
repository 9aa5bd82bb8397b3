import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { MapPage } from '@/contract/maps';
import { createLibraryMaps, selectListedMaps, type LibraryMap } from '@/domain/offline/libraryMap';
import { MAP_QUERY_KEY } from '@/stores/maps/mapQueries';

import { useAccountScope } from './useAccountScope';
import { useDebouncedValue } from './useDebouncedValue';
import { useDevice } from './useDevice';
import { useFeedback } from './useFeedback';

const DEBOUNCE_DELAY_MS = 300;

export interface MapLibrary {
  maps: LibraryMap[];
  status: 'loading' | 'error' | 'ready';
  /** Why the portal's list is missing. It can be set while the downloaded maps are `ready`. */
  error: Error | null;
  /** Whether only downloaded maps are listed, because the portal cannot be reached. */
  isOfflineList: boolean;
  /** Whether a page, or the portal's list that follows the downloaded maps, is on its way. */
  isLoadingMore: boolean;
  isRefreshing: boolean;
  refresh(): void;
  loadMore(): void;
}

function useLibraryQuery(
  searchText: string,
  isEnabled: boolean,
): UseInfiniteQueryResult<InfiniteData<MapPage>> {
  const { maps } = useAccountScope();
  return useInfiniteQuery({
    queryKey: [MAP_QUERY_KEY, 'library', searchText],
    queryFn: ({ pageParam, signal }) =>
      maps.fetchLibraryPage(searchText, pageParam || null, signal),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

/** Lists the downloaded maps until the portal answers, because the network may never deliver. */
export function useMapLibrary(searchText: string): MapLibrary {
  const { account, maps: mapScope } = useAccountScope();
  const { packages, downloadedMaps } = useStore(mapScope.packageStore);
  const { showError } = useFeedback();
  const isOnline = useDevice().isOnline || account.isDemo;
  const queryText = useDebouncedValue(searchText.trim(), DEBOUNCE_DELAY_MS);

  const query = useLibraryQuery(queryText, isOnline);
  const listedPages = useLibraryQuery('', false).data?.pages;
  const refreshMutation = useMutation({ mutationFn: () => query.refetch({ throwOnError: true }) });

  // A retry clears `query.error` while it runs, which must not end the offline list.
  const hasFailed = query.data ? query.isRefetchError : query.errorUpdateCount > 0;
  const isReachable = isOnline && !hasFailed;
  const pages = isReachable ? query.data?.pages : undefined;
  const { isPlaceholderData } = query;
  const maps = useMemo(() => {
    const mapRefs = selectListedMaps({
      searchText: queryText,
      downloadedMaps,
      unfilteredPages: (isReachable && listedPages) || [],
      resultPages: pages ?? null,
      isResultOutdated: isPlaceholderData,
    });
    return createLibraryMaps(mapRefs, packages);
  }, [queryText, downloadedMaps, isReachable, listedPages, pages, isPlaceholderData, packages]);
  const isOfflineList = !isOnline || (hasFailed && downloadedMaps.length > 0);

  function getStatus(): MapLibrary['status'] {
    if (pages || isOfflineList || maps.length > 0) return 'ready';
    return query.isError && !query.isFetching ? 'error' : 'loading';
  }

  return {
    maps,
    status: getStatus(),
    error: query.error,
    isOfflineList,
    isLoadingMore:
      !isOfflineList && (query.isLoading || query.isPlaceholderData || query.isFetchingNextPage),
    isRefreshing: refreshMutation.isPending,
    refresh: () => refreshMutation.mutate(),
    loadMore() {
      if (pages && query.hasNextPage && !query.isFetching) {
        query.fetchNextPage({ throwOnError: true }).catch(showError);
      }
    },
  };
}
