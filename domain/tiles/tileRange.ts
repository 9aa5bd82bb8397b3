import type { Feature } from '@/contract/features';
import type { Extent } from '@/contract/geometry';
import { computeGeometryExtent, splitAtAntimeridian } from '@/domain/geodesy/extents';

/** A tile is about 109 m high. A power of two keeps its edges exact in floating point. */
const TILES_PER_DEGREE = 1024;
export const TILE_COLUMN_COUNT = 360 * TILES_PER_DEGREE;
export const TILE_ROW_COUNT = 180 * TILES_PER_DEGREE;

/** A rectangle of tiles, as inclusive column and row indexes from 180° W and 90° S. */
export interface TileRange {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const WORLD_RANGE: TileRange = {
  west: 0,
  south: 0,
  east: TILE_COLUMN_COUNT - 1,
  north: TILE_ROW_COUNT - 1,
};

function computeTileIndex(offsetDeg: number, tileCount: number): number {
  return Math.max(0, Math.min(tileCount - 1, Math.floor(offsetDeg * TILES_PER_DEGREE)));
}

function convertToTileRange({ xmin, ymin, xmax, ymax }: Extent): TileRange {
  return {
    west: computeTileIndex(xmin + 180, TILE_COLUMN_COUNT),
    south: computeTileIndex(ymin + 90, TILE_ROW_COUNT),
    east: computeTileIndex(xmax + 180, TILE_COLUMN_COUNT),
    north: computeTileIndex(ymax + 90, TILE_ROW_COUNT),
  };
}

/** Returns the tiles that `extent` touches: one range, or two at the antimeridian. */
export function convertToTileRanges(extent: Extent): TileRange[] {
  return splitAtAntimeridian(extent).map(convertToTileRange);
}

/** Returns the tiles of the bounding box, so a long main is found far from its vertices. */
export function computeFeatureRange({ geometry }: Feature): TileRange {
  return convertToTileRange(computeGeometryExtent(geometry));
}

export function convertToExtent({ west, south, east, north }: TileRange): Extent {
  return {
    xmin: west / TILES_PER_DEGREE - 180,
    ymin: south / TILES_PER_DEGREE - 90,
    xmax: (east + 1) / TILES_PER_DEGREE - 180,
    ymax: (north + 1) / TILES_PER_DEGREE - 90,
  };
}

export function doRangesOverlap(first: TileRange, second: TileRange): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}

export function overlapsAnyRange(range: TileRange, ranges: TileRange[]): boolean {
  return ranges.some((other) => doRangesOverlap(range, other));
}

export function computeBoundingRange(first: TileRange, second: TileRange): TileRange {
  return {
    west: Math.min(first.west, second.west),
    south: Math.min(first.south, second.south),
    east: Math.max(first.east, second.east),
    north: Math.max(first.north, second.north),
  };
}

function intersectRanges(first: TileRange, second: TileRange): TileRange {
  return {
    west: Math.max(first.west, second.west),
    south: Math.max(first.south, second.south),
    east: Math.min(first.east, second.east),
    north: Math.min(first.north, second.north),
  };
}

function hasTiles({ west, south, east, north }: TileRange): boolean {
  return west <= east && south <= north;
}

/** Returns the parts of `ranges` inside `bounds`. */
export function clipRanges(ranges: TileRange[], bounds: TileRange): TileRange[] {
  return ranges.map((range) => intersectRanges(range, bounds)).filter(hasTiles);
}

function subtractRange(range: TileRange, removedRange: TileRange): TileRange[] {
  if (!doRangesOverlap(range, removedRange)) return [range];
  const overlap = intersectRanges(range, removedRange);
  return [
    { ...range, north: overlap.south - 1 },
    { ...range, south: overlap.north + 1 },
    { ...overlap, west: range.west, east: overlap.west - 1 },
    { ...overlap, west: overlap.east + 1, east: range.east },
  ].filter(hasTiles);
}

/** Returns the parts of `ranges` outside all of `removedRanges`. */
export function subtractRanges(ranges: TileRange[], removedRanges: TileRange[]): TileRange[] {
  return removedRanges.reduce(
    (remainder, removedRange) => remainder.flatMap((range) => subtractRange(range, removedRange)),
    ranges,
  );
}

export function containsRange(outerRange: TileRange, range: TileRange): boolean {
  return subtractRange(range, outerRange).length === 0;
}

export function selectFeaturesInRanges(
  features: readonly Feature[],
  ranges: TileRange[],
): Feature[] {
  return features.filter((feature) => overlapsAnyRange(computeFeatureRange(feature), ranges));
}
