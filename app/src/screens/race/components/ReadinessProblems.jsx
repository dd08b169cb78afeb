import { useNavigation } from '@react-navigation/native';
import { Banner, Button } from '../../../components/index.js';

const ICONS_BY_KIND = { runCount: 'footsteps', minutes: 'time', date: 'calendar' };

export function ReadinessProblems({ problems }) {
  const navigation = useNavigation();

  return problems.map(({ kind, title, message }) => (
    <Banner key={kind} icon={ICONS_BY_KIND[kind]} color="run" title={title} message={message}>
      {kind !== 'date' && (
        <Button
          label="Change training days"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('EditAnswers', { stepId: 'schedule' })}
        />
      )}
    </Banner>
  ));
}
