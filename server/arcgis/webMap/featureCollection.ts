import { loadItemData } from '../portal/items';
import { optionalText } from '../replySchemas';
import type { Session } from '../session';
import { mergeOverrides } from './authorOverrides';
import { createSublayerListing, type LayerEntry } from './layerEntry';
import { indexLayersById, parseLayerJson, parseLayerList } from './layerJson';
import type { OperationalLayer } from './operationalLayers';

/** The features are in the web map itself, or in an item for which the map holds overrides. */
export async function expandFeatureCollection(
  session: Session,
  { listing, json }: OperationalLayer,
): Promise<LayerEntry[]> {
  const mapLayers = parseLayerList(json.featureCollection?.layers);
  const isInline = mapLayers.some((layer) => layer.featureSet !== undefined);
  const layers =
    isInline || json.itemId === undefined
      ? mapLayers
      : parseLayerList(parseLayerJson(await loadItemData(session, json.itemId)).layers);

  const mapLayersById = indexLayersById(isInline ? [] : mapLayers);
  return layers.map((layer, index) => {
    const sublayerListing = createSublayerListing(listing, {
      key: index,
      name: layer.title ?? optionalText.parse(layer.layerDefinition?.name),
      visible: json.visibleLayers?.includes(index) ?? layer.visibility,
    });
    return {
      listing:
        layers.length === 1
          ? { ...sublayerListing, name: listing.name, groupNames: listing.groupNames }
          : sublayerListing,
      isTitled: layers.length > 1 || json.title !== undefined,
      overrides: mergeOverrides(mapLayersById.get(index), layer),
      source: {
        kind: 'inline',
        // `capabilities` of a collection concerns editing; its features can always be read.
        layerDefinition: {
          geometryType: layer.featureSet?.geometryType,
          ...layer.layerDefinition,
          capabilities: undefined,
        },
        featureSet: layer.featureSet,
      },
    };
  });
}
