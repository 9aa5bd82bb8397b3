import type {
  PhotoMetadata,
  FeatureItem,
  MeasurementItem,
  PhotoItem,
  Report,
} from '@/domain/reports/report';
import type { Account } from '@/domain/session/account';

import { buildSymbol, TEST_ORIGIN } from './layerBuilders';
import { buildMeasurementRecord } from './measurementBuilders';
import { buildFix } from './positioningBuilders';

export const TEST_ACCOUNT: Account = {
  portalUrl: 'https://gis.example.org/portal',
  userId: 'user-1',
  username: 'crew',
  isDemo: false,
};

export function buildPhotoMetadata(overrides: Partial<PhotoMetadata> = {}): PhotoMetadata {
  return {
    takenAt: '2027-01-08T10:22:33-08:00',
    fix: buildFix(),
    headingDeg: 12,
    overlay: null,
    ...overrides,
  };
}

export function buildPhotoItem(overrides: Partial<PhotoItem> = {}): PhotoItem {
  const file = { name: 'photo-1.jpg', byteCount: 500_000 };
  return { kind: 'photo', id: 'photo-1', file, ...buildPhotoMetadata(), ...overrides };
}

export function buildFeatureItem(overrides: Partial<FeatureItem> = {}): FeatureItem {
  return {
    kind: 'feature',
    id: 'water/7',
    file: null,
    layerId: 'water',
    layerName: 'Water mains',
    objectId: 7,
    title: 'WM-7',
    attributes: [{ name: 'MATERIAL', label: 'Material', value: 'Ductile iron' }],
    geometry: {
      type: 'LineString',
      coordinates: [
        [-119.496, 49.887, -1.5],
        [-119.496, 49.889, -1.5],
      ],
    },
    geometryType: 'polyline',
    symbol: buildSymbol(),
    position: TEST_ORIGIN,
    depth: {
      depthM: 1.5,
      depthSource: 'recorded',
      depthReference: 'invert',
      centerDepthM: 1.5,
      diameterM: null,
      elevationM: null,
    },
    ...overrides,
  };
}

export function buildMeasurementItem(overrides: Partial<MeasurementItem> = {}): MeasurementItem {
  return {
    kind: 'measurement',
    id: 'measurement-1',
    file: null,
    measuredAt: '2027-01-08T02:00:00-08:00',
    record: buildMeasurementRecord(),
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    id: 'report-1',
    status: 'draft',
    isOpen: true,
    createdAt: '2027-01-08T10:20:00-08:00',
    sentAt: null,
    title: 'Valve 2 m off record',
    category: 'discrepancy',
    notes: '',
    recipients: ['gis@example.org'],
    recipientText: '',
    isGisDataAttached: false,
    gisFileName: 'report-1.geojson',
    features: [],
    measurements: [],
    photos: [],
    ...overrides,
  };
}
