import { formatDistance, formatPaceWithUnit, formatSetWithUnit } from '@kilomile/domain';
import { useState } from 'react';
import { Button, DividedList, ExerciseTile } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { ChartCard } from './ChartCard.jsx';
import { LiftListSheet } from './LiftListSheet.jsx';
import { RecordRow } from './RecordRow.jsx';

const PREVIEW_LIFT_COUNT = 4;

export function RecordsCard({ lifts, longestRun, fastestRun }) {
  const { weightUnit, distanceUnit } = useProfile();
  const [isListOpen, setIsListOpen] = useState(false);

  const renderLift = ({ exercise, record }) => (
    <RecordRow
      key={exercise.id}
      leading={<ExerciseTile exercise={exercise} />}
      title={exercise.name}
      date={record.date}
      value={formatSetWithUnit(record, { exercise, weightUnit })}
      color="lift"
    />
  );
  const listButton = lifts.length > PREVIEW_LIFT_COUNT && (
    <Button label="See all" variant="secondary" isCompact onPress={() => setIsListOpen(true)} />
  );

  return (
    <ChartCard icon="trophy" color="run" title="All-time records" action={listButton}>
      <DividedList>
        {lifts.slice(0, PREVIEW_LIFT_COUNT).map(renderLift)}
        {longestRun && (
          <RecordRow
            icon="footsteps"
            title="Longest run"
            date={longestRun.date}
            value={formatDistance(longestRun.distanceKm, distanceUnit)}
            color="run"
          />
        )}
        {fastestRun && (
          <RecordRow
            icon="flash"
            title="Fastest run"
            date={fastestRun.date}
            value={formatPaceWithUnit(fastestRun.paceSecPerKm, distanceUnit)}
            color="run"
          />
        )}
      </DividedList>
      <LiftListSheet
        isOpen={isListOpen}
        icon="trophy"
        color="run"
        title="Lifting records"
        lifts={lifts}
        renderLift={renderLift}
        onClose={() => setIsListOpen(false)}
      />
    </ChartCard>
  );
}
