import { ScalePicker } from './ScalePicker.jsx';

const EFFORT_LEVELS = {
  1: { word: 'Barely', description: 'Barely any effort', color: 'zone2' },
  2: { word: 'Light', description: 'Very easy', color: 'zone2' },
  3: { word: 'Easy', description: 'Easy, could go on for hours', color: 'zone2' },
  4: { word: 'Comfy', description: 'Comfortable', color: 'zone3' },
  5: { word: 'Steady', description: 'Moderate, plenty left', color: 'zone3' },
  6: { word: 'Solid', description: 'Solid work, well in control', color: 'zone3' },
  7: { word: 'Hard', description: 'Hard, but manageable', color: 'zone4' },
  8: { word: 'Tough', description: 'Very hard, little left', color: 'zone4' },
  9: { word: 'Limit', description: 'Close to my limit', color: 'zone5' },
  10: { word: 'Max', description: 'Everything I had', color: 'zone5' },
};

export function EffortPicker(scaleProps) {
  return <ScalePicker label="Effort" levels={EFFORT_LEVELS} {...scaleProps} />;
}
