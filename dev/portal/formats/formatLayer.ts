import type { Field, LengthUnit } from '@/contract/layers';

import type { PortalLayer } from '../content/portalMap';
import { formatRenderer } from './formatRenderer';

export const DEFAULT_MAX_RECORD_COUNT = 1000;
export const SERVER_VERSION = 11.3;
export const WGS84 = { wkid: 4326, latestWkid: 4326 };

const GEOMETRY_TYPES = {
  point: 'esriGeometryPoint',
  polyline: 'esriGeometryPolyline',
  polygon: 'esriGeometryPolygon',
};

const FIELD_TYPES: Record<Field['type'], string> = {
  string: 'esriFieldTypeString',
  integer: 'esriFieldTypeInteger',
  double: 'esriFieldTypeDouble',
  date: 'esriFieldTypeDate',
  dateOnly: 'esriFieldTypeDateOnly',
  timeOnly: 'esriFieldTypeTimeOnly',
  timestamp: 'esriFieldTypeTimestampOffset',
  id: 'esriFieldTypeGUID',
};

const HEIGHT_UNITS: Record<LengthUnit, string> = {
  m: 'meter',
  cm: 'centimeter',
  mm: 'millimeter',
  ft: 'foot',
  usFt: 'us-foot',
  in: 'us-inch',
};

/** ArcGIS renames its own field when the published data already has one of that name. */
export function getObjectIdField({ fields }: PortalLayer): string {
  const names = new Set(fields.map(({ name }) => name.toUpperCase()));
  let objectIdField = 'OBJECTID';
  while (names.has(objectIdField)) objectIdField += '_1';
  return objectIdField;
}

function formatDomain({ name, type, codedValues }: Field): object | null {
  if (!codedValues) return null;
  const entries = Object.entries(codedValues).map(([code, label]) => ({
    code: type === 'string' ? code : Number(code),
    name: label,
  }));
  return { type: 'codedValue', name, codedValues: entries };
}

function formatSubtypes({ subtypes, fields }: PortalLayer): object[] {
  return subtypes.map(({ code, name, codedValuesByField }) => {
    const domains = fields.map((field) => {
      const domain = formatDomain({ ...field, codedValues: codedValuesByField[field.name] });
      return [field.name, domain ?? { type: 'inherited' }];
    });
    return { code: Number(code), name, defaultValues: {}, domains: Object.fromEntries(domains) };
  });
}

/** The properties that a layer's definition and its query replies have in common. */
export function formatLayerSchema(layer: PortalLayer): object {
  const objectIdField = getObjectIdField(layer);
  const attributeFields = layer.fields.map((field) => ({
    name: field.name,
    alias: field.alias,
    type: FIELD_TYPES[field.type],
    domain: formatDomain(field),
  }));
  return {
    geometryType: GEOMETRY_TYPES[layer.geometryType],
    fields: [
      { name: objectIdField, alias: objectIdField, type: 'esriFieldTypeOID', domain: null },
      ...attributeFields,
    ],
  };
}

/** Writes the reply of `FeatureServer/LAYER_INDEX`. */
export function formatLayer(layer: PortalLayer, layerIndex: number): object {
  const hasVerticalSystem = layer.zMode === 'elevation' || layer.zUnit !== 'm';
  const heightModelInfo = {
    heightModel: 'gravity_related_height',
    vertCRS: layer.zMode === 'elevation' ? 'CGVD2013_height' : undefined,
    heightUnit: HEIGHT_UNITS[layer.zUnit],
  };
  return {
    currentVersion: SERVER_VERSION,
    id: layerIndex,
    name: layer.name,
    type: 'Feature Layer',
    capabilities: 'Query',
    ...formatLayerSchema(layer),
    objectIdField: getObjectIdField(layer),
    displayField: layer.displayField ?? '',
    subtypeField: layer.subtypeField ?? '',
    subtypes: formatSubtypes(layer),
    drawingInfo: { renderer: formatRenderer(layer.renderer, layer.geometryType), transparency: 0 },
    hasZ: layer.hasZ,
    hasM: false,
    heightModelInfo: hasVerticalSystem ? heightModelInfo : undefined,
    editingInfo: layer.lastEditedAt ? { lastEditDate: Date.parse(layer.lastEditedAt) } : undefined,
    maxRecordCount: layer.maxRecordCount ?? DEFAULT_MAX_RECORD_COUNT,
    advancedQueryCapabilities: { supportsPagination: true, supportsOrderBy: true },
  };
}
