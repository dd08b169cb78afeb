// A longer value, such as a time of an hour or more, does not fit a third of a card.
const MAX_LARGE_VALUE_LENGTH = 5;

// A zone's own colour is too light for text in the light theme.
const TEXT_COLORS_BY_ZONE = { 1: 'textSecondary', 2: 'lift', 3: 'success', 4: 'run', 5: 'danger' };

/** By the result of `comparePace`. */
export const PACE_APPEARANCES = {
  onPace: { label: 'On pace', icon: 'checkmark', color: 'success', fill: 'zone3' },
  fast: { label: 'Faster than target', icon: 'arrow-up', color: 'lift', fill: 'zone2' },
  slow: { label: 'Slower than target', icon: 'arrow-down', color: 'run', fill: 'runFill' },
};

/** Returns the `fill` and `text` colours of `zone`, which is null for walking. */
export function getZoneColors(zone) {
  return { fill: `zone${zone ?? 1}`, text: TEXT_COLORS_BY_ZONE[zone ?? 1] };
}

export function getFigureVariant(stats) {
  return stats.every(({ value }) => value.length <= MAX_LARGE_VALUE_LENGTH)
    ? 'figureLarge'
    : 'figure';
}
