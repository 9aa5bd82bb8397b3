import type { Layer } from '@/contract/layers';

import { HttpError } from '../../httpError';
import { parseHttpUrl } from '../../urls';
import { isObject } from '../features/geometry';
import { loadServiceImage } from '../serviceRequest';
import type { Session } from '../session';
import { createFallbackRenderer } from '../symbology/fallbackRenderer';
import { normalizeRenderer } from '../symbology/normalizeRenderer';
import type { LayerDeadline } from '../webMap/layerDeadline';
import type { FeatureSource, LayerListing } from '../webMap/layerEntry';
import { normalizeElevation } from './elevation';
import { normalizeSubtypes } from './fields';
import { convertErrorToStatus } from './layerStatus';
import { normalizePopup } from './popup';
import type { ResolvedLayer } from './resolveLayer';

/** A symbol's relative `url` names a resource under the layer's `images`. */
async function loadSymbolImage(
  session: Session,
  source: FeatureSource,
  symbolUrl: string,
): Promise<Buffer> {
  const url = parseHttpUrl(
    symbolUrl,
    source.kind === 'service' ? `${source.url}/images/` : undefined,
  );
  if (url === null)
    throw new HttpError('upstreamFailed', 'The symbol url is not an http or https URL');
  return loadServiceImage(session, url.href);
}

/** The service's transparency belongs to its own renderer, not to one that replaces it. */
function selectDrawingInfo({ definition, overrides }: ResolvedLayer): unknown {
  const { renderer, transparency } = overrides;
  if (renderer !== undefined) return { renderer, transparency };
  return { ...definition.drawingInfo, ...(transparency !== undefined && { transparency }) };
}

/** Each feature of a sketch can have its own symbol, which no renderer reproduces. */
function hasFeatureSymbols(source: FeatureSource): boolean {
  if (source.kind !== 'inline' || !isObject(source.featureSet)) return false;
  const { features } = source.featureSet;
  return Array.isArray(features) && features.some((row) => isObject(row) && isObject(row.symbol));
}

/** A picture that has not arrived by `deadline` simplifies the symbol; the layer stays available. */
export async function describeLayer(
  session: Session,
  layer: ResolvedLayer,
  deadline: LayerDeadline,
): Promise<Layer> {
  const { listing, definition, overrides, geometryType, fields, findField } = layer;
  const renderer = await normalizeRenderer({
    drawingInfo: selectDrawingInfo(layer),
    geometryType,
    fields,
    loadImage: (url) => deadline.waitFor(loadSymbolImage(session, layer.source, url)),
  });
  renderer.isSimplified ||= hasFeatureSymbols(layer.source);
  return {
    ...listing,
    name: layer.isTitled ? listing.name : (definition.name ?? listing.name),
    status: 'available',
    statusReason: null,
    geometryType,
    renderer,
    fields,
    displayField: findField(definition.displayField)?.name ?? null,
    ...normalizeSubtypes(definition, findField),
    popup: normalizePopup(overrides.popupInfo, findField),
    ...normalizeElevation(overrides.elevationInfo ?? definition.elevationInfo, definition),
    lastEditedAt: definition.editingInfo?.lastEditDate ?? null,
  };
}

export function describeUnavailableLayer(listing: LayerListing, error: unknown): Layer {
  return {
    ...listing,
    ...convertErrorToStatus(error),
    geometryType: null,
    renderer: createFallbackRenderer(),
    fields: [],
    displayField: null,
    subtypeField: null,
    subtypes: [],
    popup: null,
    hasZ: false,
    zMode: null,
    zUnit: 'm',
    depthOffsetM: null,
    lastEditedAt: null,
  };
}
