import { createStreetFeatures } from '@/domain/demo/createStreetFeatures';
import { SAMPLE_LAYERS, type SampleLayerId } from '@/domain/demo/sampleLayers';
import { translatePosition } from '@/domain/geodesy/groundOffsets';

import { createDistrictBlocks, DISTRICT_CENTER } from './district';
import { createItemId, type PortalLayer, type PortalMap } from './portalMap';

const BLOCKS = createDistrictBlocks();

function createLayers(layerIds: SampleLayerId[], definitionExpression?: string): PortalLayer[] {
  return layerIds.map((layerId) => ({
    ...SAMPLE_LAYERS[layerId],
    features: createStreetFeatures(layerId, BLOCKS, DISTRICT_CENTER),
    definitionExpression,
  }));
}

/** Frames the intersection on Main Street that is `northM` from the district's centre. */
function createThumbnailView(northM: number, headingDeg: number): PortalMap['thumbnailView'] {
  return { ...translatePosition(DISTRICT_CENTER, 2, northM - 6), headingDeg, heightM: 36 };
}

function createMap(properties: Omit<PortalMap, 'id'>): PortalMap {
  return { id: createItemId(properties.title), ...properties };
}

const FIBER_DUCTS: PortalLayer = {
  ...SAMPLE_LAYERS.power,
  name: 'Fibre ducts',
  features: [],
  isRestricted: true,
};

export const SAMPLE_MAPS: readonly PortalMap[] = [
  createMap({
    title: 'Downtown utilities',
    sharedWith: 'crew',
    modifiedAtMs: Date.UTC(2027, 0, 6, 12),
    layers: [
      FIBER_DUCTS,
      ...createLayers(['easements', 'manholes', 'valves', 'laterals']),
      ...createLayers(['power', 'gas', 'sewer', 'water']),
    ],
    thumbnailView: createThumbnailView(50, 18),
  }),
  createMap({
    title: 'North trunk right-of-way',
    sharedWith: 'crew',
    modifiedAtMs: Date.UTC(2026, 11, 19, 12),
    layers: createLayers(['easements', 'valves', 'gas', 'water'], "STREET = 'Seventh Avenue'"),
    thumbnailView: { ...createThumbnailView(157, 40), heightM: 44 },
  }),
  createMap({
    title: 'Main Street as-builts',
    sharedWith: 'crew',
    modifiedAtMs: Date.UTC(2026, 11, 2, 12),
    layers: createLayers(
      ['manholes', 'laterals', 'gas', 'sewer', 'water'],
      "STREET = 'Main Street'",
    ),
    thumbnailView: createThumbnailView(-22, -75),
  }),
  createMap({
    title: 'Storm drainage',
    sharedWith: 'crew',
    modifiedAtMs: Date.UTC(2026, 9, 14, 12),
    layers: createLayers(['easements', 'catchBasins', 'storm']),
    thumbnailView: createThumbnailView(53, -8),
  }),
  createMap({
    title: 'Valve inspections',
    sharedWith: 'inspector',
    modifiedAtMs: Date.UTC(2026, 11, 21, 12),
    layers: createLayers(['valves', 'gas', 'water']),
    thumbnailView: createThumbnailView(56, 30),
  }),
  createMap({
    title: 'Easement patrol',
    sharedWith: 'inspector',
    modifiedAtMs: Date.UTC(2026, 10, 9, 12),
    layers: createLayers(['easements', 'power', 'gas']),
    thumbnailView: createThumbnailView(156, -20),
  }),
  createMap({
    title: 'Public drainage atlas',
    sharedWith: 'public',
    modifiedAtMs: Date.UTC(2026, 5, 1, 12),
    layers: [],
    thumbnailView: createThumbnailView(50, 0),
  }),
];
