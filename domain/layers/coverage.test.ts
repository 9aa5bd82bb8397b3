import fc from 'fast-check';

import type { TileRange } from '@/domain/tiles/tileRange';

import { planReads, type Snapshot } from './coverage';

const rangeArbitrary = fc
  .tuple(fc.nat(8), fc.nat(8), fc.nat(6), fc.nat(6))
  .map(([west, south, width, height]) => ({
    west,
    south,
    east: west + width,
    north: south + height,
  }));

function buildSnapshot(range: TileRange, overrides: Partial<Snapshot> = {}): Snapshot {
  return {
    range,
    bounds: range,
    fetchedAt: '2027-01-08',
    omittedFeatureCount: 0,
    sequenceNumber: 1,
    verifiedThrough: null,
    ...overrides,
  };
}

function buildColumns(west: number, east: number): TileRange {
  return { west, east, south: 0, north: 0 };
}

function listTiles({ west, south, east, north }: TileRange): string[] {
  const tiles = [];
  for (let column = west; column <= east; column++) {
    for (let row = south; row <= north; row++) tiles.push(`${column},${row}`);
  }
  return tiles;
}

it('assigns every tile exactly once, to the newest snapshot that has it', () => {
  const property = fc.property(rangeArbitrary, fc.array(rangeArbitrary), (view, ranges) => {
    const snapshots = ranges.map((range) => buildSnapshot(range));

    const { reads, coverage } = planReads([view], snapshots);

    const assignments = [
      ...reads.flatMap((read) =>
        read.ranges.flatMap(listTiles).map((tile) => `${tile}:${snapshots.indexOf(read.snapshot)}`),
      ),
      ...coverage.uncoveredRanges.flatMap(listTiles).map((tile) => `${tile}:-1`),
    ];
    const expected = listTiles(view).map(
      (tile) => `${tile}:${ranges.findIndex((range) => listTiles(range).includes(tile))}`,
    );
    expect(assignments.sort()).toEqual(expected.sort());
  });

  fc.assert(property, { seed: 1 });
});

it('reports the time of the oldest snapshot that supplies a tile', () => {
  const snapshots = [
    buildSnapshot(buildColumns(0, 1), { fetchedAt: '2027-01-08' }),
    buildSnapshot(buildColumns(1, 3), { fetchedAt: '2027-01-05' }),
    buildSnapshot(buildColumns(0, 3), { fetchedAt: '2027-01-01' }),
  ];

  expect(planReads([buildColumns(0, 3)], snapshots).coverage.fetchedAt).toBe('2027-01-05');
});

it('reads a main that extends beyond its snapshot, without counting its tiles as covered', () => {
  const view = buildColumns(5, 6);

  const { reads, coverage } = planReads(
    [view],
    [buildSnapshot(buildColumns(0, 1), { bounds: buildColumns(0, 9) })],
  );

  expect(reads).toMatchObject([{ ranges: [view] }]);
  expect(coverage).toMatchObject({ uncoveredRanges: [view], fetchedAt: null });
});
