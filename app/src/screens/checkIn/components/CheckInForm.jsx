import {
  DAYS_PER_WEEK,
  addDays,
  countCompletedSessions,
  describeEarlyClose,
  filterWeekSessions,
  findStandIns,
  formatRelativeWeek,
  isLighterWeekDue,
  isWeekTrained,
  sortSessions,
} from '@kilomile/domain';
import { useRef, useState } from 'react';
import {
  Banner,
  Button,
  ConfirmSheet,
  EffortPicker,
  FormField,
  Note,
  Screen,
} from '../../../components/index.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useEnergy } from '../../../stores/useEnergy.js';
import { GoalReachedBanner } from '../../energy/components/GoalReachedBanner.jsx';
import { TargetsOfferField } from '../../energy/components/TargetsOfferField.jsx';
import { useWeightJumpGuard } from '../../progress/useWeightJumpGuard.js';
import { useCheckInForm } from '../useCheckInForm.js';
import { LighterWeekSwitch } from './LighterWeekSwitch.jsx';
import { PainQuestion } from './PainQuestion.jsx';
import { QuestionCard } from './QuestionCard.jsx';
import { SessionChecklist } from './SessionChecklist.jsx';
import { WeightQuestion } from './WeightQuestion.jsx';

export function CheckInForm({ week, header }) {
  const today = useToday();
  const isPremium = useIsPremium();
  const allSessions = useRecordList('session');
  const sessions = sortSessions(filterWeekSessions(allSessions, week.id));
  const standIns = findStandIns({
    weekId: week.id,
    sessions: allSessions,
    runLogs: useRecordList('runLog'),
  });
  const { result: energy } = useEnergy();
  const { control, answers, handleSubmit, isSubmitting, submitCheckIn } = useCheckInForm(
    week.id,
    energy?.offer,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const offsetsRef = useRef({});
  const scrollRef = useRef(null);
  const { confirmWeight, jumpSheetProps } = useWeightJumpGuard(today);

  const completedSessionIds = [...answers.completedSessionIds, ...standIns.keys()];
  const doneCount = countCompletedSessions(sessions, completedSessionIds);
  const offersLighterWeek =
    isLighterWeekDue(week) && isWeekTrained({ dueCount: sessions.length, doneCount });
  const earlyCloseWarning = describeEarlyClose({
    sessions,
    completedSessionIds: answers.completedSessionIds,
    standIns,
    today,
  });
  const changedWeekLabel = formatRelativeWeek(addDays(week.startDate, DAYS_PER_WEEK), today);

  function saveOffset(fieldName, { nativeEvent }) {
    offsetsRef.current[fieldName] = nativeEvent.layout.y;
  }

  const scrollToField = (fieldName) =>
    scrollRef.current.scrollTo({ y: offsetsRef.current[fieldName] });

  function scrollToError(errors) {
    if (errors.effort) scrollToField('effort');
    else scrollToField(errors.weightKg ? 'weightKg' : 'jointPain');
  }

  async function requestSubmission() {
    if (!(await confirmWeight(answers))) return;
    if (earlyCloseWarning) setIsConfirming(true);
    else submitCheckIn();
  }

  function confirmEarlyClose() {
    setIsConfirming(false);
    submitCheckIn();
  }

  // An offer comes before the required answer, so that it is seen before it is accepted.
  const targetsField = energy && (
    <FormField as={TargetsOfferField} control={control} name="declinesTargets" energy={energy} />
  );
  const footer = (
    <Button
      label="Submit check-in"
      icon={isPremium ? undefined : 'lock-closed'}
      isLoading={isSubmitting}
      onPress={() => handleSubmit(requestSubmission, scrollToError)()}
    />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {!isPremium && (
        <Banner
          icon="lock-closed"
          color="assistant"
          title="Check-ins are part of Premium"
          message="Renew when you submit. Your answers are kept."
        />
      )}
      {earlyCloseWarning && (
        <Banner
          icon="hourglass"
          color="run"
          title="This week isn’t over yet"
          message={earlyCloseWarning}
        />
      )}
      {sessions.length > 0 && (
        <FormField
          as={SessionChecklist}
          control={control}
          name="completedSessionIds"
          sessions={sessions}
          standIns={standIns}
          doneCount={doneCount}
        />
      )}
      {offersLighterWeek && (
        <FormField
          as={LighterWeekSwitch}
          control={control}
          name="takesLighterWeek"
          changedWeekLabel={changedWeekLabel}
        />
      )}
      {energy?.offer && targetsField}
      <QuestionCard
        icon="speedometer"
        color="lift"
        title="How hard was the week?"
        onLayout={(event) => saveOffset('effort', event)}
      >
        <FormField as={EffortPicker} control={control} name="effort" />
      </QuestionCard>
      <PainQuestion
        control={control}
        answers={answers}
        week={week}
        changedWeekLabel={changedWeekLabel}
        onLayout={(event) => saveOffset('jointPain', event)}
        onExpand={() => scrollToField('jointPain')}
      />
      <WeightQuestion control={control} onLayout={(event) => saveOffset('weightKg', event)} />
      <GoalReachedBanner goal={energy?.goal} />
      {!energy?.offer && targetsField}
      <Note>{`Submitting closes week ${week.index} and plans the next one from your answers.`}</Note>
      <ConfirmSheet
        isOpen={isConfirming}
        icon="hourglass"
        color="run"
        title="Close this week early?"
        subtitle="This can’t be undone"
        message={earlyCloseWarning}
        confirmLabel="Close week early"
        cancelLabel="Keep training"
        onConfirm={confirmEarlyClose}
        onClose={() => setIsConfirming(false)}
      />
      <ConfirmSheet {...jumpSheetProps} />
    </Screen>
  );
}
