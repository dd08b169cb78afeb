import {
  getRacePhase,
  isRace,
  listPastRoadmapWeeks,
  listRaceStats,
  listRoadmapStats,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, Card, Note, StatRow } from '../../../components/index.js';
import { useProfile, useRecordList, useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { UpgradePrompt } from '../../profile/components/UpgradePrompt.jsx';
import { GoalTimeBanner } from '../../race/components/GoalTimeBanner.jsx';
import { RaceDayCard } from '../../race/components/RaceDayCard.jsx';
import { useRaceAhead } from '../useRaceAhead.js';
import { ReadinessBanner } from './ReadinessBanner.jsx';
import { RoadmapChart } from './RoadmapChart.jsx';
import { RoadmapList } from './RoadmapList.jsx';
import { StageBar } from './StageBar.jsx';

/** `roadmap` is a result of `projectRoadmap`, and `history` the record set of the weeks before it. */
export function Roadmap({ roadmap: { weeks, problems }, history }) {
  const navigation = useNavigation();
  const today = useToday();
  const raceGoal = useRaceAhead();
  const { distanceUnit } = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(today);
  const hasRaced = useRecordList('runLog', isRace).some(({ date }) => date === today);

  const pastWeeks = listPastRoadmapWeeks(history, { today, endDate: weeks[0].startDate });
  const allWeeks = [...pastWeeks, ...weeks];
  const stats = raceGoal
    ? listRaceStats(raceGoal, { thresholdPaceSecPerKm, distanceUnit, today })
    : listRoadmapStats(weeks, { distanceUnit });

  return (
    <>
      <UpgradePrompt />
      {getRacePhase(raceGoal, today) === 'race' && !hasRaced && <RaceDayCard raceGoal={raceGoal} />}
      <Card>
        <StatRow stats={stats} align="left" />
        <RoadmapChart weeks={allWeeks} height={128} />
        <StageBar weeks={allWeeks} />
      </Card>
      {problems?.length > 0 && <ReadinessBanner problems={problems} />}
      {raceGoal && <GoalTimeBanner raceGoal={raceGoal} />}
      <RoadmapList title="Coming up" weeks={weeks} />
      {weeks.length > 1 && (
        <Note>Later weeks assume that training goes well, and change with your check-ins.</Note>
      )}
      <RoadmapList title="Done" weeks={[...pastWeeks].reverse()} />
      <Button
        label={raceGoal ? 'See your race goal' : 'Train for a race'}
        icon="flag"
        variant="secondary"
        onPress={() => navigation.navigate('RaceGoal')}
      />
    </>
  );
}
