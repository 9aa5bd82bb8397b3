import { runWorkingDay } from './workingDay/runWorkingDay';

// A small browsing cache makes eviction part of every day.
jest.mock('@/repositories/maps/featureRepository', () => {
  const actual = jest.requireActual('@/repositories/maps/featureRepository');
  const limits = { maxByteCount: 1_000_000, maxSnapshotCount: 6 };
  return {
    ...actual,
    createFeatureRepository: (database) => actual.createFeatureRepository(database, limits),
  };
});

// Drawing one picture costs the fake portal more than a day's other requests.
jest.mock('@/dev/portal/formats/drawThumbnail', () => ({
  drawThumbnail: async () => Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
}));

const FIRST_SEED = Number(process.env.FAULT_SEED ?? 1);
const DAY_COUNT = Number(process.env.FAULT_DAY_COUNT ?? 20);
const SEEDS = Array.from({ length: DAY_COUNT }, (_, dayIndex) => FIRST_SEED + dayIndex);

it.each(SEEDS)('keeps every guarantee through a working day with faults (seed %i)', (seed) =>
  runWorkingDay(seed),
);
