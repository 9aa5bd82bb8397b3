import type { Feature } from '@/contract/features';
import { listPaths, type Geometry, type Position } from '@/contract/geometry';
import { getGeometryType } from '@/domain/geometry/geometryType';

/** Paths of one kind. `featureIndices` gives the feature of each path. */
export interface PathGroup {
  paths: Position[][];
  featureIndices: number[];
  vertexCount: number;
}

export type PathGroups = Record<'points' | 'lines' | 'rings', PathGroup>;

function createGroup(): PathGroup {
  return { paths: [], featureIndices: [], vertexCount: 0 };
}

function addPath(group: PathGroup, path: Position[], featureIndex: number): void {
  group.paths.push(path);
  group.featureIndices.push(featureIndex);
  group.vertexCount += path.length;
}

/** A path of one vertex becomes a segment of no length, which is drawn as a dot. */
function closePath(path: Position[]): Position[] {
  const last = path[path.length - 1];
  const isClosed = path.length > 1 && path[0][0] === last[0] && path[0][1] === last[1];
  return isClosed ? path : [...path, path[0]];
}

function addGeometry(groups: PathGroups, geometry: Geometry, featureIndex: number): void {
  const geometryType = getGeometryType(geometry);
  for (const path of listPaths(geometry)) {
    if (path.length === 0) continue;
    if (geometryType === 'point') addPath(groups.points, path, featureIndex);
    else if (geometryType === 'polygon') addPath(groups.rings, closePath(path), featureIndex);
    else addPath(groups.lines, path.length > 1 ? path : closePath(path), featureIndex);
  }
}

/** Groups by each feature's own geometry, so one that contradicts its layer's type is drawn too. */
export function groupPaths(features: readonly Feature[]): PathGroups {
  const groups = { points: createGroup(), lines: createGroup(), rings: createGroup() };
  for (let featureIndex = 0; featureIndex < features.length; featureIndex++) {
    const { geometry } = features[featureIndex];
    // Most features are plain lines, which need none of the general case's allocations.
    const isPlainLine = geometry.type === 'LineString' && geometry.coordinates.length > 1;
    if (isPlainLine) addPath(groups.lines, geometry.coordinates, featureIndex);
    else addGeometry(groups, geometry, featureIndex);
  }
  return groups;
}
