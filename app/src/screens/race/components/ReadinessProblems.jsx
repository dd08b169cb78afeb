import { useNavigation } from '@react-navigation/native';
import { Banner, Button } from '../../../components/index.js';

// `stepId` names the answers that can solve a problem.
const PRESENTATIONS_BY_KIND = {
  runCount: { icon: 'footsteps', stepId: 'sessions', actionLabel: 'Change lifts and runs' },
  minutes: { icon: 'time', stepId: 'schedule', actionLabel: 'Change training days' },
  injury: { icon: 'bandage', stepId: 'injuries', actionLabel: 'Update injuries' },
  date: { icon: 'calendar' },
};

export function ReadinessProblems({ problems = [] }) {
  const navigation = useNavigation();

  return problems.map(({ kind, title, cause, advice }) => {
    const { icon, stepId, actionLabel } = PRESENTATIONS_BY_KIND[kind];
    return (
      <Banner key={kind} icon={icon} color="run" title={title} message={`${cause} ${advice}`}>
        {stepId && (
          <Button
            label={actionLabel}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('EditAnswers', { stepId })}
          />
        )}
      </Banner>
    );
  });
}
