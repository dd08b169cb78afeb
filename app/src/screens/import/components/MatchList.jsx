import { formatCount, getExercise } from '@kilomile/domain';
import { useState } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import {
  Button,
  ExerciseTile,
  IconTile,
  ListCard,
  ListRow,
  SectionLabel,
} from '../../../components/index.js';

const FIRST_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

export function MatchList({ label, matches, chosenMatches, onEdit }) {
  const customExercises = useRecords((records) => records.customExercise);
  const [rowCount, setRowCount] = useState(FIRST_ROW_COUNT);
  if (matches.length === 0) return null;

  function renderMatch(match) {
    const { key, sourceName, setCount } = match;
    const exerciseId = key in chosenMatches ? chosenMatches[key] : match.exerciseId;
    const exercise = exerciseId && getExercise(exerciseId, customExercises);
    return (
      <ListRow
        key={key}
        leading={
          exercise ? (
            <ExerciseTile exercise={exercise} />
          ) : (
            <IconTile icon="add" color="assistant" size={48} />
          )
        }
        title={sourceName}
        subtitle={`${formatCount(setCount, 'set')} as ${exercise ? exercise.name : 'your own exercise'}`}
        onPress={() => onEdit({ ...match, exerciseId })}
      />
    );
  }

  const nextRowCount = Math.min(matches.length - rowCount, PAGE_ROW_COUNT);
  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ListCard>
        {matches.slice(0, rowCount).map(renderMatch)}
        {nextRowCount > 0 && (
          <Button
            label={`Show ${nextRowCount} more`}
            variant="text"
            onPress={() => setRowCount(rowCount + nextRowCount)}
          />
        )}
      </ListCard>
    </>
  );
}
