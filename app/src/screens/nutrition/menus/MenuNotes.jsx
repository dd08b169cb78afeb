import { StyleSheet, View } from 'react-native';
import { Note } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { useMealBatch } from '../hooks/useMealBatch.js';
import { BatchPanel } from './BatchPanel.jsx';

const RACE_NOTES = {
  carbLoading: 'High in carbs and low in fibre, so that you start your race fuelled and light.',
  raceBreakfast: 'Plain and easy to digest. Eat it two to three hours before the start.',
};

/** What a meal's card says about its batch or the coming race, if anything. */
export function MenuNotes({ meal }) {
  const batch = useMealBatch(meal);
  if (batch) return <BatchPanel meal={meal} batch={batch} style={styles.notes} />;

  const raceNote = RACE_NOTES[meal.menuRule];
  if (!raceNote || meal.isEdited) return null;
  return (
    <View style={styles.notes}>
      <Note icon="flag-outline" color="run">
        {raceNote}
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
