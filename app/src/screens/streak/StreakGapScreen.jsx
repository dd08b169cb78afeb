import { describeStreakRepair, findRepairableDate } from '@kilomile/domain';
import { AppText, Button, Card, Divider, StatRow } from '../../components/index.js';
import { useToday } from '../../hooks/useToday.js';
import { useStreak } from '../../stores/useStreak.js';
import { Medal } from '../celebration/components/Medal.jsx';
import { MedalLayout } from '../celebration/components/MedalLayout.jsx';
import { StreakRepair } from './components/StreakRepair.jsx';
import { StreakWeeks } from './components/StreakWeeks.jsx';

const PRESENTATIONS_BY_STATUS = {
  frozen: {
    title: 'Streak frozen',
    icon: 'snow',
    gradient: 'freeze',
    actionLabel: 'Keep it going',
  },
  lost: {
    title: 'Streak lost',
    icon: 'flame',
    gradient: 'muted',
    actionLabel: 'Start a new streak',
  },
  repaired: { title: 'That day counts', icon: 'flame', gradient: 'run', actionLabel: 'Done' },
};

export function StreakGapScreen({ navigation, route }) {
  const streak = useStreak();
  const today = useToday();
  const repairableDate = streak && findRepairableDate(streak, today);
  const { date } = route.params.summary;
  const isRepaired = streak?.statusesByDate[date] === 'active';
  const { status, message, days, stats, footnote } = isRepaired
    ? describeStreakRepair(streak, date)
    : route.params.summary;
  const { title, icon, gradient, actionLabel } = PRESENTATIONS_BY_STATUS[status];

  return (
    <MedalLayout
      gradient={gradient}
      medal={<Medal icon={icon} gradient={gradient} size={144} />}
      title={title}
      subtitle={message}
      footer={<Button label={actionLabel} onPress={navigation.goBack} />}
    >
      {repairableDate && <StreakRepair key={repairableDate} date={repairableDate} />}
      <Card>
        <StreakWeeks weeks={[days]} />
        <Divider />
        <StatRow stats={stats} />
      </Card>
      <AppText variant="caption" color="textSecondary" align="center">
        {footnote}
      </AppText>
    </MedalLayout>
  );
}
