import type { Feature } from '@/contract/features';
import type { Geometry, Position } from '@/contract/geometry';
import { listPaths } from '@/domain/measurement/geometryPaths';

/** Paths of one kind. `featureIndices` gives the feature of each path. */
export interface PathGroup {
  paths: Position[][];
  featureIndices: number[];
  vertexCount: number;
}

export type PathGroups = Record<'points' | 'lines' | 'rings', PathGroup>;

const GROUP_NAMES: Record<Geometry['type'], keyof PathGroups> = {
  Point: 'points',
  MultiPoint: 'points',
  LineString: 'lines',
  MultiLineString: 'lines',
  Polygon: 'rings',
  MultiPolygon: 'rings',
};

function createGroup(): PathGroup {
  return { paths: [], featureIndices: [], vertexCount: 0 };
}

function isClosed(path: Position[]): boolean {
  const last = path[path.length - 1];
  return path[0][0] === last[0] && path[0][1] === last[1];
}

/** Groups by each feature's own geometry, so one that contradicts its layer's type is drawn too. */
export function groupPaths(features: readonly Feature[]): PathGroups {
  const groups = { points: createGroup(), lines: createGroup(), rings: createGroup() };
  for (let featureIndex = 0; featureIndex < features.length; featureIndex++) {
    const { geometry } = features[featureIndex];
    const groupName = GROUP_NAMES[geometry.type];
    const group = groups[groupName];
    const paths = listPaths(geometry);
    for (let pathIndex = 0; pathIndex < paths.length; pathIndex++) {
      let path = paths[pathIndex];
      if (path.length === 0) continue;
      const isOpenRing = groupName === 'rings' && !isClosed(path);
      const isSingleVertexLine = groupName !== 'points' && path.length === 1;
      if (isOpenRing || isSingleVertexLine) path = [...path, path[0]];
      group.paths.push(path);
      group.featureIndices.push(featureIndex);
      group.vertexCount += path.length;
    }
  }
  return groups;
}
