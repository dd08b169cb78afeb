import {
  MIN_SWAP_PAIN,
  PAIN_RUN_CHANGE,
  formatPercentMagnitude,
  getAerobicNouns,
  shouldPauseRunning,
} from '@kilomile/domain';
import { FormField, Note, ScalePicker, SwitchRow } from '../../../components/index.js';
import { PainAreaField } from './PainAreaField.jsx';
import { QuestionCard } from './QuestionCard.jsx';

const PAIN_ANCHORS = {
  0: 'No pain',
  1: 'Faint',
  2: 'Slight',
  3: 'Mild',
  4: 'Achy',
  5: 'Sore',
  6: 'Strong',
  7: 'Sharp',
  8: 'Bad',
  9: 'Severe',
  10: 'Worst',
};

const PAIN_DESCRIPTIONS = {
  0: 'Sore muscles don’t count',
  1: 'Barely noticeable',
  2: 'A slight twinge',
  3: 'Mild, and fades as I warm up',
  4: 'Nagging, but I train as usual',
  5: 'It changes how I move',
  6: 'Hard to ignore when I train',
  7: 'It cuts my sessions short',
  8: 'It hurts outside training too',
  9: 'Severe, and I can’t train',
  10: 'The worst I can imagine',
};

const RUN_CUT = formatPercentMagnitude(PAIN_RUN_CHANGE);

/** `changedWeekLabel` names the week after `week`: "Next week", or "This week" in a late check-in. */
export function PainQuestion({ control, answers, week, changedWeekLabel }) {
  const { jointPain, continuesRunning } = answers;
  const { discipline } = getAerobicNouns(week);
  const offersPause = shouldPauseRunning(week.trainingState, answers);
  const runningChange =
    offersPause && !continuesRunning
      ? `pauses ${discipline} until you check in with pain below ${MIN_SWAP_PAIN}`
      : `cuts ${discipline} by ${RUN_CUT}`;
  const changesPlan = jointPain >= MIN_SWAP_PAIN;

  return (
    <QuestionCard
      icon="bandage"
      color={changesPlan ? 'danger' : 'run'}
      title="Any joint pain?"
      status={jointPain === 0 ? 'None' : `${jointPain} / 10`}
    >
      <FormField
        as={ScalePicker}
        control={control}
        name="jointPain"
        label="Joint pain"
        anchors={PAIN_ANCHORS}
        describeValue={(pain) => PAIN_DESCRIPTIONS[pain]}
      />
      {jointPain > 0 && (
        <FormField as={PainAreaField} control={control} name="painArea" isRequired={changesPlan} />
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
          subtitle={`${RUN_CUT} less, in place of a pause`}
        />
      )}
    </QuestionCard>
  );
}
