import {
  canSetRecord,
  findLatestLog,
  listSuggestedExercises,
  searchAllExercises,
} from '@kilomile/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, InputBox } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useRecordList } from '../../../hooks/useRecords.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { useExerciseLimits } from '../useExerciseLimits.js';
import { ExerciseRows } from './ExerciseRows.jsx';
import { ExerciseSearchRow } from './ExerciseSearchRow.jsx';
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
  checkedIds,
  isDisabled,
  onSelect,
  onToggle,
  onCreate,
}) {
  const setLogs = useRecordList('setLog', canSetRecord);
  const limits = useExerciseLimits(date);
  const customExercises = useCustomExercises();
  const [text, setText] = useState('');
  const [muscleGroup, setMuscleGroup] = useState(null);
  const query = text.trim();

  function renderExercise({ item: exercise }) {
    const hasExercise = ({ exerciseId }) => exerciseId === exercise.id;
    return (
      <ExerciseSearchRow
        exercise={exercise}
        lastSet={findLatestLog(setLogs.filter(hasExercise))}
        restrictedAreas={limits.restrictedAreas}
        usedLabel={slots.some(hasExercise) ? usedLabel : null}
        isChecked={checkedIds.includes(exercise.id)}
        isDisabled={isDisabled}
        onSelect={onSelect}
        onToggle={onToggle}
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
          variant={matches.length === 0 && checkedIds.length === 0 ? 'primary' : 'secondary'}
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
        data={listSuggestedExercises({
          slots,
          focus,
          muscleGroup,
          limits,
          setLogs,
          customExercises,
        })}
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
          selectTextOnFocus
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
