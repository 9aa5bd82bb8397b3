import fc from 'fast-check';

import type { Feature } from '@/contract/features';
import { convertToExtent, WORLD_RANGE, type TileRange } from '@/domain/tiles/tileRange';
import { buildFeature } from '@/test/builders/layerBuilders';
import { getAccountScope } from '@/test/support/getAccountScope';
import { buildValves, createMapFixture, listObjectIds } from '@/test/support/mapFixture';

import { createFeatureRepository, type CacheLimits } from './featureRepository';
import { DeletedSnapshotError } from './featureRows';

async function openRepository(limits?: CacheLimits) {
  const fixture = await createMapFixture();
  const { database } = getAccountScope(fixture.getApp());
  const repository = createFeatureRepository(database, limits);
  return {
    fixture,
    repository,
    saveSnapshot: (range: TileRange, features: Feature[]) =>
      repository.saveSnapshot(
        { webMapId: 'map', layerId: 'layer', range, fetchedAt: '2027-01-08' },
        { features, nextCursor: null, omittedFeatureCount: 0 },
      ),
    readFeatures: (snapshotId: number, range: TileRange, excludedRanges: TileRange[] = []) =>
      repository.readFeatures({ snapshotId, ranges: [range], excludedRanges, maxCount: 1000 }),
  };
}

function buildTile(column: number): TileRange {
  return { west: column, east: column, south: 0, north: 0 };
}

/** Builds a line from the centre of the south-west tile to the centre of the north-east tile. */
function buildDiagonal(range: TileRange, objectId: number): Feature {
  const { xmin, ymin, xmax, ymax } = convertToExtent(range);
  const coordinates = [
    [xmin + 0.0005, ymin + 0.0005],
    [xmax - 0.0005, ymax - 0.0005],
  ];
  return buildFeature({ objectId, geometry: { type: 'LineString', coordinates } });
}

function areDisjoint(first: TileRange, second: TileRange): boolean {
  return (
    Math.max(first.west, second.west) > Math.min(first.east, second.east) ||
    Math.max(first.south, second.south) > Math.min(first.north, second.north)
  );
}

it('finds the same features as a scan, at every size of feature and of view', async () => {
  const { saveSnapshot, readFeatures } = await openRepository();
  const sizeArbitrary = fc.oneof(fc.nat(2), fc.nat(20), fc.nat(600), fc.nat(40_000));
  const rangeArbitrary = fc
    .tuple(sizeArbitrary, sizeArbitrary, sizeArbitrary, sizeArbitrary)
    .map(([westOffset, southOffset, width, height]) => {
      const [west, south] = [65_540 - westOffset, 65_540 - southOffset];
      return { west, south, east: west + width, north: south + height };
    });
  const featureRanges = fc.sample(rangeArbitrary, { seed: 1, numRuns: 900 });
  const snapshotId = await saveSnapshot(WORLD_RANGE, featureRanges.map(buildDiagonal));

  const property = fc.asyncProperty(rangeArbitrary, rangeArbitrary, async (view, excluded) => {
    const features = await readFeatures(snapshotId, view, [excluded]);

    const expectedIds = featureRanges.flatMap((range, index) =>
      !areDisjoint(range, view) && areDisjoint(range, excluded) ? [index] : [],
    );
    expect(listObjectIds({ features })).toEqual(expectedIds);
  });

  await fc.assert(property, { seed: 2, numRuns: 200 });
});

it('rejects a read of a replaced snapshot instead of returning no features', async () => {
  const { saveSnapshot, readFeatures } = await openRepository();
  const replacedId = await saveSnapshot(WORLD_RANGE, buildValves(2));

  await saveSnapshot(WORLD_RANGE, buildValves(3));

  await expect(readFeatures(replacedId, WORLD_RANGE)).rejects.toThrow(DeletedSnapshotError);
});

it.each<[string, CacheLimits]>([
  ['byte', { maxByteCount: 50_000, maxSnapshotCount: 100 }],
  ['snapshot', { maxByteCount: 1e9, maxSnapshotCount: 2 }],
])('evicts the oldest snapshots over the %s limit', async (_title, limits) => {
  const { repository, saveSnapshot } = await openRepository(limits);

  // Each snapshot has about 20 kB.
  for (const column of [1, 2, 3, 4]) await saveSnapshot(buildTile(column), buildValves(100));

  const snapshots = await repository.listSnapshots('layer', WORLD_RANGE);
  expect(snapshots.map(({ range }) => range.west)).toEqual([4, 3]);
});

it('never evicts a package', async () => {
  const { fixture, repository, saveSnapshot } = await openRepository({
    maxByteCount: 1,
    maxSnapshotCount: 1,
  });
  await fixture.downloadPackage();
  fixture.setAirplaneMode(true);

  await saveSnapshot(WORLD_RANGE, buildValves(1));
  await repository.deleteOrphanedFeatures();

  expect(listObjectIds((await fixture.loadLayers())[0])).toEqual([1, 2, 3]);
});
