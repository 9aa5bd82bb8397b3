import { Vector2, Vector3, type Plane, type Ray } from 'three';

import { MAX_RELATIVE_Z_M } from '@/domain/depth/depthRules';
import { DIAMETER_RANGE_M } from '@/domain/depth/readLengthAttribute';

import type { PathRecords } from '../buffers/buildPathRecords';
import { ALONG_OFFSET, FIELD_OFFSETS, PATH_STRIDE, POINT_STRIDE } from '../buffers/vertexLayouts';
import type { ViewCamera } from '../cameras/ViewCamera';

/** `eastM × x + northM × y + z` is the distance in metres outside this edge of a corridor. */
type CorridorEdge = Vector3;

/**
 * The strip of ground, seen from above, outside which nothing is near a ray at any height. It
 * rejects most records with a few multiplications.
 */
export interface PickCorridor {
  left: CorridorEdge;
  right: CorridorEdge;
}

const MAX_RADIUS_M = DIAMETER_RANGE_M.max / 2;

function normalizeEdge(edge: Vector3): CorridorEdge {
  return edge.divideScalar(Math.hypot(edge.x, edge.y));
}

export function createPickCorridor(ray: Ray, camera: ViewCamera, radiusPx: number): PickCorridor {
  const { origin, direction } = ray;
  const bearingRad = Math.atan2(direction.y, direction.x);
  const normal = new Vector2(-Math.sin(bearingRad), Math.cos(bearingRad));
  const sideDistance = new Vector3(normal.x, normal.y, -normal.x * origin.x - normal.y * origin.y);

  // The half width is linear in the ground position, as is the greatest view depth above it.
  const forward = new Vector3(0, 0, -1).applyQuaternion(camera.quaternion);
  const depthAtOriginM = Math.abs(forward.z) * MAX_RELATIVE_Z_M - forward.dot(camera.position);
  const halfWidth = new Vector3(forward.x, forward.y, depthAtOriginM);
  halfWidth.multiplyScalar(radiusPx * camera.pixelScale.y);
  halfWidth.z += radiusPx * camera.pixelScale.x;

  return {
    left: normalizeEdge(sideDistance.clone().sub(halfWidth)),
    right: normalizeEdge(sideDistance.negate().sub(halfWidth)),
  };
}

/** Returns the edge beyond which every tube with its axis at `minHeightM` or higher is above `plane`. */
export function createFarEdge(
  { normal, constant }: Plane,
  minHeightM: number,
  maxRadiusM: number,
): CorridorEdge {
  // A plane that faces down, past the user's feet, has no such edge.
  const gapAtOriginM = normal.z < 0 ? -Infinity : constant + minHeightM * normal.z - maxRadiusM;
  return normalizeEdge(new Vector3(normal.x, normal.y, gapAtOriginM));
}

/** Returns the indices of the paths that may touch `corridor`. */
function findPathsInCorridor(
  { records, lastOffsets, maxRadiusM }: PathRecords,
  corridor: PickCorridor,
  farEdge: CorridorEdge,
): number[] {
  const { x: leftX, y: leftY, z: leftZ } = corridor.left;
  const { x: rightX, y: rightY, z: rightZ } = corridor.right;
  const { x: farX, y: farY, z: farZ } = farEdge;
  const leftLimitM = maxRadiusM - leftZ;
  const rightLimitM = maxRadiusM - rightZ;
  const pathIndices: number[] = [];
  for (let index = 0, { length } = lastOffsets; index < length; index++) {
    // No part of a path is further from its last vertex than its length.
    const offset = lastOffsets[index];
    const eastM = records[offset];
    const northM = records[offset + 1];
    const lengthM = records[offset + ALONG_OFFSET];
    if (eastM * leftX + northM * leftY - lengthM > leftLimitM) continue;
    if (eastM * rightX + northM * rightY - lengthM > rightLimitM) continue;
    if (eastM * farX + northM * farY + farZ > lengthM) continue;
    pathIndices.push(index);
  }
  return pathIndices;
}

/** Returns the offset of the first record of each segment that may touch `corridor`. */
export function findSegmentsInCorridor(
  paths: PathRecords,
  corridor: PickCorridor,
  farEdge: CorridorEdge,
): number[] {
  const { records, lastOffsets } = paths;
  const { x: leftX, y: leftY, z: leftZ } = corridor.left;
  const { x: rightX, y: rightY, z: rightZ } = corridor.right;
  const offsets: number[] = [];
  for (const pathIndex of findPathsInCorridor(paths, corridor, farEdge)) {
    const firstOffset = (pathIndex === 0 ? 0 : lastOffsets[pathIndex - 1]) + PATH_STRIDE;
    const lastOffset = lastOffsets[pathIndex];
    const radiusM = records[firstOffset + FIELD_OFFSETS.radiusM];
    let wasLeft = false;
    let wasRight = false;
    for (let offset = firstOffset; offset <= lastOffset; offset += PATH_STRIDE) {
      const eastM = records[offset];
      const northM = records[offset + 1];
      const isLeft = eastM * leftX + northM * leftY + leftZ > radiusM;
      const isRight = eastM * rightX + northM * rightY + rightZ > radiusM;
      const isOutside = (isLeft && wasLeft) || (isRight && wasRight);
      if (!isOutside && offset > firstOffset) offsets.push(offset - PATH_STRIDE);
      wasLeft = isLeft;
      wasRight = isRight;
    }
  }
  return offsets;
}

export function findPointsInCorridor(
  records: Float32Array,
  { left, right }: PickCorridor,
): number[] {
  const position = new Vector3();
  const offsets: number[] = [];
  for (let offset = 0; offset < records.length; offset += POINT_STRIDE) {
    position.set(records[offset], records[offset + 1], 1);
    if (position.dot(left) <= MAX_RADIUS_M && position.dot(right) <= MAX_RADIUS_M)
      offsets.push(offset);
  }
  return offsets;
}
