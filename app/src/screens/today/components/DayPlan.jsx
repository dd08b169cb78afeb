import { describeRestContext, describeSessionContext } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Button, ListCard } from '../../../components/index.js';
import { MissingWeekCard } from './MissingWeekCard.jsx';
import { RestCard } from './RestCard.jsx';
import { SessionHero } from './SessionHero.jsx';
import { SessionLink } from './SessionLink.jsx';

/** The day's training, or the reason why there is none. */
export function DayPlan({ summary }) {
  const navigation = useNavigation();
  const { today, week, sessions, planStatus, mainSession, otherSessions, nextSession } = summary;
  const isWeekMissing = planStatus === 'none' || planStatus === 'expired';

  if (mainSession) {
    return (
      <>
        <SessionHero
          session={mainSession}
          context={describeSessionContext({ session: mainSession, sessions, week })}
        />
        {otherSessions.length > 0 && (
          <ListCard>
            {otherSessions.map((session) => (
              <SessionLink key={session.id} session={session} dayLabel="Also today" />
            ))}
          </ListCard>
        )}
        {isWeekMissing && <MissingWeekCard planStatus={planStatus} />}
      </>
    );
  }
  if (isWeekMissing) return <MissingWeekCard planStatus={planStatus} />;

  if (planStatus === 'upcoming') {
    return (
      <RestCard
        illustration="plan"
        overline="Your plan is ready"
        title="You start on Monday"
        message="Can’t wait? Any session can be started early."
        nextSession={nextSession}
      />
    );
  }
  if (planStatus === 'ill') {
    return (
      <RestCard
        overline={`Time off · Week ${week.index}`}
        title="Get well first"
        message="No training this week, and your plan holds where it is."
        nextSession={nextSession}
      >
        <Button
          isCompact
          label="Feeling better? Open your week"
          variant="text"
          onPress={() => navigation.navigate('Calendar', { date: today })}
        />
      </RestCard>
    );
  }
  return (
    <RestCard
      overline={`Recovery · Week ${week.index}`}
      title="Rest day"
      message={describeRestContext({ date: today, sessions })}
      nextSession={nextSession}
    />
  );
}
