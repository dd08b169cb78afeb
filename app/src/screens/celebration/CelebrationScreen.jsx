import { formatStreakLength } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import {
  AppText,
  Button,
  Card,
  Divider,
  Icon,
  ListCard,
  Pill,
  Row,
  StatRow,
} from '../../components/index.js';
import { useStreak } from '../../stores/useStreak.js';
import { ACHIEVEMENT_APPEARANCES } from './achievementAppearances.js';
import { Confetti } from './components/Confetti.jsx';
import { Medal } from './components/Medal.jsx';
import { MedalLayout } from './components/MedalLayout.jsx';
import { TopSetRow } from './components/TopSetRow.jsx';
import { useCelebrationTimeline } from './useCelebrationTimeline.js';

export function CelebrationScreen({ navigation, route }) {
  const { achievement } = route.params;
  const { kind, title, subtitle, stats, highlights, topSets = [] } = achievement;
  const { icon, gradient, color } = ACHIEVEMENT_APPEARANCES[kind];
  const streak = useStreak();
  const { medalScale, confettiSpread } = useCelebrationTimeline();
  const medalStyle = useAnimatedStyle(() => ({ transform: [{ scale: medalScale.get() }] }));

  const medal = (
    <>
      <Confetti spread={confettiSpread} />
      <Animated.View style={medalStyle}>
        <Medal icon={icon} gradient={gradient} />
      </Animated.View>
    </>
  );
  const footer = (
    <>
      <Button
        label="Share"
        icon="share-outline"
        onPress={() => navigation.navigate('ShareCard', { achievement })}
      />
      <Button label="Done" variant="secondary" onPress={navigation.goBack} />
    </>
  );

  return (
    <MedalLayout
      gradient={gradient}
      medal={medal}
      title={title}
      subtitle={subtitle}
      footer={footer}
    >
      <Card>
        <StatRow stats={stats} />
        {highlights.length > 0 && <Divider />}
        {highlights.map((highlight) => (
          <Row key={highlight} justify={highlights.length === 1 ? 'center' : 'flex-start'}>
            <Icon name="star" size={16} color={color} />
            <AppText style={styles.highlight}>{highlight}</AppText>
          </Row>
        ))}
      </Card>
      {topSets.length > 0 && (
        <ListCard>
          {topSets.map((topSet) => (
            <TopSetRow key={topSet.exerciseId} topSet={topSet} />
          ))}
        </ListCard>
      )}
      {streak?.current > 0 && (
        <Pill
          icon="flame"
          color="run"
          label={formatStreakLength(streak.current)}
          style={styles.streak}
        />
      )}
    </MedalLayout>
  );
}

const styles = StyleSheet.create({
  highlight: { flexShrink: 1 },
  streak: { alignSelf: 'center' },
});
