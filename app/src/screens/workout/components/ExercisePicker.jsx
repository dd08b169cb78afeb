import { createCustomExerciseDraft, formatCount, getExercise } from '@kilomile/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { AppText, Button, Sheet } from '../../../components/index.js';
import { useServices } from '../../../stores/AppContext.js';
import { CustomExerciseSheet } from './CustomExerciseSheet.jsx';
import { ExerciseSearch } from './ExerciseSearch.jsx';

/**
 * A sheet that finds any exercise, or creates a custom one. `onSelect` receives an array, which
 * `isMultiple` lets the athlete extend. Its other props are those of ExerciseSearch.
 */
export function ExercisePicker({
  isOpen,
  icon,
  title,
  subtitle,
  isMultiple = false,
  onSelect,
  onClose,
  ...searchProps
}) {
  const { device } = useServices();
  const [customDraft, setCustomDraft] = useState(null);
  const [checkedExercises, setCheckedExercises] = useState([]);
  const isSearchOpen = isOpen && customDraft === null;
  const checkedIds = checkedExercises.map(({ id }) => id);
  const omitExercise = (exercise) => checkedExercises.filter(({ id }) => id !== exercise.id);

  function toggleExercise(exercise) {
    const isChecked = checkedIds.includes(exercise.id);
    setCheckedExercises(isChecked ? omitExercise(exercise) : [...checkedExercises, exercise]);
  }

  function selectExercise(exercise) {
    if (checkedIds.length > 0) toggleExercise(exercise);
    else onSelect([exercise]);
  }

  function submitChecked() {
    setCheckedExercises([]);
    onSelect(checkedExercises);
  }

  function closePicker() {
    setCheckedExercises([]);
    onClose();
  }

  function startCustomExercise(query) {
    Keyboard.dismiss();
    setCustomDraft(createCustomExerciseDraft({ id: device.createId(), query }));
  }

  function selectCustomExercise(customExercise) {
    setCustomDraft(null);
    selectExercise(getExercise(customExercise.id, { [customExercise.id]: customExercise }));
  }

  const footer = checkedIds.length > 0 && (
    <>
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={1}
        ellipsizeMode="head"
      >
        {checkedExercises.map(({ name }) => name).join(', ')}
      </AppText>
      <Button label={`Add ${formatCount(checkedIds.length, 'exercise')}`} onPress={submitChecked} />
    </>
  );

  return (
    <>
      <Sheet
        isOpen={isSearchOpen}
        icon={icon}
        title={title}
        subtitle={subtitle}
        isTall
        isScrollable={false}
        footer={footer}
        onClose={closePicker}
      >
        <ExerciseSearch
          {...searchProps}
          isDisabled={!isSearchOpen}
          checkedIds={checkedIds}
          onSelect={selectExercise}
          onToggle={isMultiple ? toggleExercise : undefined}
          onCreate={startCustomExercise}
        />
      </Sheet>
      <CustomExerciseSheet
        values={customDraft}
        onSaved={selectCustomExercise}
        onClose={() => setCustomDraft(null)}
      />
    </>
  );
}
