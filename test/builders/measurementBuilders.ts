import type { Feature } from '@/contract/features';
import type { Geometry } from '@/contract/geometry';
import { translatePosition } from '@/domain/geodesy/groundOffsets';
import type { LayerData, LayerFeature } from '@/domain/layers/layerData';
import type { MapLayer } from '@/domain/layers/mapLayer';
import { computeCrossSection, type CrossSection } from '@/domain/measurement/crossSection';
import type { MeasurementRecord } from '@/domain/measurement/measurementRecord';
import { createSectionLine } from '@/domain/measurement/sectionLine';
import type { Viewpoint } from '@/domain/measurement/viewpoint';
import { ZERO_DATUM_OFFSET } from '@/domain/positioning/gnssDevice';
import { ZERO_NUDGE } from '@/domain/positioning/nudge';

import { buildFeature, buildLayerData, buildMapLayer, TEST_ORIGIN } from './layerBuilders';
import { buildRtkFix } from './positioningBuilders';

type AsBuiltRecord = Extract<MeasurementRecord, { type: 'asBuilt' }>;

/** Builds a complete layer with one feature per geometry, numbered from 1. */
export function buildLayerOf(
  geometries: Geometry[],
  layerOverrides: Partial<MapLayer> = {},
  attributes: Feature['attributes'] = {},
): LayerData {
  const features = geometries.map((geometry, index) => ({
    objectId: index + 1,
    geometry,
    attributes,
  }));
  return buildLayerData({ layer: buildMapLayer(layerOverrides), features });
}

export function buildAsset(geometry: Geometry): LayerFeature {
  return { layer: buildMapLayer(), feature: buildFeature({ geometry }) };
}

export function buildViewpoint(overrides: Partial<Viewpoint> = {}): Viewpoint {
  return {
    position: TEST_ORIGIN,
    accuracyM: 0.04,
    datumAllowanceM: 0,
    headingDeg: 0,
    headingUncertaintyDeg: 20,
    ...overrides,
  };
}

/** Takes a 10 m section, by default 7 m north of `TEST_ORIGIN`. */
export function buildCrossSection(
  layers: LayerData[],
  viewpoint: Partial<Viewpoint> = {},
): CrossSection {
  const line = createSectionLine(layers, buildViewpoint(viewpoint), 10)!;
  return computeCrossSection(layers, line, null, 'en-GB');
}

/** Builds an as-built check that found valve WV-1 0.5 m east of its record. */
export function buildMeasurementRecord(overrides: Partial<AsBuiltRecord> = {}): MeasurementRecord {
  return {
    type: 'asBuilt',
    asset: { layerId: 'valves', layerName: 'Valves', objectId: 1, title: 'WV-1' },
    verdict: 'outside',
    recordedPosition: translatePosition(TEST_ORIGIN, -0.5, 0),
    offsetM: 0.5,
    bearingDeg: 90,
    height: null,
    toleranceM: 0.3,
    accuracyM: 0.04,
    datumAllowanceM: 0,
    fixCount: 10,
    spreadM: 0.01,
    measuredAt: '2027-01-08T10:00:00.000Z',
    position: TEST_ORIGIN,
    fix: buildRtkFix({ datumOffset: ZERO_DATUM_OFFSET }),
    nudge: ZERO_NUDGE,
    isNudgeApplied: false,
    ...overrides,
  };
}
