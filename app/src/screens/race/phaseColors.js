export const PHASE_COLORS = {
  base: 'zone1',
  build: 'zone2',
  peak: 'zone5',
  taper: 'zone3',
  race: 'runFill',
  recovery: 'assistant',
};
