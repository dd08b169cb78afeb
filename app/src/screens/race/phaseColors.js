export const PHASE_COLORS = {
  base: 'textSecondary',
  build: 'lift',
  peak: 'danger',
  taper: 'success',
  race: 'runFill',
  recovery: 'assistant',
};
