import { LIFT_MEASURE_LABELS, formatLiftValue } from '@kilomile/domain';
import { CheckMark, ExerciseTile, ListRow } from '../../../components/index.js';
import { ChangePill } from './ChangePill.jsx';

export function LiftOptionRow({ lift, periodId, weightUnit, isSelected, onPress }) {
  const { points, change } = lift.seriesByPeriod[periodId];
  const formatValue = (value) => formatLiftValue(value, lift.measure, weightUnit);

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={
        isSelected ? <CheckMark isChecked size={48} /> : <ExerciseTile exercise={lift.exercise} />
      }
      title={lift.exercise.name}
      subtitle={`${LIFT_MEASURE_LABELS[lift.measure]} ${formatValue(points.at(-1).value)}`}
      trailing={change !== null && <ChangePill change={change} formatChange={formatValue} />}
      onPress={onPress}
    />
  );
}
