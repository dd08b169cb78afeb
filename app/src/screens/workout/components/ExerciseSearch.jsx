import {
  describeExerciseEquipment,
  describeInjuryConflict,
  formatMuscles,
  listSuggestedExercises,
  searchAllExercises,
} from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ExerciseTile,
  Icon,
  IconTile,
  InputBox,
  ListRow,
  Pill,
} from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { useExerciseLimits } from '../useExerciseLimits.js';
import { ExerciseRows } from './ExerciseRows.jsx';
import { MuscleGroupFilter } from './MuscleGroupFilter.jsx';

const MAX_QUERY_LENGTH = 80;

/**
 * Until something is typed it shows `suggestions`, or else the exercises that suit `focus` on `date`.
 * A match that `slots` already have is marked with `usedLabel`.
 */
export function ExerciseSearch({
  slots,
  usedLabel,
  date,
  focus = 'full',
  settings,
  suggestions,
  isDisabled,
  onSelect,
  onCreate,
}) {
  const limits = useExerciseLimits(date);
  const customExercises = useCustomExercises();
  const [text, setText] = useState('');
  const [muscleGroup, setMuscleGroup] = useState(null);
  const query = text.trim();

  function renderExercise({ item: exercise }) {
    const injuryConflict = describeInjuryConflict(exercise, limits.restrictedAreas);
    const details = [formatMuscles(exercise.primaryMuscles), describeExerciseEquipment(exercise)];
    const isUsed = slots.some((slot) => slot.exerciseId === exercise.id);
    return (
      <ListRow
        leading={
          injuryConflict ? (
            <IconTile icon="warning" color="danger" size={48} />
          ) : (
            <ExerciseTile exercise={exercise} />
          )
        }
        title={exercise.name}
        subtitle={injuryConflict ?? details.filter(Boolean).join(' · ')}
        trailing={
          isUsed ? (
            <Pill label={usedLabel} color="success" />
          ) : (
            <Icon name="add-circle" size={28} color="lift" />
          )
        }
        disabled={isDisabled}
        onPress={() => onSelect(exercise)}
      />
    );
  }

  // Without a picture, the button stays above the keyboard.
  function renderMatches() {
    const matches = searchAllExercises(query, customExercises);
    const createOffer = (
      <View style={styles.offer}>
        <AppText variant={matches.length === 0 ? 'subtitle' : 'bodyStrong'} align="center">
          {matches.length === 0 ? 'No exercise found' : 'Not the one you mean?'}
        </AppText>
        <AppText color="textSecondary" align="center">
          Add your own. It gets a history, records and charts like any other.
        </AppText>
        <Button
          label={`Create “${query}”`}
          icon="add"
          variant={matches.length === 0 ? 'primary' : 'secondary'}
          isDisabled={isDisabled}
          onPress={() => onCreate(query)}
        />
      </View>
    );
    return (
      <ExerciseRows data={matches} renderItem={renderExercise} ListFooterComponent={createOffer} />
    );
  }

  const renderSuggestions = () => (
    <>
      <MuscleGroupFilter value={muscleGroup} onChange={setMuscleGroup} />
      <ExerciseRows
        key={muscleGroup}
        data={listSuggestedExercises({ slots, focus, muscleGroup, limits, customExercises })}
        renderItem={renderExercise}
      />
    </>
  );

  return (
    <>
      <View style={styles.controls}>
        <InputBox
          aria-label="Search exercises"
          icon="search"
          placeholder="Search exercises"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        {settings}
      </View>
      {query ? renderMatches() : (suggestions ?? renderSuggestions())}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.sm },
  offer: { gap: SPACING.md, paddingVertical: SPACING.xl },
});
