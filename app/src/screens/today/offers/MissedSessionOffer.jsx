import { formatSessionReference, listRecoverableSessions } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/index.js';

export function MissedSessionOffer({ week, sessions, today }) {
  const navigation = useNavigation();
  const session = listRecoverableSessions({ week, sessions, today }).at(-1);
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
