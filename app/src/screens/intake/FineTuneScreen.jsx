import {
  AppText,
  Button,
  ListCard,
  Screen,
  ScreenHeader,
  SectionLabel,
} from '../../components/index.js';
import { useProfile } from '../../hooks/useRecords.js';
import { RaceGoalRow } from '../race/components/RaceGoalRow.jsx';
import { StepRow } from './components/StepRow.jsx';
import { INTAKE_STEPS } from './intakeSteps.js';
import { OPTIONAL_STEPS } from './optionalSteps.js';

/** The optional questions, above the answers of the intake. */
export function FineTuneScreen({ navigation }) {
  const { raceGoal } = useProfile();

  return (
    <Screen
      header={<ScreenHeader hasBackButton overline="All optional" title="Fine-tune your plan" />}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <AppText color="textSecondary">
        Each answer brings your plan closer to you. You can change them later in Profile.
      </AppText>
      <ListCard>
        {OPTIONAL_STEPS.map((step) => (
          <StepRow key={step.id} stepId={step.id} />
        ))}
        <RaceGoalRow routeName={raceGoal ? 'RaceGoal' : 'EditRaceGoal'} />
      </ListCard>
      <SectionLabel>What you told us</SectionLabel>
      <ListCard>
        {INTAKE_STEPS.map((step) => (
          <StepRow key={step.id} stepId={step.id} />
        ))}
      </ListCard>
    </Screen>
  );
}
