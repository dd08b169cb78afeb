import { applyAdjustment, countSets, createAdjustment, findSessionToEase } from '@kilomile/domain';
import { Button } from '../../../components/index.js';
import { useRecordList, useRunZones } from '../../../hooks/useRecords.js';
import { useScheduleActions } from '../../calendar/useScheduleActions.js';
import { Offer } from './Offer.jsx';

export function EasierSessionOffer({ sessions, today }) {
  const { thresholdPaceSecPerKm } = useRunZones(today);
  const { adjustSession } = useScheduleActions();
  const session = findSessionToEase({
    sessions,
    recoveryChecks: useRecordList('recoveryCheck'),
    today,
  });
  if (!session) return null;

  const adjustment = createAdjustment(session, { isEasier: true }, thresholdPaceSecPerKm);
  const { exerciseSlots, runTarget } = applyAdjustment(session, adjustment);
  const result = runTarget
    ? `${runTarget.durationMin} easy minutes`
    : `${countSets(exerciseSlots)} sets instead of ${countSets(session.exerciseSlots)}`;

  return (
    <Offer
      noticeId={`easier-session:${session.id}`}
      date={session.date}
      icon="bandage"
      color="run"
      title="Feeling sore?"
      message={`Your next ${runTarget ? 'session' : 'workout'} can be ${result}. It still counts.`}
    >
      <Button
        isCompact
        label="Make it easier"
        variant="secondary"
        onPress={() => adjustSession(session, adjustment)}
      />
    </Offer>
  );
}
