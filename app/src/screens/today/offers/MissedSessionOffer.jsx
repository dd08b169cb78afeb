import { formatSessionReference } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/index.js';
import { useRecoverableSessions } from '../../calendar/useRecoverableSessions.js';

export function MissedSessionOffer({ week, sessions, today }) {
  const navigation = useNavigation();
  const session = useRecoverableSessions(week, sessions).at(-1);
  if (!session) return null;

  return (
    <ListCard>
      <ListRow
        icon="shuffle"
        title={`You missed ${formatSessionReference(session, today)}`}
        subtitle="Log it, or see if it still fits"
        onPress={() => navigation.navigate('Calendar', { date: today })}
      />
    </ListCard>
  );
}
