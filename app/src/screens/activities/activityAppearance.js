const ICONS_BY_TYPE = {
  ride: 'bicycle',
  swim: 'water',
  walk: 'walk',
  hike: 'trail-sign',
  class: 'people',
  match: 'football',
  other: 'pulse',
};

/** Returns the `icon` and `color` that stand for an activity on every screen. */
export function getActivityAppearance({ type, sourceSport }) {
  if (type === 'other' && sourceSport === 'lift') return { icon: 'barbell', color: 'freeze' };
  return { icon: ICONS_BY_TYPE[type ?? 'other'], color: 'freeze' };
}
