import { DARK_COLORS, GRADIENTS, createTint } from '../../theme/colors.js';

// A widget looks like Today's card and a live activity like the dark theme, in either appearance.

const OVERLAY_OPACITY = 0.14;

function createTone(gradient, text) {
  return { gradient, text, overlay: createTint(text, OVERLAY_OPACITY) };
}

export const WIDGET_COLORS_BY_TONE = {
  lift: createTone(GRADIENTS.hero, DARK_COLORS.onPrimary),
  run: createTone(GRADIENTS.run, DARK_COLORS.onRunFill),
  done: createTone(GRADIENTS.success, DARK_COLORS.onRunFill),
  rest: createTone([DARK_COLORS.track, DARK_COLORS.background], DARK_COLORS.text),
};

/** `tone` is 'lift' or 'run'. */
export function getLiveActivityColors(tone) {
  const { background, text, textSecondary } = DARK_COLORS;
  return { background, text, textSecondary, accent: DARK_COLORS[tone] };
}
