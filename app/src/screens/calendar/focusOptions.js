/** The focuses that a session added by hand can have. The first of each kind is its default. */
export const FOCUS_OPTIONS_BY_KIND = {
  lift: [
    { value: 'full', label: 'Full body' },
    { value: 'upper', label: 'Upper body' },
    { value: 'lower', label: 'Lower body' },
  ],
  run: [
    { value: 'easy', label: 'Easy' },
    { value: 'tempo', label: 'Tempo' },
    { value: 'interval', label: 'Intervals' },
    { value: 'long', label: 'Long' },
  ],
};
