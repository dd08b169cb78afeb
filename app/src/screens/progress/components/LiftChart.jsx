import { describeLiftPoint, formatLiftValue } from '@kilomile/domain';
import { ChangePill } from './ChangePill.jsx';
import { SeriesReadout } from './SeriesReadout.jsx';

export function LiftChart({ lift, weightUnit }) {
  const formatValue = (value) => formatLiftValue(value, lift.measure, weightUnit);

  return (
    <SeriesReadout
      label="Strength chart"
      series={lift.series}
      color="lift"
      formatValue={formatValue}
      describePoint={(point) => describeLiftPoint(point, lift, weightUnit)}
      renderChange={(change) => <ChangePill change={change} formatChange={formatValue} />}
      singlePointHint="Log this lift on another day to see it move."
    />
  );
}
