import type { AssetRef } from '@/domain/measurement/assetRef';
import {
  computeSpacing,
  type Crossing,
  type CrossSection,
} from '@/domain/measurement/crossSection';
import { ADJACENT_DISTANCE_M } from '@/domain/measurement/sectionIntersections';
import type { SectionLine } from '@/domain/measurement/sectionLine';
import { isUncertaintyLow } from '@/domain/measurement/viewpoint';

import { formatDepth } from '../depth/formatDepth';
import type { Formatter } from '../format/formatter';
import type { LabeledValue } from '../format/labeledValue';
import { i18n } from '../i18n/i18n';
import {
  createAccuracyRow,
  formatAsset,
  formatDirection,
  formatVector,
  formatWithAccuracy,
  type ResultDescription,
} from './formatMeasurement';

const MAX_NAMED_ASSET_COUNT = 8;

/** `7 m ahead, looking north`. */
export function formatPlacement(line: SectionLine, formatter: Formatter): string {
  return i18n.t(`tools.crossSection.placement.${line.placement}`, {
    distance: formatter.formatLength(line.distanceM, 0),
    vector: formatVector(line, line.accuracyM, formatter),
    facing: formatDirection(line.facingDeg),
  });
}

function formatOffset(offsetM: number, accuracyM: number, { formatDistance }: Formatter): string {
  const distance = formatDistance(Math.abs(offsetM), accuracyM);
  // The spacings are more precise than a rounded offset, and would seem to contradict it.
  const key = isUncertaintyLow(accuracyM) ? 'offset' : 'roughOffset';
  if (distance === formatDistance(0, accuracyM)) return i18n.t(`tools.crossSection.${key}.center`);
  return i18n.t(`tools.crossSection.${key}.${offsetM < 0 ? 'left' : 'right'}`, { distance });
}

/** `1.2 m left, depth 1.5 m (recorded), diameter 200 mm`. */
export function formatCrossing(
  { offsetM, depth }: Crossing,
  accuracyM: number,
  formatter: Formatter,
): string {
  const parts = [
    formatOffset(offsetM, accuracyM, formatter),
    i18n.t('tools.crossSection.depth', { depth: formatDepth(depth, formatter) }),
  ];
  if (depth.diameterM !== null) {
    const diameter = formatter.formatDiameter(depth.diameterM);
    parts.push(i18n.t('tools.crossSection.diameter', { diameter }));
  }
  return parts.join(', ');
}

/** Describes the gap between the crossing at `rightIndex` and the one before it. */
export function createSpacingRow(
  crossings: Crossing[],
  rightIndex: number,
  formatter: Formatter,
): LabeledValue {
  const { type, distanceM, accuracyM } = computeSpacing(
    crossings[rightIndex - 1],
    crossings[rightIndex],
  );
  const numbers = { leftNumber: rightIndex, rightNumber: rightIndex + 1 };
  return {
    label: i18n.t(`tools.crossSection.spacing.${type}`, numbers),
    value: formatWithAccuracy(distanceM, accuracyM, formatter),
  };
}

/** `Shallowest: line 1, 0.6 m (recorded)`. The section must have a crossing. */
export function describeShallowestCrossing(
  { crossings }: CrossSection,
  formatter: Formatter,
): string {
  const covers = crossings.map(({ depth }) => depth.centerDepthM - (depth.diameterM ?? 0) / 2);
  const index = covers.indexOf(Math.min(...covers));
  const depth = formatDepth(crossings[index].depth, formatter);
  return i18n.t('tools.crossSection.shallowest', { number: index + 1, depth });
}

export function createAdjacentAssetsRow(
  adjacentAssets: AssetRef[],
  formatter: Formatter,
): LabeledValue {
  const distance = formatter.formatLength(ADJACENT_DISTANCE_M, 0);
  const assets = adjacentAssets.slice(0, MAX_NAMED_ASSET_COUNT).map(formatAsset).join(', ');
  const count = adjacentAssets.length - MAX_NAMED_ASSET_COUNT;
  return {
    label: i18n.t('tools.crossSection.adjacent', { distance }),
    value: count > 0 ? i18n.t('tools.crossSection.moreAssets', { assets, count }) : assets,
  };
}

export function summarizeCrossSection(section: CrossSection, formatter: Formatter): string {
  const width = formatter.formatLength(section.line.widthM, 0);
  const summary = i18n.t('tools.crossSection.summary', { count: section.crossings.length, width });
  if (section.missingLayerNames.length === 0) return summary;
  return i18n.t('tools.crossSection.incompleteSummary', { summary });
}

export function describeCrossSection(
  section: CrossSection,
  formatter: Formatter,
): ResultDescription {
  const { line, crossings, adjacentAssets, missingLayerNames, accuracyM } = section;
  const rows: LabeledValue[] = [
    { label: i18n.t('tools.crossSection.section'), value: formatPlacement(line, formatter) },
  ];
  if (missingLayerNames.length > 0) {
    rows.push({
      label: i18n.t('tools.crossSection.missingLayers'),
      value: missingLayerNames.join(', '),
    });
  }
  crossings.forEach((crossing, index) => {
    if (index > 0) rows.push(createSpacingRow(crossings, index, formatter));
    const asset = formatAsset(crossing.asset);
    rows.push({
      label: i18n.t('tools.crossSection.crossing', { number: index + 1, asset }),
      value: formatCrossing(crossing, accuracyM, formatter),
    });
  });
  if (adjacentAssets.length > 0) rows.push(createAdjacentAssetsRow(adjacentAssets, formatter));
  rows.push(createAccuracyRow(section, formatter));
  return { summary: summarizeCrossSection(section, formatter), rows };
}
