import { describeStreakStatus } from '@kilomile/domain';
import { Note } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useStreak } from '../../../stores/useStreak.js';

export function StreakStatusNote() {
  const streak = useStreak();
  const today = useToday();
  return streak && <Note icon="flame-outline">{describeStreakStatus(streak, today)}</Note>;
}
