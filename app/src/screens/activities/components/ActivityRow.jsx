import { getActivityTitle, getCalendarStatus, summarizeActivity } from '@kilomile/domain';
import { Icon, ListRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { getActivityAppearance } from '../activityAppearance.js';

export function ActivityRow({ activity, onPress }) {
  const status = getCalendarStatus(activity, useToday());
  const title = getActivityTitle(activity);
  const statusLabel = {
    done: 'Done',
    missed: 'Not logged',
    planned: activity.plan?.lastDate ? 'Planned' : 'Weekly',
  }[status];
  const summary = summarizeActivity(activity);

  return (
    <ListRow
      {...getActivityAppearance(activity)}
      aria-label={`${title}, ${summary}, ${statusLabel}`}
      title={title}
      subtitle={status === 'done' ? summary : `${summary} · ${statusLabel}`}
      trailing={
        status === 'done' ? <Icon name="checkmark-circle" color="success" size={22} /> : undefined
      }
      onPress={onPress}
    />
  );
}
