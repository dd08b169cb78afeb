const MAX_RECENT_RUN_COUNT = 5;

/** Returns the latest done ones of `runs` (in date order), newest first, without `excludedRuns`. */
export function listRecentRuns(runs, excludedRuns) {
  return runs
    .filter((run) => run.state === 'done' && !excludedRuns.includes(run))
    .slice(-MAX_RECENT_RUN_COUNT)
    .reverse();
}
