import { LIFT_MEASURE_LABELS, formatBestSet, formatLiftValue } from '@kilomile/domain';
import { useState } from 'react';
import { Button, Note } from '../../../components/index.js';
import { ChangePill } from './ChangePill.jsx';
import { ChartCard } from './ChartCard.jsx';
import { LiftListSheet } from './LiftListSheet.jsx';
import { LiftOptionRow } from './LiftOptionRow.jsx';
import { SeriesReadout } from './SeriesReadout.jsx';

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

  function describePoint(point) {
    const label = LIFT_MEASURE_LABELS[lift.measure];
    if (lift.measure !== 'oneRepMax') return label;
    return `${label} · ${formatBestSet(point, lift.measure, weightUnit)}`;
  }

  const formatValue = (value) => formatLiftValue(value, lift.measure, weightUnit);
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
      <SeriesReadout
        label="Strength chart"
        series={lift.seriesByPeriod[periodId]}
        color="lift"
        formatValue={formatValue}
        describePoint={describePoint}
        renderChange={(change) => <ChangePill change={change} formatChange={formatValue} />}
        singlePointHint="Log this lift on another day to see it move."
      />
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
