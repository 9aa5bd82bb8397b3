import { Vector2, Vector3, type Ray } from 'three';

import { MAX_RELATIVE_Z_M } from '@/domain/depth/depthRules';
import { DIAMETER_RANGE_M } from '@/domain/depth/readLengthAttribute';

import { ALONG_OFFSET, PATH_STRIDE, POINT_STRIDE } from '../buffers/vertexLayouts';
import type { ViewCamera } from '../ViewCamera';

/** `eastM × x + northM × y + z` is positive outside this edge of a corridor. */
type CorridorEdge = Vector3;

/**
 * The strip of ground, seen from above, outside which nothing is near a ray at any height. It
 * rejects most records with a few multiplications.
 */
export interface PickCorridor {
  left: CorridorEdge;
  right: CorridorEdge;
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
  halfWidth.z += radiusPx * camera.pixelScale.x + DIAMETER_RANGE_M.max / 2;

  return {
    left: sideDistance.clone().sub(halfWidth),
    right: sideDistance.negate().sub(halfWidth),
  };
}

/** Returns the offset of the first record of each segment that may touch `corridor`. */
export function findSegmentsInCorridor(records: Float32Array, corridor: PickCorridor): number[] {
  const { x: leftX, y: leftY, z: leftZ } = corridor.left;
  const { x: rightX, y: rightY, z: rightZ } = corridor.right;
  const { length } = records;
  const offsets: number[] = [];
  let wasLeft = false;
  let wasRight = false;
  for (let offset = PATH_STRIDE; offset < length; offset += PATH_STRIDE) {
    const eastM = records[offset];
    const northM = records[offset + 1];
    const isLeft = eastM * leftX + northM * leftY + leftZ > 0;
    const isRight = eastM * rightX + northM * rightY + rightZ > 0;
    const isOutside = (isLeft && wasLeft) || (isRight && wasRight);
    if (!isOutside && records[offset + ALONG_OFFSET] > 0) offsets.push(offset - PATH_STRIDE);
    wasLeft = isLeft;
    wasRight = isRight;
  }
  return offsets;
}

export function findPointsInCorridor(records: Float32Array, corridor: PickCorridor): number[] {
  const position = new Vector3();
  const offsets: number[] = [];
  for (let offset = 0; offset < records.length; offset += POINT_STRIDE) {
    position.set(records[offset], records[offset + 1], 1);
    if (position.dot(corridor.left) <= 0 && position.dot(corridor.right) <= 0) offsets.push(offset);
  }
  return offsets;
}
