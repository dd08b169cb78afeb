import { describeRoadmapWeek, formatShortDate, getWeekStart } from '@kilomile/domain';
import { ListRow, Pill } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { TextTile } from './TextTile.jsx';

const PILLS_BY_PHASE = {
  taper: { label: 'Taper', color: 'success' },
  race: { label: 'Race', icon: 'flag', color: 'run' },
  recovery: { label: 'Recovery', color: 'assistant' },
};

function getPill({ phase, isLighter }, isCurrent) {
  if (isCurrent) return { label: 'Now', color: 'run' };
  if (phase in PILLS_BY_PHASE) return PILLS_BY_PHASE[phase];
  return isLighter ? { label: 'Lighter', color: 'success' } : null;
}

function getTileColor({ isDone, runCount, liftCount }, isCurrent) {
  if (isCurrent) return 'run';
  return isDone && runCount + liftCount > 0 ? 'success' : 'textSecondary';
}

export function RoadmapRow({ week }) {
  const isCurrent = week.startDate === getWeekStart(useToday());
  const { title, detail } = describeRoadmapWeek(week, useProfile());
  const pill = getPill(week, isCurrent);

  return (
    <ListRow
      accessible
      role="group"
      aria-label={[`Week of ${formatShortDate(week.startDate)}`, pill?.label, title, detail]
        .filter(Boolean)
        .join(', ')}
      leading={<TextTile color={getTileColor(week, isCurrent)}>{week.index ?? '–'}</TextTile>}
      title={title}
      subtitle={detail}
      trailing={pill && <Pill {...pill} />}
    />
  );
}
