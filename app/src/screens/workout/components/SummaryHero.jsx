import { useNavigation } from '@react-navigation/native';
import { Button, HERO_TONES, HeroCard, StatRow } from '../../../components/index.js';

const TONE = HERO_TONES.success;

/** `achievement` comes from `createWorkoutAchievement`. */
export function SummaryHero({ achievement }) {
  const navigation = useNavigation();

  return (
    <HeroCard
      tone={TONE}
      icon="barbell"
      overline="Strength"
      title="Workout done"
      message={achievement.subtitle}
    >
      <StatRow
        stats={achievement.stats}
        align="left"
        valueColor={TONE.text}
        labelColor={TONE.text}
      />
      <Button
        label="Share"
        icon="share-outline"
        variant={TONE.buttonVariant}
        onPress={() => navigation.navigate('ShareCard', { achievement })}
      />
    </HeroCard>
  );
}
