import { HERO_TONES, HeroCard } from '../../../components/index.js';
import { RunButtons } from './RunButtons.jsx';

export function NoRunCard() {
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
