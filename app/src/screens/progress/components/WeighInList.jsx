import { listWeighInMonths } from '@kilomile/domain';
import { useMemo } from 'react';
import { Card, EmptyState } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useWeighIns } from '../../../stores/useProgress.js';
import { MonthSection } from '../../history/components/MonthSection.jsx';
import { QueryList } from '../../history/components/QueryList.jsx';
import { WeighInRow } from './WeighInRow.jsx';
import { WeighInSummary } from './WeighInSummary.jsx';

export function WeighInList({ onSelect }) {
  const { weightUnit } = useProfile();
  const outcome = useWeighIns();
  const weighIns = outcome.result;
  const months = useMemo(() => listWeighInMonths(weighIns ?? []), [weighIns]);

  const renderMonth = ({ item: month }) => (
    <MonthSection date={month.startDate}>
      {month.weighIns.map((weighIn) => (
        <WeighInRow
          key={weighIn.date}
          weighIn={weighIn}
          weightUnit={weightUnit}
          onPress={() => onSelect(weighIn)}
        />
      ))}
    </MonthSection>
  );

  return (
    <QueryList
      outcome={outcome}
      data={months}
      keyExtractor={(month) => month.startDate}
      renderItem={renderMonth}
      ListHeaderComponent={
        weighIns?.length > 1 ? <WeighInSummary weighIns={weighIns} weightUnit={weightUnit} /> : null
      }
      emptyState={
        <Card>
          <EmptyState
            illustration="chart"
            title="No weigh-ins yet"
            message="Tap Add for your first. Once a week is enough to see a trend."
          />
        </Card>
      }
      initialNumToRender={3}
    />
  );
}
