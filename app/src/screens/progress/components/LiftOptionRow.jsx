import { formatLiftValue, formatSetWithUnit } from '@kilomile/domain';
import { CheckMark, ExerciseTile, ListRow } from '../../../components/index.js';
import { ChangePill } from './ChangePill.jsx';

export function LiftOptionRow({
  lift: { exercise, measure, series },
  weightUnit,
  isSelected,
  onPress,
}) {
  const { headlinePoint, change } = series;
  const formatValue = (value) => formatLiftValue(value, measure, weightUnit);

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={
        isSelected ? <CheckMark isChecked size={48} /> : <ExerciseTile exercise={exercise} />
      }
      title={exercise.name}
      subtitle={formatSetWithUnit(headlinePoint, { exercise, weightUnit })}
      trailing={change !== null && <ChangePill change={change} formatChange={formatValue} />}
      onPress={onPress}
    />
  );
}
