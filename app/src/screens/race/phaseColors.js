export const PHASE_COLORS = {
  base: 'zone2',
  build: 'zone3',
  peak: 'zone5',
  taper: 'assistant',
  race: 'runFill',
  recovery: 'zone1',
};
