import { formatCount } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Pill, PressableScale } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useStreak } from '../../../stores/useStreak.js';
import { SIZES } from '../../../theme/index.js';

/** The flame is an outline until today counts. */
export function StreakPill() {
  const navigation = useNavigation();
  const today = useToday();
  const streak = useStreak();
  if (!streak) return null;

  const length = formatCount(streak.current, 'day');
  return (
    <PressableScale
      aria-label={`Streak: ${length}`}
      onPress={() => navigation.navigate('StreakHistory')}
      style={styles.target}
    >
      <Pill
        icon={streak.lastActiveDate === today ? 'flame' : 'flame-outline'}
        color={streak.current > 0 ? 'run' : 'textSecondary'}
        label={length}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
