/** fast-check options. `PROPERTY_RUNS` raises the number of runs for a longer search. */
export function getPropertyOptions(defaultRunCount) {
  return { seed: 1642, numRuns: Number(process.env.PROPERTY_RUNS ?? defaultRunCount) };
}
