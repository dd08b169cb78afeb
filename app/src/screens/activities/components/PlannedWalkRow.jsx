import { findUnloggedWalk, formatWeekday, getWeekStart } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/index.js';
import { useSessions } from '../../../hooks/usePlan.js';

/** Leads to the log of a planned walk that is due by `date`, because no activity completes one. */
export function PlannedWalkRow({ date, onLeave }) {
  const navigation = useNavigation();
  const walk = findUnloggedWalk(useSessions(getWeekStart(date), date));
  if (!walk) return null;

  function openWalkLog() {
    onLeave();
    navigation.navigate('RunLog', { sessionId: walk.id, date });
  }

  return (
    <ListRow
      icon="walk"
      color="run"
      title={`Log it as ${formatWeekday(walk.date)}’s walk`}
      subtitle="Then it counts for your plan"
      onPress={openWalkLog}
    />
  );
}
