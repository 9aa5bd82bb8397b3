import type { Color } from '@/contract/renderer';
import { describeDepth, type FeatureDepth } from '@/domain/depth/describeDepth';
import { visitFeaturesNear } from '@/domain/geometry/featureBounds';
import type { LayerData, LayerFeature } from '@/domain/layers/layerData';
import { filterLayersByType, listMissingLayerNames } from '@/domain/layers/layerFilters';
import type { GroundPoint } from '@/domain/positioning/positionFix';
import { getDisplayColor } from '@/domain/symbology/colors';
import { createSymbolResolver } from '@/domain/symbology/resolveSymbol';

import { createAssetRef, type AssetRef } from './assetRef';
import { ADJACENT_DISTANCE_M, createSectionIntersector } from './sectionIntersections';
import { getSectionPoint, type SectionLine } from './sectionLine';

export interface Crossing {
  asset: AssetRef;
  /** From the centre of the section, positive to the right. */
  offsetM: number;
  angleSine: number;
  depth: FeatureDepth;
  color: Color;
  recordAccuracyM: number;
}

export interface CrossSection {
  line: SectionLine;
  /** From left to right. */
  crossings: Crossing[];
  /** Points and lines within `ADJACENT_DISTANCE_M` of the section that do not cross it. */
  adjacentAssets: AssetRef[];
  missingLayerNames: string[];
  /** The accuracy of the offsets on the ground: the section's position and the worst record. */
  accuracyM: number;
}

/** The horizontal gap between two neighbours: between their walls, or else their centres. */
export interface Spacing {
  type: 'clearance' | 'centers';
  distanceM: number;
  accuracyM: number;
}

export function computeSpacing(left: Crossing, right: Crossing): Spacing {
  // An oblique section stretches offsets, so the gap is measured square to the lines.
  const centerDistanceM =
    (right.offsetM - left.offsetM) * Math.min(left.angleSine, right.angleSine);
  const accuracyM = Math.hypot(left.recordAccuracyM, right.recordAccuracyM);
  if (left.depth.diameterM === null || right.depth.diameterM === null) {
    return { type: 'centers', distanceM: centerDistanceM, accuracyM };
  }
  const radiiM = (left.depth.diameterM + right.depth.diameterM) / 2;
  return { type: 'clearance', distanceM: Math.max(0, centerDistanceM - radiiM), accuracyM };
}

export function computeCrossSection(
  layers: readonly LayerData[],
  line: SectionLine,
  groundPoint: GroundPoint | null,
  locale: string,
): CrossSection {
  const assetLayers = filterLayersByType(layers, ['polyline', 'point']);
  const intersectGeometry = createSectionIntersector(line);
  const searchRadiusM = line.widthM / 2 + 2 * ADJACENT_DISTANCE_M;
  const crossings: Crossing[] = [];
  const adjacentFeatures: LayerFeature[] = [];

  for (const { layer, features } of assetLayers) {
    const resolveSymbol = createSymbolResolver(layer.renderer);
    visitFeaturesNear(features, line.center, searchRadiusM, (feature) => {
      const { intersections, isAdjacent } = intersectGeometry(feature.geometry);
      if (isAdjacent && intersections.length === 0) adjacentFeatures.push({ layer, feature });
      for (const { offsetM, z, angleSine } of intersections) {
        const point = { ...getSectionPoint(line, offsetM), z };
        crossings.push({
          asset: createAssetRef({ layer, feature }, locale),
          offsetM,
          angleSine,
          depth: describeDepth(layer, feature, point, groundPoint),
          color: getDisplayColor(resolveSymbol(feature.attributes)),
          recordAccuracyM: layer.recordAccuracyM,
        });
      }
    });
  }

  const recordAccuracyM = Math.max(0, ...crossings.map((crossing) => crossing.recordAccuracyM));
  return {
    line,
    crossings: crossings.sort((left, right) => left.offsetM - right.offsetM),
    adjacentAssets: adjacentFeatures.map((hit) => createAssetRef(hit, locale)),
    missingLayerNames: listMissingLayerNames(assetLayers),
    accuracyM: Math.hypot(line.accuracyM, recordAccuracyM),
  };
}
