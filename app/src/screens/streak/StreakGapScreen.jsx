import { AppText, Button, Card, Divider, StatRow } from '../../components/index.js';
import { Medal } from '../celebration/components/Medal.jsx';
import { MedalLayout } from '../celebration/components/MedalLayout.jsx';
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
};

export function StreakGapScreen({ navigation, route }) {
  const { status, message, days, stats, footnote } = route.params.summary;
  const { title, icon, gradient, actionLabel } = PRESENTATIONS_BY_STATUS[status];

  return (
    <MedalLayout
      gradient={gradient}
      medal={<Medal icon={icon} gradient={gradient} />}
      title={title}
      subtitle={message}
      footer={<Button label={actionLabel} onPress={navigation.goBack} />}
    >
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
