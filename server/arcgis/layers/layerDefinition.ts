import { z } from 'zod';

import type { GeometryType } from '@/contract/layers';

import { spatialReferenceSchema } from '../features/spatialReference';
import {
  ignoreInvalid,
  optionalBoolean,
  optionalObject,
  optionalText,
  timestampSchema,
} from '../replySchemas';
import { attributeDefinitionSchema } from './fields';
import { UnsupportedLayerError } from './layerStatus';

const GEOMETRY_TYPES = new Map<string | undefined, GeometryType>([
  ['esriGeometryPoint', 'point'],
  ['esriGeometryMultipoint', 'point'],
  ['esriGeometryPolyline', 'polyline'],
  ['esriGeometryPolygon', 'polygon'],
]);

/** The reply of a layer's URL, or the `layerDefinition` of a feature collection. */
export const layerDefinitionSchema = attributeDefinitionSchema
  .extend({
    name: optionalText,
    type: optionalText,
    geometryType: optionalText,
    capabilities: optionalText,
    drawingInfo: optionalObject,
    elevationInfo: optionalObject,
    hasZ: optionalBoolean,
    hasM: optionalBoolean,
    heightModelInfo: ignoreInvalid(
      z.object({ heightModel: optionalText, heightUnit: optionalText }),
    ),
    extent: ignoreInvalid(z.object({ spatialReference: spatialReferenceSchema })),
    sourceSpatialReference: ignoreInvalid(spatialReferenceSchema),
    editingInfo: ignoreInvalid(z.object({ lastEditDate: timestampSchema })),
    maxRecordCount: ignoreInvalid(z.number().int().positive()),
    supportsDatumTransformation: optionalBoolean,
    advancedQueryCapabilities: ignoreInvalid(
      z.object({
        supportsPagination: optionalBoolean,
        supportsOrderBy: optionalBoolean,
        supportsQueryWithDatumTransformation: optionalBoolean,
      }),
    ),
  })
  .refine(({ type, geometryType }) => type ?? geometryType, 'expected type or geometryType');
export type LayerDefinition = z.infer<typeof layerDefinitionSchema>;

/** Throws `UnsupportedLayerError` unless the layer has features that can be queried and drawn. */
export function readGeometryType({
  type = 'Feature Layer',
  geometryType,
  capabilities,
}: LayerDefinition): GeometryType {
  if (/raster|mosaic/i.test(type)) throw new UnsupportedLayerError('imagery');
  const supportedType = GEOMETRY_TYPES.get(geometryType);
  // The geometry of these layers is the bounding box of a text, which would look like an asset.
  const isText = /annotation|dimension/i.test(type);
  const isQueryable = capabilities === undefined || /query|data/i.test(capabilities);
  if (supportedType === undefined || isText || !isQueryable)
    throw new UnsupportedLayerError('layerType');
  return supportedType;
}
