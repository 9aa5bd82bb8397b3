import { useQuery } from '@tanstack/react-query';

import type { Feature } from '@/contract/features';
import type { MapLayer } from '@/domain/layers/mapLayer';
import { MAP_QUERY_KEY } from '@/stores/maps/mapQueries';

import { useAccountScope } from './useAccountScope';

const NO_FEATURES: Feature[] = [];

/** Returns some features of `layer` from anywhere, and none when they cannot be loaded. */
export function useSampleFeatures({ id, webMapId, status }: MapLayer): {
  features: Feature[];
  isLoading: boolean;
} {
  const { maps } = useAccountScope();
  const { data, isLoading } = useQuery({
    queryKey: [MAP_QUERY_KEY, 'sampleFeatures', webMapId, id],
    queryFn: ({ signal }) => maps.loadSampleFeatures({ id, webMapId }, signal),
    enabled: status === 'available',
    gcTime: 0,
  });
  return { features: data ?? NO_FEATURES, isLoading };
}
