import {
  MIN_SWAP_PAIN,
  PAIN_RUN_CHANGE,
  formatPercentMagnitude,
  getAerobicNouns,
  shouldPauseRunning,
} from '@kilomile/domain';
import { useController } from 'react-hook-form';
import { Field, FormField, Note, ScalePicker, SwitchRow } from '../../../components/index.js';
import { PainAreaPicker } from './PainAreaPicker.jsx';
import { QuestionCard } from './QuestionCard.jsx';

const PAIN_LEVELS = {
  1: { word: 'Faint', description: 'Barely noticeable', color: 'zone4' },
  2: { word: 'Slight', description: 'A slight twinge', color: 'zone4' },
  3: { word: 'Mild', description: 'Mild, and fades as I warm up', color: 'zone4' },
  4: { word: 'Achy', description: 'Nagging, but I train as usual', color: 'zone4' },
  5: { word: 'Sore', description: 'It changes how I move', color: 'zone5' },
  6: { word: 'Strong', description: 'Hard to ignore when I train', color: 'zone5' },
  7: { word: 'Sharp', description: 'It cuts my sessions short', color: 'zone5' },
  8: { word: 'Bad', description: 'It hurts outside training too', color: 'zone5' },
  9: { word: 'Severe', description: 'Severe, and I can’t train', color: 'zone5' },
  10: { word: 'Worst', description: 'The worst I can imagine', color: 'zone5' },
};

const RUN_CUT = formatPercentMagnitude(PAIN_RUN_CHANGE);

/** `changedWeekLabel` names the week after `week`: "Next week", or "This week" in a late check-in. */
export function PainQuestion({ control, answers, week, changedWeekLabel, onLayout, onExpand }) {
  const { field: areaField } = useController({ control, name: 'painArea' });
  const { field: painField, fieldState } = useController({ control, name: 'jointPain' });
  const { jointPain, continuesRunning } = answers;
  const { discipline } = getAerobicNouns(week);
  const offersPause = shouldPauseRunning(week.trainingState, answers);
  const runningChange =
    offersPause && !continuesRunning
      ? `pauses ${discipline} until you check in with pain below ${MIN_SWAP_PAIN}`
      : `cuts ${discipline} by ${RUN_CUT}`;
  const changesPlan = jointPain >= MIN_SWAP_PAIN;

  // An area needs a level, so the level is unanswered until the athlete chooses one.
  function changeArea(area) {
    areaField.onChange(area);
    if (area === null) painField.onChange(0);
    else if (jointPain === 0) {
      painField.onChange(null);
      onExpand();
    }
  }

  return (
    <QuestionCard icon="bandage" color="danger" title="Any joint pain?" onLayout={onLayout}>
      <PainAreaPicker value={jointPain === 0 ? null : areaField.value} onChange={changeArea} />
      {jointPain === 0 ? (
        <Note>Sore muscles don’t count.</Note>
      ) : (
        <Field label="How much does it hurt?">
          <ScalePicker
            label="Joint pain"
            levels={PAIN_LEVELS}
            value={jointPain}
            error={fieldState.error?.message}
            onChange={painField.onChange}
          />
        </Field>
      )}
      {changesPlan && (
        <Note>{`${changedWeekLabel} swaps the lifts that load this area, and ${runningChange}.`}</Note>
      )}
      {offersPause && (
        <FormField
          as={SwitchRow}
          control={control}
          name="continuesRunning"
          title={`Keep ${discipline} anyway`}
          subtitle={`Do ${RUN_CUT} less instead of pausing`}
        />
      )}
    </QuestionCard>
  );
}
