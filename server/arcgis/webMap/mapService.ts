import { z } from 'zod';

import { UnsupportedLayerError } from '../layers/layerStatus';
import {
  ignoreInvalid,
  optionalBoolean,
  optionalInteger,
  optionalText,
  parseReply,
} from '../replySchemas';
import { loadServiceDocument } from '../serviceRequest';
import type { Session } from '../session';
import { mergeOverrides } from './authorOverrides';
import { createSublayerListing, type LayerEntry } from './layerEntry';
import {
  assertGroupDepth,
  assertLayerCount,
  indexLayersById,
  parseLayerList,
  type LayerJson,
} from './layerJson';
import type { OperationalLayer } from './operationalLayers';

const sublayerSchema = z.object({
  id: z.number().int(),
  name: optionalText,
  parentLayerId: optionalInteger,
  subLayerIds: ignoreInvalid(z.array(z.number())),
  defaultVisibility: optionalBoolean,
});
type ServiceSublayer = z.infer<typeof sublayerSchema>;

const serviceSchema = z.object({ capabilities: optionalText, layers: z.array(sublayerSchema) });
const dynamicSourceSchema = z.object({ type: z.string(), mapLayerId: optionalInteger });

/** A sublayer with the entries that override it, the web map's first. */
interface Sublayer extends ServiceSublayer {
  overridingLayers: LayerJson[];
}

/** An author can copy a sublayer of a dynamic service. The copy exists only in the web map. */
function listAddedSublayers(
  mapLayers: LayerJson[],
  serviceSublayers: ServiceSublayer[],
): ServiceSublayer[] {
  const serviceIds = new Set(serviceSublayers.map(({ id }) => id));
  return mapLayers
    .filter((layer) => layer.layerDefinition?.source !== undefined)
    .map((layer) => ({ id: Number(layer.id) }))
    .filter(({ id }) => Number.isSafeInteger(id) && !serviceIds.has(id));
}

function findOverride<T>(
  sublayer: Sublayer,
  readValue: (layer: LayerJson) => T | undefined,
): T | undefined {
  return sublayer.overridingLayers.map(readValue).find((value) => value !== undefined);
}

function readName(sublayer: Sublayer): string {
  return (
    findOverride(sublayer, (layer) => layer.title ?? layer.name) ??
    sublayer.name ??
    String(sublayer.id)
  );
}

function isVisible(sublayer: Sublayer): boolean {
  const visibility = findOverride(
    sublayer,
    (layer) =>
      layer.visibility ??
      layer.defaultVisibility ??
      optionalBoolean.parse(layer.layerDefinition?.defaultVisibility),
  );
  return visibility ?? sublayer.defaultVisibility ?? true;
}

/** A group in `visibleLayers` stands for all of its members, unless some of them are listed too. */
function isListedAsVisible(
  sublayer: Sublayer,
  groups: Sublayer[],
  visibleIds: Set<number>,
): boolean {
  const isListed = (id: number): boolean => visibleIds.has(id);
  return (
    isListed(sublayer.id) ||
    groups.some((group) => isListed(group.id) && !group.subLayerIds?.some(isListed))
  );
}

/** Lists the enclosing groups, outermost first. The depth limit also ends a cycle. */
function listGroups(
  sublayer: Sublayer,
  sublayersById: Map<number | undefined, Sublayer>,
): Sublayer[] {
  const groups: Sublayer[] = [];
  let group = sublayersById.get(sublayer.parentLayerId);
  while (group !== undefined) {
    groups.unshift(group);
    assertGroupDepth(groups.length);
    group = sublayersById.get(group.parentLayerId);
  }
  return groups;
}

function selectSource(sublayer: Sublayer, serviceUrl: string): LayerEntry['source'] {
  const layerUrl = findOverride(sublayer, (layer) => layer.layerUrl);
  if (layerUrl !== undefined) return { kind: 'service', url: layerUrl };
  const source = findOverride(
    sublayer,
    (layer) => dynamicSourceSchema.safeParse(layer.layerDefinition?.source).data,
  );
  if (source !== undefined && source.type !== 'mapLayer')
    return { kind: 'unsupported', reason: 'layerType' };
  return { kind: 'service', url: `${serviceUrl}/${source?.mapLayerId ?? sublayer.id}` };
}

/** Lists the leaf sublayers of a map service, or of a feature service that was added whole. */
export async function expandMapService(
  session: Session,
  { listing, json }: OperationalLayer,
  serviceUrl: string,
  itemJson: LayerJson,
): Promise<LayerEntry[]> {
  const { customParameters } = json;
  const service = parseReply(
    serviceSchema,
    await loadServiceDocument(session, serviceUrl, { parameters: customParameters }),
    'service',
  );
  if (service.capabilities?.includes('TilesOnly')) throw new UnsupportedLayerError('tiles');
  assertLayerCount(service.layers.length);

  const mapLayers = parseLayerList(json.layers);
  const overrideIndexes = [mapLayers, parseLayerList(itemJson.layers)].map(indexLayersById);
  const sublayers = [...listAddedSublayers(mapLayers, service.layers), ...service.layers].map(
    (sublayer) => ({
      ...sublayer,
      overridingLayers: overrideIndexes.flatMap((layersById) => layersById.get(sublayer.id) ?? []),
    }),
  );
  const sublayersById = new Map(sublayers.map((sublayer) => [sublayer.id, sublayer]));
  const visibleLayers = json.visibleLayers ?? itemJson.visibleLayers;
  const visibleIds = visibleLayers && new Set(visibleLayers);

  // A service lists its top layer first, and the reply lists the lowest first.
  const leaves = sublayers
    .filter((sublayer) => !sublayer.subLayerIds?.some((id) => sublayersById.has(id)))
    .reverse();
  return leaves.map((sublayer) => {
    const groups = listGroups(sublayer, sublayersById);
    return {
      listing: createSublayerListing(listing, {
        key: sublayer.id,
        name: readName(sublayer),
        groupNames: groups.map(readName),
        visible: visibleIds
          ? isListedAsVisible(sublayer, groups, visibleIds)
          : [...groups, sublayer].every(isVisible),
        opacity: findOverride(sublayer, (layer) => layer.opacity),
      }),
      isTitled: true,
      overrides: mergeOverrides(...sublayer.overridingLayers, { customParameters }),
      source: selectSource(sublayer, serviceUrl),
    };
  });
}
