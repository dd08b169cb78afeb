import { LEVEL_LABELS, NON_RUNNER_ANSWERS, isNonRunner, pickAnswers } from '@kilomile/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Note } from '../../../components/index.js';
import { ChoiceList } from '../components/ChoiceList.jsx';
import { CurrentRunningFields } from '../components/CurrentRunningFields.jsx';
import { setAnswers } from '../setAnswers.js';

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

const BLANK_DISTANCES = { weeklyRunKm: null, longestRunKm: null };

export function RunningStep({ form, answers }) {
  const runLevel = useController({ control: form.control, name: 'runLevel' });
  // The answers that "Just starting" has replaced, or null while another option is chosen. Derived
  // from the distances, the choice would hide them while "0.5" is being typed.
  const [replacedAnswers, setReplacedAnswers] = useState(
    isNonRunner(answers) ? BLANK_DISTANCES : null,
  );
  const isNonRunnerSelected = replacedAnswers !== null;

  function selectOption(value) {
    if (value === NON_RUNNER_OPTION.value) {
      setReplacedAnswers(replacedAnswers ?? pickAnswers(answers, Object.keys(NON_RUNNER_ANSWERS)));
      setAnswers(form, NON_RUNNER_ANSWERS);
    } else {
      setReplacedAnswers(null);
      setAnswers(form, { ...replacedAnswers, runLevel: value });
    }
  }

  return (
    <>
      <ChoiceList
        label="Running level"
        color="run"
        options={[NON_RUNNER_OPTION, ...LEVEL_OPTIONS]}
        value={isNonRunnerSelected ? NON_RUNNER_OPTION.value : runLevel.field.value}
        error={runLevel.fieldState.error?.message}
        onChange={selectOption}
      />
      {isNonRunnerSelected ? (
        <Note>You’ll start with short jogs between walks, and the jogs grow week by week.</Note>
      ) : (
        <CurrentRunningFields form={form} distanceUnit={answers.distanceUnit} />
      )}
      {!isNonRunnerSelected && answers.runLevel === 'beginner' && (
        <Note>Leave all three blank to ease in with run/walk sessions.</Note>
      )}
    </>
  );
}
