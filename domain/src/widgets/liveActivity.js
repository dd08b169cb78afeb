import { describeRunActivity } from './runActivity.js';
import { describeWorkoutActivity } from './workoutActivity.js';

const EXPIRED_FIGURE = { label: 'open the app', value: '–:––' };

/**
 * Returns what the lock screen shows for the open run in `recording`, else for the workout in
 * progress, else null. Beside its texts, the content has:
 *   figure       `{ label }` with a fixed `value`, or with a `startMs` from which the system counts
 *                up, or also with an `endMs` to which it counts down
 *   stats        `{ value, unit }` for a run's distance and pace
 *   progress     a fraction, or null
 *   staleFigure  replaces `figure` at `staleAtMs`, when the app may be suspended
 *   expiresAtMs  when the content should go, unless the app has replaced it
 *   needsBackgroundExecution  true if the app must keep running to play cues
 */
export function describeLiveActivity({ records, restTimer, recording, now }) {
  const content =
    describeRunActivity(recording, now) ?? describeWorkoutActivity({ records, restTimer, now });
  return content && { staleAtMs: content.expiresAtMs, staleFigure: EXPIRED_FIGURE, ...content };
}

/** Returns the `{ subtitle, title, body }` of `content`. Android draws a running timer after the subtitle. */
export function describeOngoingNotification({ heading, title, detail, stats, figure }) {
  const figureText = figure.value ? `${figure.value} ${figure.label}` : figure.label;
  const statTexts = stats.map(({ value, unit }) => `${value} ${unit}`);
  return {
    subtitle: `${heading} · ${figureText}`,
    title,
    body: [...statTexts, detail].join(' · '),
  };
}
