import { formatSetWithUnit } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button, DividedList, ExerciseTile } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { ChartCard } from './ChartCard.jsx';
import { LiftListSheet } from './LiftListSheet.jsx';
import { RecordRow } from './RecordRow.jsx';

const PREVIEW_LIFT_COUNT = 4;

export function LiftRecordsCard({ liftRecords }) {
  const navigation = useNavigation();
  const { weightUnit } = useProfile();
  const [isListOpen, setIsListOpen] = useState(false);

  function renderLift({ exercise, record, repRecords: [heaviestSet] }) {
    const formatSet = (set) => formatSetWithUnit(set, { exercise, weightUnit });
    return (
      <RecordRow
        key={exercise.id}
        leading={<ExerciseTile exercise={exercise} />}
        title={exercise.name}
        date={record.date}
        note={heaviestSet !== record && `Heaviest ${formatSet(heaviestSet)}`}
        value={formatSet(record)}
        color="lift"
        onPress={() => navigation.navigate('ExerciseHistory', { exerciseId: exercise.id })}
      />
    );
  }

  const listButton = liftRecords.length > PREVIEW_LIFT_COUNT && (
    <Button label="See all" variant="secondary" isCompact onPress={() => setIsListOpen(true)} />
  );

  return (
    <ChartCard icon="trophy" title="Lifting records" action={listButton}>
      <DividedList>{liftRecords.slice(0, PREVIEW_LIFT_COUNT).map(renderLift)}</DividedList>
      <LiftListSheet
        isOpen={isListOpen}
        icon="trophy"
        title="All lifting records"
        lifts={liftRecords}
        renderLift={renderLift}
        onClose={() => setIsListOpen(false)}
      />
    </ChartCard>
  );
}
