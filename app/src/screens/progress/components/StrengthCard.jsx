import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, Note } from '../../../components/index.js';
import { ChartCard } from './ChartCard.jsx';
import { LiftChart } from './LiftChart.jsx';
import { LiftListSheet } from './LiftListSheet.jsx';
import { LiftOptionRow } from './LiftOptionRow.jsx';

export function StrengthCard({ lifts, weightUnit }) {
  const navigation = useNavigation();
  const [exerciseId, setExerciseId] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const lift = lifts.find((entry) => entry.exercise.id === exerciseId) ?? lifts[0];

  if (!lift) {
    return (
      <ChartCard icon="barbell" title="Strength">
        <Note>No sets in this period. Check them off in a workout to see each lift grow.</Note>
      </ChartCard>
    );
  }

  function selectLift({ exercise }) {
    setExerciseId(exercise.id);
    setIsPickerOpen(false);
  }

  const pickerButton = lifts.length > 1 && (
    <Button
      label="All lifts"
      icon="chevron-expand"
      variant="secondary"
      isCompact
      onPress={() => setIsPickerOpen(true)}
    />
  );

  return (
    <ChartCard icon="barbell" title={lift.exercise.name} action={pickerButton}>
      <LiftChart lift={lift} weightUnit={weightUnit} />
      <Button
        label="Records and history"
        icon="trophy-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('ExerciseHistory', { exerciseId: lift.exercise.id })}
      />
      <LiftListSheet
        isOpen={isPickerOpen}
        icon="barbell"
        title="Choose a lift"
        lifts={lifts}
        renderLift={(entry) => (
          <LiftOptionRow
            lift={entry}
            weightUnit={weightUnit}
            isSelected={entry === lift}
            onPress={() => selectLift(entry)}
          />
        )}
        onClose={() => setIsPickerOpen(false)}
      />
    </ChartCard>
  );
}
