import { describeCalendarWeek, describeRestContext } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/index.js';
import { RecoveryCheck } from '../../streak/components/RecoveryCheck.jsx';
import { StreakStatusNote } from '../../streak/components/StreakStatusNote.jsx';
import { RestCard } from './RestCard.jsx';

export function DayWithoutSession({ summary }) {
  const navigation = useNavigation();
  const { today, week, sessions, activities, planStatus, hasSkippedSession, nextSession } = summary;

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
        <RecoveryCheck date={today} />
        <Button
          isCompact
          label="Feeling better? Open your week"
          variant="secondary"
          onPress={() => navigation.navigate('Calendar', { date: today })}
        />
      </RestCard>
    );
  }
  return (
    <RestCard
      overline={describeCalendarWeek({ week })}
      title="Rest day"
      message={describeRestContext({ date: today, sessions, activities })}
      nextSession={nextSession}
    >
      {/* Only a planned rest day counts for the streak. */}
      {hasSkippedSession ? <StreakStatusNote /> : <RecoveryCheck date={today} />}
    </RestCard>
  );
}
