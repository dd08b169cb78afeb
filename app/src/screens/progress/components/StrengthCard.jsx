import { useState } from 'react';
import { Button, Note } from '../../../components/index.js';
import { ChartCard } from './ChartCard.jsx';
import { LiftChart } from './LiftChart.jsx';
import { LiftListSheet } from './LiftListSheet.jsx';
import { LiftOptionRow } from './LiftOptionRow.jsx';

export function StrengthCard({ lifts, periodId, weightUnit }) {
  const [exerciseId, setExerciseId] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const periodLifts = lifts.filter((entry) => entry.seriesByPeriod[periodId]);
  const lift = periodLifts.find((entry) => entry.exercise.id === exerciseId) ?? periodLifts[0];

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

  const pickerButton = periodLifts.length > 1 && (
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
      <LiftChart lift={lift} periodId={periodId} weightUnit={weightUnit} />
      <LiftListSheet
        isOpen={isPickerOpen}
        icon="barbell"
        title="Choose a lift"
        lifts={periodLifts}
        renderLift={(entry) => (
          <LiftOptionRow
            lift={entry}
            periodId={periodId}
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
