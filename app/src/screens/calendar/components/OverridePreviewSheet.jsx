import { filterWeekSessions, formatWeekRange, sortSessions } from '@kilomile/domain';
import { Button, Sheet } from '../../../components/index.js';
import { useRecordList } from '../../../hooks/useRecords.js';
import { WeekPreview } from './WeekPreview.jsx';

export function OverridePreviewSheet({ isOpen, week, proposedSessions, onApply, onClose }) {
  const sessions = sortSessions(filterWeekSessions(useRecordList('session'), week.id));

  return (
    <Sheet
      isOpen={isOpen}
      icon="calendar"
      title={`Preview of ${formatWeekRange(week.startDate)}`}
      subtitle="The week after returns to normal"
      footer={<Button label="Apply" onPress={onApply} />}
      onClose={onClose}
    >
      <WeekPreview sessions={sessions} proposedSessions={proposedSessions} showsExercises />
    </Sheet>
  );
}
