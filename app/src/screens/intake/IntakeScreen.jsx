import { createInitialAnswers } from '@kilomile/domain';
import { useEffect } from 'react';
import { Button, Screen } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLocalValue } from '../../hooks/useLocalValue.js';
import { useClockStore, useServices } from '../../stores/AppContext.js';
import { IntakeHeader } from './components/IntakeHeader.jsx';
import { StepTitle } from './components/StepTitle.jsx';
import { SubmitButton } from './components/SubmitButton.jsx';
import { SwitchAccountButton } from './components/SwitchAccountButton.jsx';
import { INTAKE_STEPS } from './intakeSteps.js';
import { useAnswersForm } from './useAnswersForm.js';
import { useIntakeExit } from './useIntakeExit.js';

const FINE_TUNE_ROUTES = [{ name: 'FineTune' }];

/**
 * One step of the intake. Each step is its own entry in the stack, so Android back and the iOS
 * swipe return to the previous one. The steps share a draft, which also survives a restart.
 */
export function IntakeScreen({ navigation, route }) {
  const { stepIndex } = route.params;
  const step = INTAKE_STEPS[stepIndex];
  const isLastStep = stepIndex === INTAKE_STEPS.length - 1;

  const { device } = useServices();
  const timeZone = useClockStore((state) => state.timeZone);
  const createProfile = useIntakeExit();
  const [draft, saveDraft] = useLocalValue('intakeDraft');
  const { form, answers } = useAnswersForm(step.fields, {
    ...createInitialAnswers(device.getMeasurementSystem()),
    ...draft,
  });

  const { subscribe } = form;
  useEffect(() => {
    const saveAnswers = ({ values }) => saveDraft({ ...draft, ...values });
    return subscribe({ formState: { values: true }, callback: saveAnswers });
  }, [subscribe, draft, saveDraft]);

  async function openNextStep(values) {
    const isSaved = await saveDraft({ ...draft, ...values });
    if (isSaved) navigation.navigate('Intake', { stepIndex: stepIndex + 1 });
  }

  const finishIntake = (values, laterRoutes) =>
    createProfile({ ...answers, ...values, timeZone }, laterRoutes);
  const [submitStep] = useAsyncAction(isLastStep ? finishIntake : openNextStep);

  const footer = (
    <>
      <SubmitButton
        form={form}
        label={isLastStep ? 'See my targets' : 'Continue'}
        onSubmit={(values) => submitStep(values)}
      />
      {isLastStep && (
        <Button
          label="First add my lifts or a race"
          variant="text"
          isCompact
          onPress={form.handleSubmit((values) => submitStep(values, FINE_TUNE_ROUTES))}
        />
      )}
    </>
  );

  return (
    <Screen
      header={<IntakeHeader stepNumber={stepIndex + 1} stepCount={INTAKE_STEPS.length} />}
      footer={footer}
    >
      <StepTitle question={step.question} explanation={step.explanation} />
      <step.Fields form={form} answers={answers} />
      {step.IntakeExtra && <step.IntakeExtra />}
      {stepIndex === 0 && <SwitchAccountButton />}
    </Screen>
  );
}
