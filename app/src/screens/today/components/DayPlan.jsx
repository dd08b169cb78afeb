import { describeSessionContext } from '@kilomile/domain';
import { ListCard } from '../../../components/index.js';
import { DayWithoutSession } from './DayWithoutSession.jsx';
import { MissingWeekCard } from './MissingWeekCard.jsx';
import { SessionHero } from './SessionHero.jsx';
import { SessionLink } from './SessionLink.jsx';

/** The day's training, or the reason why there is none. */
export function DayPlan({ summary }) {
  const { week, sessions, planStatus, mainSession, otherSessions } = summary;
  const isWeekMissing = planStatus === 'none' || planStatus === 'expired';

  return (
    <>
      {mainSession && (
        <SessionHero
          session={mainSession}
          context={describeSessionContext({ session: mainSession, sessions, week })}
        />
      )}
      {otherSessions.length > 0 && (
        <ListCard>
          {otherSessions.map((session) => (
            <SessionLink key={session.id} session={session} dayLabel="Also today" />
          ))}
        </ListCard>
      )}
      {isWeekMissing && <MissingWeekCard planStatus={planStatus} />}
      {!isWeekMissing && !mainSession && <DayWithoutSession summary={summary} />}
    </>
  );
}
