export const APPEARANCES_BY_TREND = {
  record: { icon: 'trophy', color: 'run' },
  up: { icon: 'arrow-up', color: 'success', description: 'more today' },
  same: { icon: 'reorder-two-outline', color: 'textSecondary', description: 'the same today' },
  down: { icon: 'arrow-down', color: 'textSecondary', description: 'less today' },
};
