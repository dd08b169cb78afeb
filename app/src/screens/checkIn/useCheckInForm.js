import { checkInFormSchema, createCheckInAnswers } from '@kilomile/domain';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useLocalValue } from '../../hooks/useLocalValue.js';
import { usePremiumGate } from '../../hooks/usePremium.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useUpdateProfile } from '../../hooks/useUpdateProfile.js';
import { useAuthStore } from '../../stores/AppContext.js';

/**
 * The check-in form of `weekId`. Its `answers` survive a failure, leaving and a restart. Submitting
 * accepts `targetsOffer`, if there is one, unless the athlete declines it.
 */
export function useCheckInForm(weekId, targetsOffer) {
  const sendSyncedRequest = useAuthStore((state) => state.sendSyncedRequest);
  const runWithPremium = usePremiumGate();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const [draft, saveDraft] = useLocalValue('checkInDraft');
  const { control, handleSubmit, subscribe } = useForm({
    resolver: createResolver(checkInFormSchema),
    context: profile,
    defaultValues: draft?.weekId === weekId ? draft : createCheckInAnswers(weekId),
  });
  const answers = useWatch({ control });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe, saveDraft],
  );

  const [sendCheckIn, isSubmitting] = useAsyncAction(async (submittedAnswers) => {
    const { weightKg, declinesTargets, ...values } = submittedAnswers;
    const measuredExpenditure = !declinesTargets && targetsOffer?.measuredExpenditure;
    if (weightKg && !(await updateProfile({ weightKg }))) return;
    if (measuredExpenditure && !(await updateProfile({ measuredExpenditure }))) return;
    await sendSyncedRequest({ url: '/checkin', data: values });
  });

  return {
    control,
    answers,
    handleSubmit,
    isSubmitting,
    submitCheckIn: () => runWithPremium(() => sendCheckIn(answers)),
  };
}
