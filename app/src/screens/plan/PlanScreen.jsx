import {
  RACE_DISTANCES,
  formatShortDate,
  getFirstRoadmapDate,
  projectRoadmap,
} from '@kilomile/domain';
import {
  Button,
  HistoryErrorState,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../components/index.js';
import { useProjection } from '../../hooks/useProjection.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useRoadmapHistory } from '../../stores/useRoadmapHistory.js';
import { ReadinessPill } from './components/ReadinessPill.jsx';
import { Roadmap } from './components/Roadmap.jsx';
import { useRaceAhead } from './useRaceAhead.js';

/** `route.params.isNew` is set when the plan has just been generated. */
export function PlanScreen({ navigation, route }) {
  const raceGoal = useRaceAhead();
  const roadmap = useProjection(projectRoadmap);
  const history = useRoadmapHistory(getFirstRoadmapDate(useProfile(), useToday()));

  const overline = raceGoal
    ? `${RACE_DISTANCES[raceGoal.distance].label} · ${formatShortDate(raceGoal.date)}`
    : 'This block and the next two';
  const header = (
    <ScreenHeader hasBackButton overline={overline} title="Your plan">
      {roadmap?.problems && <ReadinessPill raceGoal={raceGoal} problems={roadmap.problems} />}
    </ScreenHeader>
  );
  const footer = route.params?.isNew && (
    <Button label="Start training" onPress={navigation.goBack} />
  );

  if (history.error) {
    return (
      <Screen header={header}>
        <HistoryErrorState error={history.error} onRetry={history.retryQuery} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer} isRefreshable>
      {roadmap && history.result ? (
        <Roadmap roadmap={roadmap} history={history.result} />
      ) : (
        <>
          <Skeleton hasChart />
          <Skeleton rowCount={5} />
        </>
      )}
    </Screen>
  );
}
