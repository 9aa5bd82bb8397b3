/** `npm test` runs a seeded sample. Set `FUZZ_RUN_COUNT` and `FUZZ_SEED` for a long run. */
export const FUZZ_PARAMETERS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 300),
};
