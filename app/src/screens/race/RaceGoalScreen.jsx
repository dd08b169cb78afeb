import { getRacePhase, isTapering } from '@kilomile/domain';
import { Button, NoPlanCard, Screen, ScreenHeader } from '../../components/index.js';
import { useHasPlan } from '../../hooks/usePlan.js';
import { useIsPremium } from '../../hooks/usePremium.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { CountdownHero } from './components/CountdownHero.jsx';
import { FinishEstimate } from './components/FinishEstimate.jsx';
import { GoalTimeBanner } from './components/GoalTimeBanner.jsx';
import { PastRaceHero } from './components/PastRaceHero.jsx';
import { PhaseTimeline } from './components/PhaseTimeline.jsx';
import { RaceDayCard } from './components/RaceDayCard.jsx';
import { RaceGoalForm } from './components/RaceGoalForm.jsx';
import { ReadinessProblems } from './components/ReadinessProblems.jsx';
import { RemoveRaceButton } from './components/RemoveRaceButton.jsx';
import { useHasRecoveryAhead } from './useHasRecoveryAhead.js';
import { useReadinessProblems } from './useReadinessProblems.js';

export function RaceGoalScreen({ navigation }) {
  const today = useToday();
  const { raceGoal } = useProfile();
  const hasPlan = useHasPlan();
  const isPremium = useIsPremium();
  const hasRecoveryAhead = useHasRecoveryAhead();
  const phase = getRacePhase(raceGoal, today);
  const isBuilding = raceGoal?.date > today && !isTapering(phase);
  const problems = useReadinessProblems(isBuilding ? raceGoal : null);
  if (!raceGoal) return <RaceGoalForm />;

  const isPast = raceGoal.date < today;
  const header = (
    <ScreenHeader hasBackButton title="Race goal">
      <RemoveRaceButton />
    </ScreenHeader>
  );
  const footer = (
    <Button
      label={isPast ? 'Choose your next race' : 'Change race'}
      variant="secondary"
      onPress={() => navigation.navigate('EditRaceGoal')}
    />
  );

  if (isPast) {
    return (
      <Screen header={header} footer={footer}>
        <PastRaceHero raceGoal={raceGoal} isRecovering={phase !== null} />
        {phase === 'recovery' && hasRecoveryAhead && <PhaseTimeline raceGoal={raceGoal} />}
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer}>
      <CountdownHero raceGoal={raceGoal} />
      {phase === 'race' ? (
        <RaceDayCard raceGoal={raceGoal} />
      ) : (
        <FinishEstimate distance={raceGoal.distance} goalTimeSec={raceGoal.goalTimeSec} />
      )}
      <GoalTimeBanner raceGoal={raceGoal} />
      <ReadinessProblems problems={problems} />
      {!(hasPlan && isPremium) && <NoPlanCard illustration="flag" />}
      <PhaseTimeline raceGoal={raceGoal} />
    </Screen>
  );
}
