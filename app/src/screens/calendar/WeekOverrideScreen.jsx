import {
  OVERRIDE_FIELDS,
  createWeekOverride,
  formatWeekRange,
  getWeekProfile,
} from '@kilomile/domain';
import { useState } from 'react';
import {
  AppText,
  Button,
  ConfirmSheet,
  EmptyState,
  FormField,
  ListCard,
  Screen,
  ScreenHeader,
  SectionLabel,
  SwitchRow,
  showToast,
} from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useWeek } from '../../hooks/usePlan.js';
import { ScheduleStep } from '../intake/steps/ScheduleStep.jsx';
import { useAnswersForm } from '../intake/useAnswersForm.js';
import { EquipmentField } from './components/EquipmentField.jsx';
import { OverridePreviewSheet } from './components/OverridePreviewSheet.jsx';
import { useOverrideRequests } from './useOverrideRequests.js';
import { useSheetState } from './useSheetState.js';

/** Changes the days, minutes or equipment of the week `route.params.weekId`, or marks it as ill. */
export function WeekOverrideScreen({ route }) {
  const week = useWeek(route.params.weekId);
  const wasIll = Boolean(week.override?.isIll);
  const [isIll, setIsIll] = useState(wasIll);
  const { form, answers } = useAnswersForm(OVERRIDE_FIELDS, getWeekProfile(week));
  const hasChanges = form.formState.isDirty || isIll !== wasIll;
  const { discardSheetProps, leaveScreen } = useDiscardGuard(hasChanges);
  const { fetchPreview, saveOverride } = useOverrideRequests(week.id);
  const previewSheet = useSheetState();

  const [showPreview, isFetching] = useAsyncAction(async () => {
    const override = createWeekOverride(week, { answers, isIll });
    const { sessions } = await fetchPreview(override);
    previewSheet.openSheet({ override, sessions });
  });

  const [applyOverride, isApplying] = useAsyncAction(async () => {
    previewSheet.closeSheet();
    await saveOverride(previewSheet.value.override);
    leaveScreen();
    showToast('Your week is updated');
  });

  const header = (
    <ScreenHeader
      overline={formatWeekRange(week.startDate)}
      title="What’s different?"
      hasBackButton
    />
  );
  const footer = (
    <Button
      label={isApplying ? 'Replanning your week' : 'Preview week'}
      isDisabled={!hasChanges}
      isLoading={isFetching || isApplying}
      onPress={isIll ? showPreview : form.handleSubmit(showPreview)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <AppText color="textSecondary">
        For one week only. What you’ve already logged stays, and so do your loads.
      </AppText>
      <ListCard>
        <SwitchRow
          icon="medkit"
          color="freeze"
          title="I’m sick"
          subtitle="Take the rest of the week off"
          value={isIll}
          onChange={setIsIll}
        />
      </ListCard>
      {isIll ? (
        <EmptyState
          illustration="rest"
          title="Get well soon"
          message="Your plan holds where it is, and one tap a day on Today keeps your streak. If you feel better early, go back to normal from the calendar."
        />
      ) : (
        <>
          <SectionLabel>Days and minutes</SectionLabel>
          <ScheduleStep form={form} answers={answers} />
          <SectionLabel>Equipment you’ll have</SectionLabel>
          <FormField as={EquipmentField} control={form.control} name="equipment" />
        </>
      )}
      {previewSheet.value && (
        <OverridePreviewSheet
          isOpen={previewSheet.isOpen}
          week={week}
          proposedSessions={previewSheet.value.sessions}
          onApply={applyOverride}
          onClose={previewSheet.closeSheet}
        />
      )}
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
