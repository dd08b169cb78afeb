import { findRecipe } from '@kilomile/domain';
import { Note } from '../../../components/index.js';

const RACE_NOTES = {
  carbLoading: 'High in carbs and low in fiber, so that you start your race fueled and light.',
  raceBreakfast: 'Plain and easy to digest. Eat it two to three hours before the start.',
};

/** Says why `meal` suits the coming race, if it was planned for one. */
export function RaceMealNote({ meal }) {
  const raceNote = RACE_NOTES[meal.menuRule];
  if (!raceNote || meal.isEdited || !findRecipe(meal.recipeId)?.isRaceFuel) return null;
  return (
    <Note icon="flag-outline" color="run">
      {raceNote}
    </Note>
  );
}
