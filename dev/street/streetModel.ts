import { createSeededRandom } from '../seededRandom';

/** Metres to the right of, ahead of and above the start position. */
export type StreetPoint = [number, number, number];

export interface Face {
  color: string;
  points: StreetPoint[];
}

export interface Building {
  center: StreetPoint;
  /** Each wall is followed by its windows. Faces wind counter-clockwise seen from outside. */
  faces: Face[];
}

export interface StreetModel {
  /** In painting order. */
  groundFaces: Face[];
  buildings: Building[];
}

const BLOCK_SIZE_M = 100;
const BLOCK_INDICES = [-3, -2, -1, 0, 1, 2, 3];
const EXTENT_M = 400;
const STOREY_HEIGHT_M = 3.2;
const WALL_COLORS = [
  ['#cdbfa9', '#b3a691'],
  ['#d2a184', '#b5886d'],
  ['#e0cdac', '#c4b294'],
  ['#b0aca4', '#98948d'],
];
const STREET_STRIPS = [
  { halfWidthM: 6.5, color: '#aaa79e' },
  { halfWidthM: 4.65, color: '#c6c3ba' },
  { halfWidthM: 4.5, color: '#55565a' },
];

function createGroundRectangle(
  color: string,
  [centerX, centerY]: number[],
  [halfWidthM, halfLengthM]: number[],
): Face {
  return {
    color,
    points: [
      [centerX - halfWidthM, centerY - halfLengthM, 0],
      [centerX + halfWidthM, centerY - halfLengthM, 0],
      [centerX + halfWidthM, centerY + halfLengthM, 0],
      [centerX - halfWidthM, centerY + halfLengthM, 0],
    ],
  };
}

function createStreetFaces(): Face[] {
  return STREET_STRIPS.flatMap(({ halfWidthM, color }) =>
    BLOCK_INDICES.flatMap((index) => [
      createGroundRectangle(color, [index * BLOCK_SIZE_M, 0], [halfWidthM, EXTENT_M]),
      createGroundRectangle(color, [0, (index + 0.5) * BLOCK_SIZE_M], [EXTENT_M, halfWidthM]),
    ]),
  );
}

/** Paving joints and a crossing on the first street, which make walking visible. */
function createSurfaceDetails(): Face[] {
  const faces: Face[] = [];
  for (let y = -42; y <= 42; y += 2) {
    faces.push(
      ...[-5.58, 5.58].map((x) => createGroundRectangle('#96938b', [x, y], [0.92, 0.025])),
    );
  }
  for (let x = -3.6; x < 4; x += 1.2) {
    faces.push(...[-41, 41].map((y) => createGroundRectangle('#d9d8d2', [x, y], [0.3, 1.5])));
  }
  return faces;
}

function createWall(
  start: StreetPoint,
  end: StreetPoint,
  storeyCount: number,
  color: string,
): Face[] {
  function createPanel(panelColor: string, [from, to]: number[], [bottomM, topM]: number[]): Face {
    const getPoint = (ratio: number, heightM: number): StreetPoint => [
      start[0] + (end[0] - start[0]) * ratio,
      start[1] + (end[1] - start[1]) * ratio,
      heightM,
    ];
    return {
      color: panelColor,
      points: [
        getPoint(from, bottomM),
        getPoint(to, bottomM),
        getPoint(to, topM),
        getPoint(from, topM),
      ],
    };
  }

  const faces = [createPanel(color, [0, 1], [0, storeyCount * STOREY_HEIGHT_M + 0.6])];
  for (let storeyIndex = 0; storeyIndex < storeyCount; storeyIndex++) {
    const sillM = storeyIndex * STOREY_HEIGHT_M + 1;
    for (const from of [0.1, 0.32, 0.56, 0.78]) {
      faces.push(createPanel('#6f7f8a', [from, from + 0.12], [sillM, sillM + 1.6]));
    }
  }
  return faces;
}

function createBuilding(centerX: number, centerY: number, random: () => number): Building {
  const corners = createGroundRectangle('', [centerX, centerY], [6, 6.5]).points;
  const colors = WALL_COLORS[Math.floor(random() * WALL_COLORS.length)];
  const storeyCount = 2 + Math.floor(random() * 2);
  return {
    center: [centerX, centerY, 0],
    faces: corners.flatMap((corner, index) =>
      createWall(corner, corners[(index + 1) % 4], storeyCount, colors[index % 2]),
    ),
  };
}

function createBuildings(): Building[] {
  const random = createSeededRandom(7);
  return BLOCK_INDICES.flatMap((columnIndex) =>
    BLOCK_INDICES.flatMap((rowIndex) =>
      [-16, 16].flatMap((x) =>
        [-32, -16, 0, 16, 32].map((y) =>
          createBuilding(columnIndex * BLOCK_SIZE_M + x, rowIndex * BLOCK_SIZE_M + y, random),
        ),
      ),
    ),
  );
}

/** The street grid that the sample district's networks follow. */
export function createStreetModel(): StreetModel {
  const grass = createGroundRectangle('#7a8b5c', [0, 0], [50_000, 50_000]);
  return {
    groundFaces: [grass, ...createStreetFaces(), ...createSurfaceDetails()],
    buildings: createBuildings(),
  };
}
