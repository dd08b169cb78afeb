import { ScalePicker } from './ScalePicker.jsx';

const EFFORT_ANCHORS = {
  1: 'Barely',
  2: 'Light',
  3: 'Easy',
  4: 'Comfy',
  5: 'Steady',
  6: 'Solid',
  7: 'Hard',
  8: 'Tough',
  9: 'Limit',
  10: 'Max',
};

const EFFORT_DESCRIPTIONS = {
  1: 'Barely any effort',
  2: 'Very easy',
  3: 'Easy, could go on for hours',
  4: 'Comfortable',
  5: 'Moderate, plenty left',
  6: 'Solid work, well in control',
  7: 'Hard, but manageable',
  8: 'Very hard, little left',
  9: 'Close to my limit',
  10: 'Everything I had',
};

export function EffortPicker(scaleProps) {
  return (
    <ScalePicker
      label="Effort"
      anchors={EFFORT_ANCHORS}
      describeValue={(effort) => EFFORT_DESCRIPTIONS[effort]}
      {...scaleProps}
    />
  );
}
