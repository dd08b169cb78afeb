/** The `label`, `icon` and `color` of each result of `getSessionStatus`. */
export const STATUS_APPEARANCES = {
  planned: { label: 'Planned', icon: null, color: 'textSecondary' },
  inProgress: { label: 'In progress', icon: 'play-circle', color: 'lift' },
  done: { label: 'Done', icon: 'checkmark-circle', color: 'success' },
  skipped: { label: 'Skipped', icon: 'remove-circle-outline', color: 'textSecondary' },
  madeUp: { label: 'Replaced', icon: 'checkmark-circle-outline', color: 'success' },
  missed: { label: 'Missed', icon: 'alert-circle', color: 'danger' },
};
