import { HttpError } from '../../httpError';
import { resolveLayer, type ResolvedLayer } from '../layers/resolveLayer';
import type { Session } from '../session';
import { expandLayer } from './expandLayer';
import { splitLayerId } from './layerId';
import { loadOperationalLayers } from './operationalLayers';

/** Finds a layer through its web map, so a client can only reach URLs of maps that it may read. */
export async function findLayer(session: Session, layerId: string): Promise<ResolvedLayer> {
  const { webMapId, parentId } = splitLayerId(layerId);
  const operationalLayers = await loadOperationalLayers(session, webMapId);
  const parent = operationalLayers.find(({ listing }) => listing.id === parentId);
  const entries = parent === undefined ? [] : await expandLayer(session, parent);
  const entry = entries.find(({ listing }) => listing.id === layerId);
  if (entry === undefined)
    throw new HttpError('notFound', `The web map has no layer with id ${layerId}`);
  return resolveLayer(session, entry);
}
