import { useQuery } from '@tanstack/react-query';

import type { WebMapRef } from '@/contract/maps';
import { MAP_QUERY_KEY } from '@/stores/maps/mapQueries';

import { useAccountScope } from './useAccountScope';

/** Scrolling through thousands of maps must not keep all of their images in memory. */
const UNUSED_THUMBNAIL_TIMEOUT_MS = 30_000;

/** Returns a data URI, or null while the map has no image to show. */
export function useMapThumbnail({ id, thumbnailUrl, modified }: WebMapRef): string | null {
  const { maps } = useAccountScope();
  const { data } = useQuery({
    queryKey: [MAP_QUERY_KEY, 'thumbnail', id, thumbnailUrl, modified],
    queryFn: ({ signal }) => maps.loadThumbnail({ id, thumbnailUrl }, signal),
    staleTime: Infinity,
    gcTime: UNUSED_THUMBNAIL_TIMEOUT_MS,
  });
  return data ?? null;
}
