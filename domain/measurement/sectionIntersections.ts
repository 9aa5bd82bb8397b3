import { listPaths, type Geometry, type Position } from '@/contract/geometry';
import { RADIANS_PER_DEGREE } from '@/domain/geodesy/angles';
import { createLocalFrame } from '@/domain/geodesy/localFrame';
import { interpolateZ } from '@/domain/geometry/geometryPoints';

import type { SectionLine } from './sectionLine';

/** An asset this near to the section is named even if it does not cross it. */
export const ADJACENT_DISTANCE_M = 1;
/** A vertex this near to the section lies on it, whatever the rounding of its coordinates. */
const VERTEX_TOLERANCE_M = 0.001;

/** A vertex in the section's frame: `offsetM` along the section and `aheadM` beyond it. */
interface SectionVertex {
  offsetM: number;
  aheadM: number;
  position: Position;
}

export interface Intersection {
  offsetM: number;
  z: number | null;
  /** The sine of the angle between the line and the section: 1 for a square crossing. */
  angleSine: number;
}

export interface SectionContact {
  intersections: Intersection[];
  isAdjacent: boolean;
}

function intersectSegment(start: SectionVertex, end: SectionVertex): Intersection | null {
  const deltaAheadM = end.aheadM - start.aheadM;
  if (start.aheadM * end.aheadM > 0 || deltaAheadM === 0) return null;
  const deltaOffsetM = end.offsetM - start.offsetM;
  const ratio = -start.aheadM / deltaAheadM;
  return {
    offsetM: start.offsetM + deltaOffsetM * ratio,
    z: interpolateZ(start.position, end.position, ratio),
    angleSine: Math.abs(deltaAheadM) / Math.hypot(deltaAheadM, deltaOffsetM),
  };
}

function isSameIntersection(current: Intersection, previous: Intersection | undefined): boolean {
  return (
    previous?.z === current.z && Math.abs(previous.offsetM - current.offsetM) < VERTEX_TOLERANCE_M
  );
}

/** Returns the offset at which the segment from `start` first enters the strip along the section. */
function findEntryOffsetM(start: SectionVertex, end: SectionVertex): number {
  const excessM = Math.abs(start.aheadM) - ADJACENT_DISTANCE_M;
  if (excessM <= 0) return start.offsetM;
  const ratio = excessM / Math.abs(end.aheadM - start.aheadM);
  return start.offsetM + (end.offsetM - start.offsetM) * ratio;
}

function isSegmentAdjacent(start: SectionVertex, end: SectionVertex, halfWidthM: number): boolean {
  if (Math.min(start.aheadM, end.aheadM) > ADJACENT_DISTANCE_M) return false;
  if (Math.max(start.aheadM, end.aheadM) < -ADJACENT_DISTANCE_M) return false;
  const offsetsM = [findEntryOffsetM(start, end), findEntryOffsetM(end, start)];
  const maxOffsetM = halfWidthM + ADJACENT_DISTANCE_M;
  return Math.min(...offsetsM) <= maxOffsetM && Math.max(...offsetsM) >= -maxOffsetM;
}

/** Creates a function that finds where a geometry crosses `line` and whether it comes near it. */
export function createSectionIntersector(
  line: SectionLine,
): (geometry: Geometry) => SectionContact {
  const frame = createLocalFrame(line.center);
  const sinFacing = Math.sin(line.facingDeg * RADIANS_PER_DEGREE);
  const cosFacing = Math.cos(line.facingDeg * RADIANS_PER_DEGREE);
  const halfWidthM = line.widthM / 2;

  function projectVertex(position: Position): SectionVertex {
    const { eastM, northM } = frame.convertToEnu({ lat: position[1], lon: position[0] });
    const aheadM = eastM * sinFacing + northM * cosFacing;
    const offsetM = eastM * cosFacing - northM * sinFacing;
    return { offsetM, aheadM: Math.abs(aheadM) < VERTEX_TOLERANCE_M ? 0 : aheadM, position };
  }

  return function intersectGeometry(geometry) {
    const intersections: Intersection[] = [];
    let isAdjacent = false;
    for (const path of listPaths(geometry)) {
      path.map(projectVertex).forEach((end, index, vertices) => {
        const start = vertices[Math.max(0, index - 1)];
        if (!isSegmentAdjacent(start, end, halfWidthM)) return;
        isAdjacent = true;
        const intersection = intersectSegment(start, end);
        if (!intersection || Math.abs(intersection.offsetM) > halfWidthM) return;
        // Both segments that meet at a vertex on the section report it.
        if (!isSameIntersection(intersection, intersections.at(-1)))
          intersections.push(intersection);
      });
    }
    return { intersections, isAdjacent };
  };
}
