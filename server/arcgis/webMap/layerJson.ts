import { z } from 'zod';

import { HttpError } from '../../httpError';
import { MAX_GROUP_DEPTH, MAX_LAYER_COUNT } from '../../limits';
import { itemIdSchema } from '../portal/items';
import {
  codeSchema,
  ignoreInvalid,
  optionalBoolean,
  optionalInteger,
  optionalObject,
  optionalText,
} from '../replySchemas';
import { customParametersSchema } from './customParameters';

const optionalList = ignoreInvalid(z.array(z.unknown()));

const layerJsonSchema = z.object({
  id: ignoreInvalid(codeSchema),
  title: optionalText,
  name: optionalText,
  layerType: optionalText,
  /** Version 1.x names the type of a layer that is not an ArcGIS service here. */
  type: optionalText,
  url: optionalText,
  layerUrl: optionalText,
  itemId: ignoreInvalid(itemIdSchema),
  layerId: optionalInteger,
  subtypeCode: optionalInteger,
  visibility: optionalBoolean,
  defaultVisibility: optionalBoolean,
  visibleLayers: ignoreInvalid(z.array(codeSchema.transform(Number))),
  opacity: ignoreInvalid(z.number().transform((opacity) => Math.min(Math.max(opacity, 0), 1))),
  layerDefinition: optionalObject,
  popupInfo: optionalObject,
  customParameters: customParametersSchema,
  layers: optionalList,
  featureCollection: ignoreInvalid(z.object({ layers: optionalList })),
  featureSet: optionalObject,
});

/** An entry of `operationalLayers`, or of the `layers` of a group, service, collection or item. */
export type LayerJson = z.infer<typeof layerJsonSchema>;

export function assertLayerCount(layerCount: number): void {
  if (layerCount > MAX_LAYER_COUNT) {
    throw new HttpError('limitExceeded', `The web map has more than ${MAX_LAYER_COUNT} layers`);
  }
}

export function assertGroupDepth(groupDepth: number): void {
  if (groupDepth > MAX_GROUP_DEPTH) {
    throw new HttpError(
      'limitExceeded',
      `Group layers are nested more than ${MAX_GROUP_DEPTH} deep`,
    );
  }
}

/** A value that is not an object becomes an empty layer, so that it is listed as unsupported. */
export function parseLayerJson(json: unknown): LayerJson {
  return layerJsonSchema.safeParse(json).data ?? {};
}

export function parseLayerList(layers: unknown[] = []): LayerJson[] {
  assertLayerCount(layers.length);
  return layers.map(parseLayerJson);
}

export function indexLayersById(layers: LayerJson[]): Map<number, LayerJson> {
  return new Map(layers.map((layer) => [Number(layer.id), layer]));
}
