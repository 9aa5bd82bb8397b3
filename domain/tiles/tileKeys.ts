import { TILE_COLUMN_COUNT, TILE_ROW_COUNT, type TileRange } from './tileRange';

// A hierarchical loose grid. A feature has exactly one key, however large it is: the cell of its
// south-west corner, on the first level where it extends at most one cell further east and north.

/** A cell of level n is 8^n tiles wide. One cell of the last level covers the world. */
const CELL_SIZES = Array.from({ length: 8 }, (_, level) => 8 ** level);
/** Beyond this many rows of cells, one scan across all of them replaces a seek for each row. */
const MAX_INTERVAL_COUNT_PER_LEVEL = 128;

/** The first and last key, inclusive. */
export type KeyInterval = [number, number];

function encodeKey(level: number, cellRow: number, cellColumn: number): number {
  return (level * TILE_ROW_COUNT + cellRow) * TILE_COLUMN_COUNT + cellColumn;
}

export function computeTileKey({ west, south, east, north }: TileRange): number {
  const span = Math.max(east - west, north - south);
  let level = 0;
  while (CELL_SIZES[level] < span) level++;
  const cellSize = CELL_SIZES[level];
  return encodeKey(level, Math.floor(south / cellSize), Math.floor(west / cellSize));
}

/** Returns disjoint intervals that hold the key of every feature whose tiles overlap `range`. */
export function listKeyIntervals(range: TileRange): KeyInterval[] {
  return CELL_SIZES.flatMap((cellSize, level): KeyInterval[] => {
    const west = Math.max(0, Math.floor(range.west / cellSize) - 1);
    const south = Math.max(0, Math.floor(range.south / cellSize) - 1);
    const east = Math.floor(range.east / cellSize);
    const north = Math.floor(range.north / cellSize);
    const rowCount = north - south + 1;
    if (rowCount > MAX_INTERVAL_COUNT_PER_LEVEL) {
      return [[encodeKey(level, south, west), encodeKey(level, north, east)]];
    }
    return Array.from({ length: rowCount }, (_, index) => [
      encodeKey(level, south + index, west),
      encodeKey(level, south + index, east),
    ]);
  });
}
