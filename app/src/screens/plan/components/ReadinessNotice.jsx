import { getRacePhase, projectRoadmap } from '@kilomile/domain';
import { useNoticeDismissal } from '../../../hooks/useNoticeDismissal.js';
import { useCheckInWeek } from '../../../hooks/usePlan.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { useProjection } from '../../../hooks/useProjection.js';
import { useToday } from '../../../hooks/useToday.js';
import { ReadinessBanner } from './ReadinessBanner.jsx';

/** Today's ReadinessBanner. A dismissal holds for the rest of the race's phase. */
export function ReadinessNotice({ raceGoal }) {
  const today = useToday();
  const isPremium = useIsPremium();
  // Until its check-in, a finished week has not earned its progress.
  const { isDue: isCheckInDue } = useCheckInWeek();
  const noticeId = `off-track:${raceGoal.distance}:${raceGoal.date}:${getRacePhase(raceGoal, today)}`;
  const [isDismissed, dismissNotice] = useNoticeDismissal(noticeId, raceGoal.date);

  const isRelevant = isPremium && raceGoal.date > today && !isCheckInDue && !isDismissed;
  const problems = useProjection(projectRoadmap, isRelevant ? {} : null)?.problems;
  if (!problems?.length) return null;

  return <ReadinessBanner problems={problems} onDismiss={dismissNotice} />;
}
