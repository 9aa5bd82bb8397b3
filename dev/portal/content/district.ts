import { BLOCK_LENGTH_M, type StreetBlock } from '@/domain/demo/streetBlock';

import { createSeededRandom } from '../../seededRandom';
import type { OrientedPosition } from './portalMap';

/** The middle of Main Street, halfway between two intersections. */
export const DISTRICT_CENTER: OrientedPosition = { lat: 49.888, lon: -119.496, headingDeg: 0 };

const DISTRICT_SEED = 1;
const TRUNK_AVENUE = 'Seventh Avenue';

const STREET_NAMES = 'Lakeshore Alder Birch Cedar Dock Main Orchard Pine Quarry Rowan Spruce';
const AVENUE_NAMES = 'First Second Third Fourth Fifth Sixth Seventh Eighth Ninth Tenth';

/** Streets run north, and are listed from west to east. */
const STREETS = STREET_NAMES.split(' ').map((name, index) => ({
  streetName: `${name} Street`,
  eastM: -500 + index * BLOCK_LENGTH_M,
}));

/** Avenues run east, and are listed from south to north. */
const AVENUES = AVENUE_NAMES.split(' ').map((name, index) => ({
  avenueName: `${name} Avenue`,
  northM: -450 + index * BLOCK_LENGTH_M,
}));

export const INTERSECTIONS = STREETS.flatMap((street) =>
  AVENUES.map((avenue) => ({ ...street, ...avenue })),
);

type BlockHistory = Pick<StreetBlock, 'installedAtMs' | 'inspectedAtMs' | 'extraDepthM'>;

/** Fixed, so that tests know the records at `DISTRICT_CENTER`. */
const MAIN_STREET_HISTORY: BlockHistory = {
  installedAtMs: Date.UTC(1998, 5, 12),
  inspectedAtMs: null,
  extraDepthM: 0,
};

function createHistory(random: () => number): BlockHistory {
  const pickInteger = (count: number): number => Math.floor(random() * count);
  return {
    installedAtMs: Date.UTC(1958 + pickInteger(62), 3 + pickInteger(7), 1 + pickInteger(28)),
    inspectedAtMs: random() < 0.7 ? Date.UTC(2021, 0, 1 + pickInteger(1800)) : null,
    extraDepthM: pickInteger(5) * 0.05,
  };
}

function isIntersection(eastM: number, northM: number): boolean {
  return INTERSECTIONS.some((other) => other.eastM === eastM && other.northM === northM);
}

/** Creates the same grid of about 1 km by 1 km on every call. */
export function createDistrictBlocks(): StreetBlock[] {
  const random = createSeededRandom(DISTRICT_SEED);
  return INTERSECTIONS.flatMap(({ eastM, northM, streetName, avenueName }, intersectionIndex) => {
    const directions: StreetBlock['direction'][] = [];
    if (isIntersection(eastM, northM + BLOCK_LENGTH_M)) directions.push('north');
    if (isIntersection(eastM + BLOCK_LENGTH_M, northM)) directions.push('east');

    return directions.map((direction, directionIndex) => {
      const name = direction === 'north' ? streetName : avenueName;
      const isMainStreet = name === 'Main Street';
      return {
        blockNumber: 100 + intersectionIndex * 2 + directionIndex,
        streetName: name,
        direction,
        start: { eastM, northM },
        hasIntersectionAssets: directionIndex === 0,
        manholeStationM: 60,
        hasEasement: isMainStreet || name === TRUNK_AVENUE || random() < 0.15,
        isTrunkRoute: name === TRUNK_AVENUE,
        ...(isMainStreet ? MAIN_STREET_HISTORY : createHistory(random)),
      };
    });
  });
}
