import type { Geometry } from '@/contract/geometry';
import { getMeasurementGeometry } from '@/domain/measurement/measurementRecord';
import type { PositionFix } from '@/domain/positioning/positionFix';
import type { FeatureItem, MeasurementItem, PhotoItem, Report } from '@/domain/reports/report';
import type { Account } from '@/domain/session/account';

import type { Formatter } from '../format/formatter';
import { describeMeasurement } from '../measurement/describeMeasurement';

/** Flat values only, since desktop GIS shows each property as a table column. */
type Properties = Record<string, string | number | boolean | null>;

interface GisRecord {
  geometry: Geometry | null;
  properties: Properties;
}

/** About 1 mm. */
const COORDINATE_DECIMAL_PLACES = 8;

function roundValue(value: number | null | undefined, decimalPlaces: number): number | null {
  return typeof value === 'number' ? Number(value.toFixed(decimalPlaces)) : null;
}

/** Drops z, which RFC 7946 defines as ellipsoidal metres and a layer may hold as depth or in feet. */
function replacePosition(_key: string, value: unknown): unknown {
  if (!Array.isArray(value) || typeof value[0] !== 'number') return value;
  return value.slice(0, 2).map((degrees) => roundValue(degrees, COORDINATE_DECIMAL_PLACES));
}

function getFixProperties(fix: PositionFix | null): Properties {
  return {
    accuracy_m: roundValue(fix?.hAccM, 3),
    position_source: fix?.source ?? null,
    fix_quality: fix?.fixQuality ?? null,
  };
}

function convertFeature(feature: FeatureItem): GisRecord {
  // The prefix keeps a field such as NAME or DEPTH_M apart from the report's own properties.
  const attributes = feature.attributes.map(({ name, value }) => [`attr_${name}`, value]);
  return {
    geometry: feature.geometry,
    properties: {
      kind: 'asset',
      name: feature.title,
      layer: feature.layerName,
      object_id: feature.objectId,
      depth_m: roundValue(feature.depth?.depthM, 3),
      depth_source: feature.depth?.depthSource ?? null,
      depth_reference: feature.depth?.depthReference ?? null,
      ...Object.fromEntries(attributes),
    },
  };
}

function convertMeasurement(item: MeasurementItem, formatter: Formatter): GisRecord {
  const { title, summary } = describeMeasurement(item.record, formatter);
  return {
    geometry: getMeasurementGeometry(item.record),
    properties: {
      kind: 'measurement',
      name: title,
      result: summary,
      time: item.measuredAt,
      ...getFixProperties(item.record.fix),
    },
  };
}

function convertPhoto({ fix, file, takenAt, headingDeg }: PhotoItem): GisRecord {
  return {
    geometry: fix && { type: 'Point', coordinates: [fix.lon, fix.lat] },
    properties: {
      kind: 'photo',
      name: file.name,
      time: takenAt,
      heading_deg: roundValue(headingDeg, 1),
      ...getFixProperties(fix),
    },
  };
}

/** Returns the report's assets, measured positions and photo positions as RFC 7946 GeoJSON. */
export function buildGeoJson(report: Report, account: Account, formatter: Formatter): string {
  const records = [
    ...report.features.map(convertFeature),
    ...report.measurements.map((item) => convertMeasurement(item, formatter)),
    ...report.photos.map(convertPhoto),
  ];
  const reportProperties = {
    report: report.title.trim(),
    reporter: account.username,
    is_demo: account.isDemo,
  };
  const features = records.map(({ geometry, properties }) => ({
    type: 'Feature',
    geometry,
    properties: { ...reportProperties, ...properties },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features }, replacePosition);
}
