import { GOAL_LABELS, TRAINING_PRIORITY_LABELS } from '@kilomile/domain';
import { FormField, SectionLabel } from '../../../components/index.js';
import { ChoiceList } from '../components/ChoiceList.jsx';

const GOAL_OPTIONS = [
  { value: 'lose', icon: 'trending-down', subtitle: 'Eat a little less than you burn' },
  { value: 'maintain', icon: 'swap-horizontal', subtitle: 'Get fitter at the weight you are' },
  { value: 'gain', icon: 'trending-up', subtitle: 'Eat a little more to grow' },
].map((option) => ({ ...option, title: GOAL_LABELS[option.value] }));

const PRIORITY_OPTIONS = [
  { value: 'strength', icon: 'barbell', color: 'lift', subtitle: 'Lean toward lifting' },
  { value: 'balanced', icon: 'infinite', color: 'assistant', subtitle: 'Build both together' },
  { value: 'running', icon: 'footsteps', color: 'run', subtitle: 'Lean toward running' },
].map((option) => ({ ...option, title: TRAINING_PRIORITY_LABELS[option.value] }));

export function GoalStep({ form: { control } }) {
  return (
    <>
      <FormField
        as={ChoiceList}
        control={control}
        name="goal"
        label="Goal"
        color="success"
        options={GOAL_OPTIONS}
      />
      <SectionLabel>Training priority</SectionLabel>
      <FormField
        as={ChoiceList}
        control={control}
        name="trainingPriority"
        label="Training priority"
        options={PRIORITY_OPTIONS}
      />
    </>
  );
}
