import { describeSessionContext } from '@kilomile/domain';
import { SessionList } from '../../calendar/components/SessionList.jsx';
import { DayWithoutSession } from './DayWithoutSession.jsx';
import { MissingWeekCard } from './MissingWeekCard.jsx';
import { SessionHero } from './SessionHero.jsx';
import { UnplannedDay } from './UnplannedDay.jsx';

/** The day's training, or the reason why there is none. */
export function DayPlan({ summary }) {
  const { week, sessions, activities, planStatus, mainSession, otherSessions } = summary;
  const isWeekMissing = planStatus === 'none' || planStatus === 'expired';

  return (
    <>
      {mainSession && (
        <SessionHero
          session={mainSession}
          context={describeSessionContext({ session: mainSession, sessions, activities, week })}
        />
      )}
      <SessionList sessions={otherSessions} />
      {isWeekMissing && !mainSession && <UnplannedDay today={summary.today} />}
      {isWeekMissing && <MissingWeekCard variant={mainSession ? 'secondary' : 'primary'} />}
      {!isWeekMissing && !mainSession && <DayWithoutSession summary={summary} />}
    </>
  );
}
