import type { Feature } from '@/contract/features';
import type { Position } from '@/contract/geometry';
import type { Field, Layer } from '@/contract/layers';
import { createSimpleRenderer, type MapSymbol, type Renderer } from '@/contract/renderer';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LayerData } from '@/domain/layers/layerData';
import { applyLayerOverrides, type MapLayer } from '@/domain/layers/mapLayer';

/** Also the position of the simulated user in the sample district. */
export const TEST_ORIGIN = { lat: 49.888, lon: -119.496 };

/** Builds the GeoJSON position at an offset from `TEST_ORIGIN`. */
export function buildPosition(eastM: number, northM: number, z?: number): Position {
  const { lat, lon } = translatePosition(TEST_ORIGIN, eastM, northM);
  return z === undefined ? [lon, lat] : [lon, lat, z];
}

export function buildSymbol(overrides: Partial<MapSymbol> = {}): MapSymbol {
  return {
    color: [30, 136, 255, 255],
    sizePx: 3,
    outlineColor: null,
    outlineWidthPx: 0,
    dashStyle: 'solid',
    shape: 'circle',
    imageUri: null,
    ...overrides,
  };
}

export function buildSimpleRenderer(symbolOverrides: Partial<MapSymbol> = {}): Renderer {
  return createSimpleRenderer(buildSymbol(symbolOverrides));
}

export function buildField(name: string, overrides: Partial<Field> = {}): Field {
  return { name, alias: name, type: 'string', codedValues: null, ...overrides };
}

export function buildLayer(overrides: Partial<Layer> = {}): Layer {
  return {
    id: 'water',
    webMapId: 'map-1',
    name: 'Water mains',
    groupNames: [],
    status: 'available',
    statusReason: null,
    geometryType: 'polyline',
    renderer: buildSimpleRenderer(),
    visible: true,
    opacity: 1,
    depthOffsetM: null,
    fields: [],
    displayField: null,
    subtypeField: null,
    subtypes: [],
    popup: null,
    hasZ: false,
    zMode: null,
    zUnit: 'm',
    lastEditedAt: null,
    ...overrides,
  };
}

export function buildMapLayer(overrides: Partial<MapLayer> = {}): MapLayer {
  return { ...applyLayerOverrides(buildLayer(), {}, 1), ...overrides };
}

export function buildFeature(overrides: Partial<Feature> = {}): Feature {
  return {
    objectId: 1,
    geometry: { type: 'LineString', coordinates: [buildPosition(2, -20), buildPosition(2, 20)] },
    attributes: {},
    ...overrides,
  };
}

export function buildLayerData(overrides: Partial<LayerData> = {}): LayerData {
  return {
    layer: buildMapLayer(),
    features: [buildFeature()],
    state: { status: 'complete', fetchedAt: '2027-01-08T10:00:00.000Z' },
    ...overrides,
  };
}
