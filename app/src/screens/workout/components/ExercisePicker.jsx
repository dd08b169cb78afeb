import { createCustomExerciseDraft, getExercise } from '@kilomile/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Sheet } from '../../../components/index.js';
import { useServices } from '../../../stores/AppContext.js';
import { CustomExerciseSheet } from './CustomExerciseSheet.jsx';
import { ExerciseSearch } from './ExerciseSearch.jsx';

/** A sheet that finds any exercise, or creates a custom one. Its other props are those of ExerciseSearch. */
export function ExercisePicker({
  isOpen,
  icon,
  title,
  subtitle,
  onSelect,
  onClose,
  ...searchProps
}) {
  const { device } = useServices();
  const [customDraft, setCustomDraft] = useState(null);
  const isSearchOpen = isOpen && customDraft === null;

  function startCustomExercise(query) {
    Keyboard.dismiss();
    setCustomDraft(createCustomExerciseDraft({ id: device.createId(), query }));
  }

  function selectCustomExercise(customExercise) {
    setCustomDraft(null);
    onSelect(getExercise(customExercise.id, { [customExercise.id]: customExercise }));
  }

  return (
    <>
      <Sheet
        isOpen={isSearchOpen}
        icon={icon}
        title={title}
        subtitle={subtitle}
        isTall
        isScrollable={false}
        onClose={onClose}
      >
        <ExerciseSearch
          {...searchProps}
          isDisabled={!isSearchOpen}
          onSelect={onSelect}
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
