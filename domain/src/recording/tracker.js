import { sortBy } from '../collections/collections.js';
import { findSegmentIndex } from './openRun.js';
import { addTrackFix, buildTrack } from './track.js';

/** A tracker holds the fixes of an open run and their `track`. `storedFixes` are in time order. */
export function createTracker(storedFixes = []) {
  return {
    fixesByTime: new Map(storedFixes.map((fix) => [fix.timestampMs, fix])),
    lastTimestampMs: storedFixes.at(-1)?.timestampMs ?? 0,
    track: buildTrack(storedFixes),
  };
}

/**
 * Changes `tracker`, and returns those of `fixes` that are new and within the run, each with its
 * `segmentIndex`. A fix that is older than one added before rebuilds the track.
 */
export function trackFixes(tracker, openRun, fixes) {
  const newFixes = [];
  for (const fix of sortBy(fixes, ({ timestampMs }) => timestampMs)) {
    const segmentIndex = findSegmentIndex(openRun, fix.timestampMs);
    if (segmentIndex === -1 || tracker.fixesByTime.has(fix.timestampMs)) continue;
    newFixes.push({ ...fix, segmentIndex });
    tracker.fixesByTime.set(fix.timestampMs, newFixes.at(-1));
  }
  if (newFixes.length === 0) return newFixes;

  const isInOrder = newFixes[0].timestampMs > tracker.lastTimestampMs;
  if (isInOrder) newFixes.forEach((fix) => addTrackFix(tracker.track, fix));
  else tracker.track = buildTrack([...tracker.fixesByTime.values()]);
  tracker.lastTimestampMs = Math.max(tracker.lastTimestampMs, newFixes.at(-1).timestampMs);
  return newFixes;
}
