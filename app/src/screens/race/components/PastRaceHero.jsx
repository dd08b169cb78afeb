import {
  DAYS_PER_WEEK,
  RACE_DISTANCES,
  addDays,
  formatLongDate,
  getWeekStart,
  listRunLogStats,
  listSessionActions,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  HERO_TONES,
  HeroCard,
  Note,
  Skeleton,
  StatRow,
} from '../../../components/index.js';
import { useLoadedDateRange } from '../../../hooks/useLoadedDateRange.js';
import { useSessions } from '../../../hooks/usePlan.js';
import { useProfile, useRecord } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useScheduleActions } from '../../calendar/useScheduleActions.js';

function describeRecovery({ session, hasResult, isRecovering }) {
  if (session?.state === 'skipped') return 'You skipped this race, so no recovery follows it.';
  if (!hasResult) return 'Recovery follows only a race that you ran.';
  return isRecovering
    ? 'Your recovery continues, even if you choose another race or remove this one.'
    : 'Your recovery is over, and your usual training has resumed.';
}

export function PastRaceHero({ raceGoal, isRecovering }) {
  const profile = useProfile();
  const navigation = useNavigation();
  const today = useToday();
  const { skipSession } = useScheduleActions();
  // A result that is logged late moves the session to a later date.
  const dateRange = [getWeekStart(raceGoal.date), addDays(raceGoal.date, DAYS_PER_WEEK)];
  const isLoaded = useLoadedDateRange(...dateRange);
  const session = useSessions(...dateRange).find(({ focus }) => focus === 'race');
  const runLog = useRecord('runLog', session?.id);
  const week = useRecord('week', session?.weekId);
  if (!isLoaded) return <Skeleton rowCount={2} />;

  const hasResult = runLog !== undefined;
  const canSkip = session && listSessionActions({ session, week, today }).includes('skip');
  const tone = hasResult ? HERO_TONES.success : HERO_TONES.run;

  return (
    <>
      <HeroCard
        tone={tone}
        icon={hasResult ? 'medal' : 'flag'}
        overline={hasResult ? 'You finished' : 'Race day has passed'}
        title={RACE_DISTANCES[raceGoal.distance].label}
        message={formatLongDate(raceGoal.date)}
      >
        {hasResult && (
          <StatRow
            stats={listRunLogStats(runLog, profile)}
            align="left"
            valueColor={tone.text}
            labelColor={tone.text}
          />
        )}
        {session && !hasResult && (
          <Button
            label={session.state === 'skipped' ? 'I ran it after all' : 'Log your result'}
            variant={tone.buttonVariant}
            onPress={() => navigation.navigate('RunLog', { sessionId: session.id })}
          />
        )}
        {canSkip && (
          <Button
            label="I didn’t run it"
            variant="onRunSecondary"
            onPress={() => skipSession(session)}
          />
        )}
      </HeroCard>
      <Note>{describeRecovery({ session, hasResult, isRecovering })}</Note>
    </>
  );
}
