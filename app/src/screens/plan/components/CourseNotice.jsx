import { getRacePhase, projectRoadmap } from '@kilomile/domain';
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useCheckInWeek } from '../../../hooks/usePlan.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { useProjection } from '../../../hooks/useProjection.js';
import { useRecord } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { CourseBanner } from './CourseBanner.jsx';

/** Today's CourseBanner. A dismissal holds for the rest of the race's phase. */
export function CourseNotice({ raceGoal }) {
  const today = useToday();
  const dispatchOperation = useDispatchOperation();
  const isPremium = useIsPremium();
  // Until its check-in, a finished week has not earned its progress.
  const { isDue: isCheckInDue } = useCheckInWeek();
  const noticeId = `off-track:${raceGoal.distance}:${raceGoal.date}:${getRacePhase(raceGoal, today)}`;
  const isDismissed = useRecord('notice', noticeId) !== undefined;

  const isRelevant = isPremium && raceGoal.date > today && !isCheckInDue && !isDismissed;
  const problems = useProjection(projectRoadmap, isRelevant ? {} : null)?.problems;
  if (!problems?.length) return null;

  return (
    <CourseBanner
      problems={problems}
      onDismiss={() => dispatchOperation('dismissNotice', { noticeId, date: raceGoal.date })}
    />
  );
}
