import { LEVEL_LABELS, NON_RUNNER_ANSWERS, isNonRunner } from '@kilomile/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Note } from '../../../components/index.js';
import { ChoiceList } from '../components/ChoiceList.jsx';
import { CurrentRunningFields } from '../components/CurrentRunningFields.jsx';

const NON_RUNNER_OPTION = {
  value: 'nonRunner',
  icon: 'walk',
  title: 'Just starting',
  subtitle: 'I can’t run five minutes yet',
};

const LEVEL_OPTIONS = [
  { value: 'beginner', icon: 'leaf', subtitle: 'I can jog for a little while' },
  { value: 'intermediate', icon: 'footsteps', subtitle: 'I run most weeks, and 5K is fine' },
  { value: 'advanced', icon: 'trophy', subtitle: 'I do long runs and speed work' },
].map((option) => ({ ...option, title: LEVEL_LABELS[option.value] }));

export function RunningStep({ form: { control, setValue }, answers }) {
  const runLevel = useController({ control, name: 'runLevel' });
  // Derived from the distances, this would hide them while "0.5" is being typed.
  const [isStarting, setIsStarting] = useState(isNonRunner(answers));

  function setAnswers(changes) {
    for (const [field, value] of Object.entries(changes)) {
      setValue(field, value, { shouldValidate: true });
    }
  }

  function selectOption(value) {
    const willBeStarting = value === NON_RUNNER_OPTION.value;
    if (willBeStarting) setAnswers(NON_RUNNER_ANSWERS);
    else if (isStarting) setAnswers({ runLevel: value, weeklyRunKm: null, longestRunKm: null });
    else setAnswers({ runLevel: value });
    setIsStarting(willBeStarting);
  }

  return (
    <>
      <ChoiceList
        label="Running level"
        color="run"
        options={[NON_RUNNER_OPTION, ...LEVEL_OPTIONS]}
        value={isStarting ? NON_RUNNER_OPTION.value : runLevel.field.value}
        error={runLevel.fieldState.error?.message}
        onChange={selectOption}
      />
      {isStarting ? (
        <Note>You’ll start with short jogs between walks, and the jogs grow week by week.</Note>
      ) : (
        <CurrentRunningFields control={control} distanceUnit={answers.distanceUnit} />
      )}
      {!isStarting && answers.runLevel === 'beginner' && (
        <Note>Leave all three blank to ease in with run/walk sessions.</Note>
      )}
    </>
  );
}
