import { BufferGeometry, CylinderGeometry, Float32BufferAttribute, PlaneGeometry } from 'three';

const SHAFT_SIDE_COUNT = 24;

/** Counter-clockwise from outside. Bits 0, 1 and 2 of a corner's index select +x, +y and +z. */
const BOX_FACES = [
  [0, 4, 6, 2],
  [1, 3, 7, 5],
  [0, 1, 5, 4],
  [2, 6, 7, 3],
  [0, 2, 3, 1],
  [4, 5, 7, 6],
];

/** A cube from -1 to 1 with 8 vertices, where three's `BoxGeometry` has 24. */
export function createBoxShape(): BufferGeometry {
  const corners = Array.from({ length: 8 }, (_, index) =>
    [1, 2, 4].map((bit) => (index & bit ? 1 : -1)),
  );
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(corners.flat(), 3))
    .setIndex(BOX_FACES.flatMap((face) => [0, 1, 2, 0, 2, 3].map((index) => face[index])));
}

/** A square from -1 to 1. */
export function createQuadShape(): BufferGeometry {
  return new PlaneGeometry(2, 2).deleteAttribute('normal').deleteAttribute('uv');
}

/** An open cylinder of radius 1 around the z axis, from -0.5 to 0.5. */
export function createShaftShape(): BufferGeometry {
  return new CylinderGeometry(1, 1, 1, SHAFT_SIDE_COUNT, 1, true).rotateX(Math.PI / 2);
}
