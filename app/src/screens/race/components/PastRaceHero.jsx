import {
  DAYS_PER_WEEK,
  RACE_DISTANCES,
  addDays,
  formatLongDate,
  getWeekStart,
  hasRunResult,
  listRunStats,
} from '@kilomile/domain';
import {
  Button,
  Note,
  Skeleton,
  StatRow,
  HERO_TONES,
  HeroCard,
} from '../../../components/index.js';
import { useLoadedDateRange } from '../../../hooks/useLoadedDateRange.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { useSessions } from '../../../hooks/usePlan.js';
import { useProfile } from '../../../hooks/useRecords.js';

export function PastRaceHero({ raceGoal, isRecovering }) {
  const profile = useProfile();
  const openSession = useOpenSession();
  // A result that is logged late moves the session to a later date.
  const dateRange = [getWeekStart(raceGoal.date), addDays(raceGoal.date, DAYS_PER_WEEK)];
  const isLoaded = useLoadedDateRange(...dateRange);
  const session = useSessions(...dateRange).find(({ focus }) => focus === 'race');
  if (!isLoaded) return <Skeleton rowCount={2} />;

  const hasResult = session !== undefined && hasRunResult(session);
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
            stats={listRunStats(session, profile)}
            align="left"
            valueColor={tone.text}
            labelColor={tone.text}
          />
        )}
        {session && !hasResult && (
          <Button
            label="Log your result"
            variant={tone.buttonVariant}
            onPress={() => openSession(session)}
          />
        )}
      </HeroCard>
      <Note>
        {isRecovering
          ? 'Recover first: choosing another race or removing this one ends your recovery early.'
          : 'Your recovery is over, and your usual training has resumed.'}
      </Note>
    </>
  );
}
