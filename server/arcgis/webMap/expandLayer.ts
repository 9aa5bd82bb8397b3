import { HttpError } from '../../httpError';
import { isRefusal } from '../arcgisError';
import { UnsupportedLayerError } from '../layers/layerStatus';
import { loadItem, loadItemData } from '../portal/items';
import { normalizeServiceUrl } from '../serviceRequest';
import type { Session } from '../session';
import { mergeOverrides } from './authorOverrides';
import { expandFeatureCollection } from './featureCollection';
import { createSublayerListing, type LayerEntry } from './layerEntry';
import { indexLayersById, parseLayerJson, parseLayerList, type LayerJson } from './layerJson';
import { expandMapService } from './mapService';
import type { OperationalLayer } from './operationalLayers';

const DRAWABLE_LAYER_TYPES = new Set([
  'ArcGISFeatureLayer',
  'ArcGISMapServiceLayer',
  'SubtypeGroupLayer',
]);

/** Version 1.x web maps have no `layerType`. */
function inferLayerType({ type, url, itemId, featureCollection }: LayerJson): string {
  if (featureCollection !== undefined || type === 'Feature Collection') return 'ArcGISFeatureLayer';
  if (url === undefined) return type ?? (itemId === undefined ? 'unknown' : 'ArcGISFeatureLayer');
  if (/\/(Feature|Map)Server\b/i.test(url) && !/WM(T?)S/.test(type ?? ''))
    return 'ArcGISFeatureLayer';
  return /\/ImageServer\b/i.test(url) ? 'ArcGISImageServiceLayer' : (type ?? 'unknown');
}

function assertDrawableType(json: LayerJson): void {
  const layerType = json.layerType ?? inferLayerType(json);
  if (DRAWABLE_LAYER_TYPES.has(layerType)) return;
  if (/Image|WMS|WCS|Media/.test(layerType)) throw new UnsupportedLayerError('imagery');
  throw new UnsupportedLayerError(
    /Tile|WMTS|OpenStreetMap|Bing/.test(layerType) ? 'tiles' : 'layerType',
  );
}

/** A service often outlives its item or is shared more widely, and then it has no overrides. */
async function loadItemOverrides(session: Session, itemId: string | undefined): Promise<LayerJson> {
  if (itemId === undefined) return {};
  try {
    return parseLayerJson(await loadItemData(session, itemId));
  } catch (error) {
    if (isRefusal(error)) return {};
    throw error;
  }
}

/** Returns undefined for a feature collection. */
async function findServiceUrl(session: Session, json: LayerJson): Promise<string | undefined> {
  if (json.url !== undefined) return normalizeServiceUrl(json.url);
  if (json.featureCollection !== undefined || json.itemId === undefined) return undefined;
  const item = await loadItem(session, json.itemId);
  if (item.url === undefined) return undefined;
  const url = normalizeServiceUrl(item.url);
  return json.layerId !== undefined && /Server$/i.test(url) ? `${url}/${json.layerId}` : url;
}

function expandFeatureLayer(
  { listing, json }: OperationalLayer,
  url: string,
  itemLayer: LayerJson | undefined,
): LayerEntry[] {
  const subtypeLayers = json.layerType === 'SubtypeGroupLayer' ? parseLayerList(json.layers) : [];
  if (subtypeLayers.length === 0) {
    const overrides = mergeOverrides(json, itemLayer);
    return [
      { listing, isTitled: json.title !== undefined, overrides, source: { kind: 'service', url } },
    ];
  }
  return subtypeLayers.map((subtypeLayer) => {
    const { subtypeCode, title, visibility, opacity } = subtypeLayer;
    if (subtypeCode === undefined) {
      throw new HttpError('upstreamFailed', 'A subtype sublayer has no integer subtypeCode');
    }
    return {
      listing: createSublayerListing(listing, {
        key: subtypeCode,
        name: title,
        visible: visibility,
        opacity,
      }),
      isTitled: true,
      overrides: mergeOverrides(subtypeLayer, json, itemLayer),
      source: { kind: 'service', url, subtypeCode },
    };
  });
}

async function listEntries(session: Session, layer: OperationalLayer): Promise<LayerEntry[]> {
  const url = await findServiceUrl(session, layer.json);
  if (url === undefined) return expandFeatureCollection(session, layer);
  const itemJson = await loadItemOverrides(session, layer.json.itemId);
  const serviceLayerId = /\/(\d+)$/.exec(url)?.[1];
  if (serviceLayerId === undefined) return expandMapService(session, layer, url, itemJson);
  const itemLayersById = indexLayersById(parseLayerList(itemJson.layers));
  return expandFeatureLayer(layer, url, itemLayersById.get(Number(serviceLayerId)));
}

/** Returns at least one entry, each with its own id, or throws. A layer never just disappears. */
export async function expandLayer(
  session: Session,
  layer: OperationalLayer,
): Promise<LayerEntry[]> {
  assertDrawableType(layer.json);
  const entries = await listEntries(session, layer);
  if (entries.length === 0) throw new UnsupportedLayerError('layerType');
  if (new Set(entries.map(({ listing }) => listing.id)).size < entries.length) {
    throw new HttpError('upstreamFailed', 'Two sublayers have the same id or subtypeCode');
  }
  return entries;
}
