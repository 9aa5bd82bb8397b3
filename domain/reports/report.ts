import type { Geometry } from '@/contract/geometry';
import type { GeometryType } from '@/contract/layers';
import type { MapSymbol } from '@/contract/renderer';
import type { AttributeRow } from '@/domain/attributes/describeFeature';
import type { FeatureDepth } from '@/domain/depth/describeDepth';
import type { LatLon } from '@/domain/geodesy/localFrame';
import type { AssetRef } from '@/domain/measurement/assetRef';
import type { MeasurementRecord } from '@/domain/measurement/measurementRecord';
import type { Nudge } from '@/domain/positioning/nudge';
import type { PositionFix } from '@/domain/positioning/positionFix';

import type { ZonedTime } from './zonedTime';

export const REPORT_CATEGORIES = [
  'inspection',
  'asBuiltQc',
  'reconnaissance',
  'safetyIssue',
  'discrepancy',
  'encroachment',
] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

export interface RecipientFields {
  recipients: string[];
  /** What is typed in the recipients field and is not a chip yet. */
  recipientText: string;
}

/** The part of a report that the user edits. */
export interface ReportFields extends RecipientFields {
  title: string;
  category: ReportCategory;
  notes: string;
  isGisDataAttached: boolean;
}

export const BLANK_FIELDS: ReportFields = {
  title: '',
  category: 'inspection',
  notes: '',
  recipients: [],
  recipientText: '',
  isGisDataAttached: false,
};

export interface ReportFile {
  /** The name in the account's report directory, which is also the attachment's name. */
  name: string;
  byteCount: number;
}

/** A feature as it was when it was attached. It refers to no map, layer or package. */
export interface FeatureSnapshot extends AssetRef {
  attributes: AttributeRow[];
  geometry: Geometry;
  geometryType: GeometryType | null;
  symbol: MapSymbol;
  /** The point of the feature nearest to the user, or its first vertex without a position. */
  position: LatLon;
  /** The depth at `position`. Null for a polygon, which lies on the ground. */
  depth: FeatureDepth | null;
}

export interface PhotoOverlay {
  nudge: Nudge;
  /** The layers that were not drawn in full. */
  missingLayerNames: string[];
}

/** The conditions at the moment the shutter was pressed. The position never includes the nudge. */
export interface PhotoMetadata {
  takenAt: ZonedTime;
  fix: PositionFix | null;
  headingDeg: number | null;
  /** Null for a photo without the overlay. */
  overlay: PhotoOverlay | null;
}

export type FeatureItem = { kind: 'feature'; id: string; file: null } & FeatureSnapshot;

export type PhotoItem = { kind: 'photo'; id: string; file: ReportFile } & PhotoMetadata;

export interface MeasurementItem {
  kind: 'measurement';
  id: string;
  /** The drawing of a cross-section. */
  file: ReportFile | null;
  measuredAt: ZonedTime;
  record: MeasurementRecord;
}

export type ReportItem = FeatureItem | MeasurementItem | PhotoItem;
export type ReportItemKind = ReportItem['kind'];

interface ReportHeader {
  id: string;
  status: 'draft' | 'sent';
  /** True for the draft edited last, which receives new features, measurements and photos. */
  isOpen: boolean;
  createdAt: ZonedTime;
  sentAt: ZonedTime | null;
}

export interface Report extends ReportHeader, ReportFields {
  gisFileName: string;
  features: FeatureItem[];
  measurements: MeasurementItem[];
  photos: PhotoItem[];
}

export interface ReportSummary extends ReportHeader, Pick<ReportFields, 'title' | 'category'> {
  photoCount: number;
}

/** A sent report is read-only, so it ignores `changes`. */
export function applyChanges(report: Report, changes: Partial<ReportFields> | undefined): Report {
  return report.status === 'draft' ? { ...report, ...changes } : report;
}
