const APPEARANCES_BY_KIND = {
  lift: { icon: 'barbell', color: 'lift' },
  run: { icon: 'footsteps', color: 'run' },
};

const ICONS_BY_WORKOUT_TYPE = { race: 'flag', walk: 'walk', ride: 'bicycle' };

/** Returns the `icon` and `color` that stand for `session` on every screen. */
export function getSessionAppearance({ kind, workoutType }) {
  const { icon, color } = APPEARANCES_BY_KIND[kind];
  return { icon: ICONS_BY_WORKOUT_TYPE[workoutType] ?? icon, color };
}
