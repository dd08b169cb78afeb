import { findRecipe } from '@kilomile/domain';
import { Note } from '../../../components/index.js';
import { useMealBatch } from '../hooks/useMealBatch.js';
import { BatchPanel } from './BatchPanel.jsx';

const RACE_NOTES = {
  carbLoading: 'High in carbs and low in fiber, so that you start your race fueled and light.',
  raceBreakfast: 'Plain and easy to digest. Eat it two to three hours before the start.',
};

/** What a meal's card says about its batch or the coming race, if anything. */
export function MenuNotes({ meal }) {
  const batch = useMealBatch(meal);
  if (batch) return <BatchPanel meal={meal} batch={batch} />;

  const raceNote = RACE_NOTES[meal.menuRule];
  if (!raceNote || meal.isEdited || !findRecipe(meal.recipeId)?.isRaceFuel) return null;
  return (
    <Note icon="flag-outline" color="run">
      {raceNote}
    </Note>
  );
}
