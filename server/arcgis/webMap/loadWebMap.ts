import type { Layer } from '@/contract/layers';
import type { WebMap } from '@/contract/maps';

import { hasErrorCode } from '../../httpError';
import { describeLayer, describeUnavailableLayer } from '../layers/describeLayer';
import { resolveLayer } from '../layers/resolveLayer';
import { convertToWebMapRef, loadWebMapItem } from '../portal/items';
import { fetchUser } from '../portal/user';
import type { Session } from '../session';
import { expandLayer } from './expandLayer';
import { startLayerDeadline } from './layerDeadline';
import type { LayerEntry, LayerListing } from './layerEntry';
import { assertLayerCount } from './layerJson';
import { loadOperationalLayers, type OperationalLayer } from './operationalLayers';

/** Loads all layers concurrently under one deadline. A layer that fails is listed with its status. */
async function loadLayers(
  session: Session,
  operationalLayers: OperationalLayer[],
): Promise<Layer[]> {
  const deadline = startLayerDeadline(session.config.layerTimeoutMs, session.deadlineMs);
  let layerCount = operationalLayers.length;
  let wasTokenRefused = false;

  function describeFailure(listing: LayerListing, error: unknown): Layer {
    wasTokenRefused ||= hasErrorCode(error, 'tokenInvalid');
    const layer = describeUnavailableLayer(listing, error);
    if (layer.status === 'failed') session.logFailure(error);
    return layer;
  }

  async function loadEntry(entry: LayerEntry): Promise<Layer> {
    try {
      const layer = await deadline.waitFor(resolveLayer(session, entry));
      deadline.recordArrival();
      return await describeLayer(session, layer, deadline);
    } catch (error) {
      return describeFailure(entry.listing, error);
    }
  }

  async function loadOperationalLayer(layer: OperationalLayer): Promise<Layer[]> {
    let entries: LayerEntry[];
    try {
      entries = await deadline.waitFor(expandLayer(session, layer));
    } catch (error) {
      return [describeFailure(layer.listing, error)];
    }
    layerCount += entries.length - 1;
    assertLayerCount(layerCount);
    return Promise.all(entries.map(loadEntry));
  }

  const layers = await Promise.all(operationalLayers.map(loadOperationalLayer)).finally(
    deadline.cancel,
  );
  // Throws if the token has just expired. Otherwise the refusal concerns that one service.
  if (wasTokenRefused) await fetchUser(session);
  return layers.flat();
}

export async function loadWebMap(session: Session, webMapId: string): Promise<WebMap> {
  const [item, operationalLayers] = await Promise.allSettled([
    loadWebMapItem(session, webMapId),
    loadOperationalLayers(session, webMapId),
  ]);
  // The item's error comes first: it explains why the data is not that of a web map.
  if (item.status === 'rejected') throw item.reason;
  if (operationalLayers.status === 'rejected') throw operationalLayers.reason;
  return {
    ...convertToWebMapRef(item.value),
    layers: await loadLayers(session, operationalLayers.value),
  };
}
