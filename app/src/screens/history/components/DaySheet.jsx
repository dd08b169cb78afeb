import { formatLongHistoryDate } from '@kilomile/domain';
import { Sheet } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useOpenEntry } from '../useOpenEntry.js';
import { DayRows } from './DayRows.jsx';

/** All that was logged on `date`. */
export function DaySheet({ isOpen, date, onClose }) {
  const today = useToday();
  const { openEntry, activitySheet } = useOpenEntry();

  function closeAndOpen(entry) {
    onClose();
    openEntry(entry);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        icon="calendar"
        color="run"
        title={formatLongHistoryDate(date, today)}
        onClose={onClose}
      >
        <DayRows key={date} date={date} onOpenEntry={closeAndOpen} />
      </Sheet>
      {activitySheet}
    </>
  );
}
