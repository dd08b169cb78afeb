import { pickChangedAnswers } from '@kilomile/domain';
import { useState } from 'react';
import { AppText, ConfirmSheet, Screen, ScreenHeader, showToast } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useUpdateProfile } from '../../hooks/useUpdateProfile.js';
import { SubmitButton } from '../intake/components/SubmitButton.jsx';
import { getAnswerStep } from '../intake/answerSteps.js';
import { useAnswersForm } from '../intake/useAnswersForm.js';
import { useWeightJumpGuard } from '../progress/useWeightJumpGuard.js';

/** Edits the answers of the intake step `route.params.stepId`. */
export function EditAnswersScreen({ route }) {
  const step = getAnswerStep(route.params.stepId);
  // Compared with the live profile, a change synced from another phone would be sent back undone.
  const [initialAnswers] = useState(useProfile());
  const updateProfile = useUpdateProfile();
  const { form, answers } = useAnswersForm(step.fields, initialAnswers);
  const hasChanges = Object.keys(pickChangedAnswers(initialAnswers, answers)).length > 0;
  const { discardSheetProps, leaveScreen } = useDiscardGuard(hasChanges);
  const { confirmWeight, jumpSheetProps } = useWeightJumpGuard(useToday());

  const [saveAnswers] = useAsyncAction(async (values) => {
    if (hasChanges) {
      const changes = pickChangedAnswers(initialAnswers, values);
      const { ownExclusions, injuries } = initialAnswers;
      const isSaved =
        (await confirmWeight(changes)) &&
        (await updateProfile(changes, { ownExclusions, injuries }));
      if (!isSaved) return;
      showToast('Saved, from today on');
    }
    leaveScreen();
  });

  return (
    <Screen
      header={<ScreenHeader title={step.title} hasBackButton />}
      footer={<SubmitButton form={form} label="Save" onSubmit={saveAnswers} />}
    >
      <AppText color="textSecondary">{step.explanation}</AppText>
      <step.Fields form={form} answers={answers} />
      <ConfirmSheet {...discardSheetProps} />
      <ConfirmSheet {...jumpSheetProps} />
    </Screen>
  );
}
