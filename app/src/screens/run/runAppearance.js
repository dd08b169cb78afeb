// A longer value, such as a time of an hour or more, does not fit a third of a card.
const MAX_LARGE_VALUE_LENGTH = 5;

/** By the result of `comparePace`. */
export const PACE_APPEARANCES = {
  onPace: { label: 'On pace', icon: 'checkmark', color: 'success', fill: 'zone3' },
  fast: { label: 'Too fast', icon: 'arrow-up', color: 'lift', fill: 'zone2' },
  slow: { label: 'Too slow', icon: 'arrow-down', color: 'run', fill: 'runFill' },
};

/** `zone` is null for walking. */
export function getZoneColor(zone) {
  return `zone${zone ?? 1}`;
}

export function getFigureVariant(stats) {
  return stats.every(({ value }) => value.length <= MAX_LARGE_VALUE_LENGTH)
    ? 'figureLarge'
    : 'figure';
}
