import { ListCard } from '../../../components/index.js';
import { StepRow } from '../../intake/components/StepRow.jsx';
import { RaceGoalRow } from '../../race/components/RaceGoalRow.jsx';

export function TrainingRows() {
  return (
    <ListCard>
      <StepRow stepId="goal" />
      <RaceGoalRow routeName="RaceGoal" />
      <StepRow stepId="sessions" />
      <StepRow stepId="lifting" />
      <StepRow stepId="knownLifts" />
      <StepRow stepId="running" />
      <StepRow stepId="injuries" />
    </ListCard>
  );
}
