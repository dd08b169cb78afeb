import { MIN_SWAP_PAIN, getAerobicNouns } from '@kilomile/domain';
import { Banner, HERO_TONES, HeroCard } from '../../../components/index.js';
import { useWeek } from '../../../hooks/usePlan.js';
import { useToday } from '../../../hooks/useToday.js';
import { RunButtons } from './RunButtons.jsx';

export function NoRunCard() {
  const week = useWeek(useToday());
  if (week?.trainingState?.isRunningPaused) {
    return (
      <Banner
        icon="bandage"
        color="run"
        title={`${getAerobicNouns(week).title} is paused`}
        message={`Let the pain settle first. It starts again when you check in with pain below ${MIN_SWAP_PAIN}.`}
      >
        <RunButtons variant="secondary" startLabel="Run anyway" />
      </Banner>
    );
  }
  return (
    <HeroCard
      tone={HERO_TONES.run}
      icon="footsteps"
      overline="Free run"
      title="Going for a run?"
      message="Record your route, pace and splits, or log a run you’ve already done."
    >
      <RunButtons variant="onRun" startLabel="Start a run" />
    </HeroCard>
  );
}
