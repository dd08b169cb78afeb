import { ListCard } from '../../../components/index.js';
import { useActivities } from '../useActivities.js';
import { useActivitySheet } from '../useActivitySheet.jsx';
import { ActivityRow } from './ActivityRow.jsx';

export function DayActivities({ date }) {
  const activities = useActivities(date, date);
  const { activitySheet, openActivity } = useActivitySheet();

  return (
    <>
      {activities.length > 0 && (
        <ListCard>
          {activities.map((activity) => (
            <ActivityRow
              key={activity.id}
              activity={activity}
              onPress={() => openActivity(activity)}
            />
          ))}
        </ListCard>
      )}
      {activitySheet}
    </>
  );
}
