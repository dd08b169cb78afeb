import {
  ENERGY_PERIODS,
  formatNumber,
  formatShortDate,
  formatSignedNumber,
} from '@kilomile/domain';
import { useState } from 'react';
import { Card, SegmentedControl } from '../../../components/index.js';
import { ChartFrame } from '../../progress/charts/ChartFrame.jsx';
import { usePointSelection } from '../../progress/charts/usePointSelection.js';
import { ExpenditureHeadline } from './ExpenditureHeadline.jsx';
import { ExpenditurePlot } from './ExpenditurePlot.jsx';

const CHART_HEIGHT = 130;
const PERIOD_OPTIONS = ENERGY_PERIODS.map(({ id, label }) => ({ value: id, label }));

export function ExpenditureCard({ estimate, formulaKcal }) {
  const [periodId, setPeriodId] = useState('quarter');
  const { points } = estimate.seriesByPeriod[periodId];
  const [selectedPoint, selectPoint] = usePointSelection(points);
  const { value: kcal, offsetKcal, date } = selectedPoint ?? points.at(-1);

  const renderPlot = (width) => (
    <ExpenditurePlot
      points={points}
      markedPoint={selectedPoint ?? points.at(-1)}
      formulaKcal={formulaKcal}
      width={width}
      height={CHART_HEIGHT}
    />
  );

  return (
    <Card>
      <ExpenditureHeadline
        kcal={kcal}
        caption={
          selectedPoint ? `kcal a day, from your logs to ${formatShortDate(date)}` : undefined
        }
        pillLabel={`${formatSignedNumber(offsetKcal)} vs formula`}
        pillColor="success"
      />
      <ChartFrame
        label="Calories burned chart"
        valueText={`${formatNumber(kcal)} kcal on ${formatShortDate(date)}`}
        height={CHART_HEIGHT}
        points={points}
        selectedPoint={selectedPoint}
        onSelect={selectPoint}
        renderPlot={renderPlot}
      />
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={periodId}
        onChange={setPeriodId}
      />
    </Card>
  );
}
