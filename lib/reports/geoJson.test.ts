import type { Report } from '@/domain/reports/report';
import {
  buildFeatureItem,
  buildMeasurementItem,
  buildPhotoItem,
  buildReport,
  TEST_ACCOUNT,
} from '@/test/builders/reportBuilders';

import { createFormatter } from '../format/formatter';
import { buildGeoJson } from './geoJson';

function readFirstFeature(overrides: Partial<Report>) {
  const text = buildGeoJson(
    buildReport(overrides),
    TEST_ACCOUNT,
    createFormatter('imperial', 'en-GB'),
  );
  return JSON.parse(text).features[0];
}

describe('buildGeoJson', () => {
  it('writes the whole geometry of an asset without z', () => {
    expect(readFirstFeature({ features: [buildFeatureItem()] }).geometry).toEqual({
      type: 'LineString',
      coordinates: [
        [-119.496, 49.887],
        [-119.496, 49.889],
      ],
    });
  });

  it('writes the depth in metres whatever the units setting', () => {
    expect(readFirstFeature({ features: [buildFeatureItem()] }).properties).toMatchObject({
      depth_m: 1.5,
      depth_source: 'recorded',
      depth_reference: 'invert',
    });
  });

  it('keeps an attribute apart from a property of the same name', () => {
    const attributes = [{ name: 'name', label: 'Street', value: 'Main Street' }];

    const { properties } = readFirstFeature({ features: [buildFeatureItem({ attributes })] });

    expect(properties).toMatchObject({ name: 'WM-7', attr_name: 'Main Street' });
  });

  it('places a photo at its fix, longitude first', () => {
    expect(readFirstFeature({ photos: [buildPhotoItem()] })).toMatchObject({
      geometry: { type: 'Point', coordinates: [-119.496, 49.888] },
      properties: { kind: 'photo', name: 'photo-1.jpg', accuracy_m: 3, heading_deg: 12 },
    });
  });

  it('gives a photo without a fix a null geometry', () => {
    expect(readFirstFeature({ photos: [buildPhotoItem({ fix: null })] }).geometry).toBeNull();
  });

  it('places a measurement at the measured position', () => {
    expect(readFirstFeature({ measurements: [buildMeasurementItem()] })).toMatchObject({
      geometry: { type: 'Point', coordinates: [-119.496, 49.888] },
      properties: { kind: 'measurement', accuracy_m: 0.02, fix_quality: 'rtkFixed' },
    });
  });
});
