const APPEARANCES_BY_KIND = {
  lift: { icon: 'barbell', color: 'lift' },
  run: { icon: 'footsteps', color: 'run' },
};

/** Returns the `icon` and `color` that stand for `session` on every screen. */
export function getSessionAppearance({ kind, focus }) {
  return focus === 'race' ? { icon: 'flag', color: 'run' } : APPEARANCES_BY_KIND[kind];
}
