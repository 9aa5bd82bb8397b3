import { skipToken, useQuery } from '@tanstack/react-query';

import type { Place } from '@/contract/places';
import type { LatLon } from '@/domain/geodesy/localFrame';
import { parseCoordinates, type CoordinateProblem } from '@/domain/places/parseCoordinates';
import { fetchPlaces } from '@/repositories/placeRepository';

import { useAccountScope } from './useAccountScope';
import { useDebouncedValue } from './useDebouncedValue';
import { useDevice } from './useDevice';

const DEBOUNCE_DELAY_MS = 400;

type PlaceSearch =
  | { status: 'loading' | 'offline' | 'demo' }
  | { status: 'coordinates'; position: LatLon }
  | { status: 'invalidCoordinates'; problem: CoordinateProblem }
  | { status: 'error'; error: Error; retrySearch(): void }
  | { status: 'ready'; places: Place[] };

/** Resolves non-blank `text` as coordinates on the device, or else through the portal's locator. */
export function usePlaceSearch(text: string, getMapCenter: () => LatLon): PlaceSearch {
  const { api } = useAccountScope();
  const { isOnline } = useDevice();
  const searchText = text.trim();
  const isTyping = useDebouncedValue(searchText, DEBOUNCE_DELAY_MS) !== searchText;
  const coordinates = parseCoordinates(searchText);
  const isName = searchText !== '' && coordinates.status === 'notCoordinates';

  const query = useQuery({
    queryKey: ['places', searchText],
    queryFn: api ? ({ signal }) => fetchPlaces(api, searchText, getMapCenter(), signal) : skipToken,
    enabled: isName && isOnline && !isTyping,
    // The ranking depends on the map's centre, so results are not reused for a later search.
    gcTime: 0,
  });

  if (coordinates.status === 'valid') return { ...coordinates, status: 'coordinates' };
  if (coordinates.status === 'invalid') return { ...coordinates, status: 'invalidCoordinates' };
  if (!api) return { status: 'demo' };
  if (!isOnline) return { status: 'offline' };
  if (query.data) return { status: 'ready', places: query.data };
  if (!query.error) return { status: 'loading' };
  return { status: 'error', error: query.error, retrySearch: () => void query.refetch() };
}
