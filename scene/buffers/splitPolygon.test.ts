import { ShapeUtils, Vector2 } from 'three';

import { createSeededRandom } from '@/dev/seededRandom';

import { splitPolygon } from './splitPolygon';

function createJaggedRing(
  center: Vector2,
  radiusM: number,
  vertexCount: number,
  random: () => number,
) {
  const phaseRad = random() * 7;
  return Array.from({ length: vertexCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / vertexCount;
    const distanceM = radiusM * (1 + 0.25 * Math.sin(7 * angleRad + phaseRad) + 0.1 * random());
    return new Vector2(Math.cos(angleRad), Math.sin(angleRad))
      .multiplyScalar(distanceM)
      .add(center);
  });
}

function computeArea(ring: Vector2[]) {
  return Math.abs(ShapeUtils.area(ring));
}

function computeTriangulatedArea([outline, ...holes]: Vector2[][]) {
  const triangles = ShapeUtils.triangulateShape(outline, holes);
  const vertices = [outline, ...holes].flat();
  return triangles.reduce(
    (sum, indices) => sum + computeArea(indices.map((index) => vertices[index])),
    0,
  );
}

it.each([1, 2, 3, 4, 5, 6])('keeps the area of jagged polygon %p with four holes', (seed) => {
  const random = createSeededRandom(seed);
  const outline = createJaggedRing(new Vector2(), 100, 2000, random);
  const holes = [
    new Vector2(0, 0),
    new Vector2(40, 5),
    new Vector2(-30, 30),
    new Vector2(3, -45),
  ].map((center) => createJaggedRing(center, 12, 300, random));
  const expectedArea = holes.reduce((area, hole) => area - computeArea(hole), computeArea(outline));

  const pieces = splitPolygon([outline, ...holes]);

  expect(pieces.length).toBeGreaterThan(10);
  expect(pieces.reduce((sum, piece) => sum + computeTriangulatedArea(piece), 0)).toBeCloseTo(
    expectedArea,
    4,
  );
});

it('ends on a ring that repeats one position', () => {
  expect(splitPolygon([Array.from({ length: 1000 }, () => new Vector2(3, 4))])).toHaveLength(1);
});
