import { placeListSchema, type Place } from '@/contract/places';
import type { LatLon } from '@/domain/geodesy/localFrame';
import type { ApiClient } from '@/lib/api/apiClient';

/** About 100 m: enough to rank results, without sending the user's exact position. */
const BIAS_DECIMAL_PLACES = 3;

/** Looks `text` up in the portal's own locator, preferring places close to `near`. */
export async function fetchPlaces(
  api: ApiClient,
  text: string,
  near: LatLon,
  signal: AbortSignal,
): Promise<Place[]> {
  const bias = [near.lon, near.lat].map((value) => value.toFixed(BIAS_DECIMAL_PLACES));
  const params = { q: text, near: bias.join(',') };
  const { places } = await api.getJson('/places', placeListSchema, { params, signal });
  return places;
}
