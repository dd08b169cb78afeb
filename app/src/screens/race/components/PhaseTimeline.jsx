import { listPhasePeriods } from '@kilomile/domain';
import { View } from 'react-native';
import { Card, SectionLabel } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { PhaseBar } from './PhaseBar.jsx';
import { PhaseRow } from './PhaseRow.jsx';

export function PhaseTimeline({ raceGoal }) {
  const periods = listPhasePeriods(raceGoal, useToday());

  return (
    <>
      <SectionLabel>The weeks ahead</SectionLabel>
      <Card>
        {periods.length > 1 && <PhaseBar periods={periods} />}
        <View>
          {periods.map((period, index) => (
            <PhaseRow
              key={period.phase}
              period={period}
              isCurrent={index === 0}
              isLast={index === periods.length - 1}
            />
          ))}
        </View>
      </Card>
    </>
  );
}
