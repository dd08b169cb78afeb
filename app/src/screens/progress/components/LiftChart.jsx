import { LIFT_MEASURE_LABELS, formatLiftValue, formatSetWithUnit } from '@kilomile/domain';
import { ChangePill } from './ChangePill.jsx';
import { SeriesReadout } from './SeriesReadout.jsx';

export function LiftChart({ lift, periodId, weightUnit }) {
  const formatValue = (value) => formatLiftValue(value, lift.measure, weightUnit);

  function describePoint(point) {
    const label = LIFT_MEASURE_LABELS[lift.measure];
    if (lift.measure !== 'oneRepMax') return label;
    return `${label} · ${formatSetWithUnit(point, { exercise: lift.exercise, weightUnit })}`;
  }

  return (
    <SeriesReadout
      label="Strength chart"
      series={lift.seriesByPeriod[periodId]}
      color="lift"
      formatValue={formatValue}
      describePoint={describePoint}
      renderChange={(change) => <ChangePill change={change} formatChange={formatValue} />}
      singlePointHint="Log this lift on another day to see it move."
    />
  );
}
