import { formatHistoryDay, formatSetList } from '@kilomile/domain';
import { ListRow } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';

export function ExerciseWorkoutRow({
  exercise,
  workout: { date, sets, isRecord, isAssumed },
  onPress,
}) {
  const today = useToday();
  const { weightUnit } = useProfile();
  const details = [
    formatHistoryDay(date, today),
    isRecord && 'Record',
    isAssumed && 'Marked as done',
  ];

  return (
    <ListRow
      icon={isRecord ? 'trophy' : 'barbell'}
      color={isRecord ? 'run' : 'lift'}
      title={formatSetList(sets, { exercise, weightUnit })}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
