import { describeHistoryEntry } from '@kilomile/domain';
import { getSessionAppearance } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { getActivityAppearance } from '../../activities/activityAppearance.js';
import { FigureRow } from './FigureRow.jsx';

export function EntryRow({ entry, onPress }) {
  const today = useToday();
  const { distanceUnit } = useProfile();
  const { kind, record } = entry;
  const { title, subtitle, amount } = describeHistoryEntry(entry, { today, distanceUnit });
  const appearance =
    kind === 'activity' ? getActivityAppearance(record) : getSessionAppearance({ ...record, kind });

  return (
    <FigureRow
      {...appearance}
      title={title}
      subtitle={subtitle}
      figure={amount}
      onPress={onPress}
    />
  );
}
