import {
  PHASE_LABELS,
  RACE_DISTANCES,
  describeRaceCountdown,
  formatDate,
  getRacePhase,
} from '@kilomile/domain';
import { AppText, Row, HERO_TONES, HeroCard } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';

export function CountdownHero({ raceGoal }) {
  const today = useToday();
  const { value, label } = describeRaceCountdown(raceGoal, today);
  const tone = HERO_TONES.run;

  return (
    <HeroCard
      tone={tone}
      icon="flag"
      overline={`${PHASE_LABELS[getRacePhase(raceGoal, today)]} phase`}
      title={RACE_DISTANCES[raceGoal.distance].label}
      message={formatDate(raceGoal.date, 'dddd D MMMM YYYY')}
    >
      <Row accessible role="group" aria-label={`${value} ${label}`} isWrapping align="baseline">
        <AppText variant="display" color={tone.text}>
          {value}
        </AppText>
        <AppText variant="heading" color={tone.text}>
          {label}
        </AppText>
      </Row>
    </HeroCard>
  );
}
