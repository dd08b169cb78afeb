import {
  DAYS_PER_WEEK,
  addDays,
  formatWeekday,
  getSessionTitle,
  listMoveOptions,
} from '@kilomile/domain';
import { useState } from 'react';
import { DividedList, Sheet, SwitchRow, getSessionAppearance } from '../../../components/index.js';
import { useWeek } from '../../../hooks/usePlan.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useRecoveryEntries } from '../../activities/useActivities.js';
import { useScheduleActions } from '../useScheduleActions.js';
import { MoveOptionRow } from './MoveOptionRow.jsx';

export function MoveSheet({ isOpen, session, onClose }) {
  const today = useToday();
  const profile = useProfile();
  const week = useWeek(session.date);
  const fromDate = addDays(today, -DAYS_PER_WEEK);
  // Kept from the opening, so that the rows do not change while the sheet closes after a move.
  const [sessions] = useState(useRecoveryEntries(fromDate, addDays(today, 2 * DAYS_PER_WEEK)));
  const { moveSession, exchangeSessions } = useScheduleActions();
  const [exchangesDays, setExchangesDays] = useState(true);
  const inputs = { session, sessions, week, profile, today };
  const exchangeOptions = listMoveOptions({ ...inputs, exchangesDays: true });
  const options = exchangesDays ? exchangeOptions : listMoveOptions(inputs);

  function applyOption({ date, exchangedSession }) {
    onClose();
    if (exchangedSession) exchangeSessions(session, exchangedSession);
    else moveSession(session, date);
  }

  return (
    <Sheet
      isOpen={isOpen}
      {...getSessionAppearance(session)}
      title={`Move ${getSessionTitle(session)}`}
      subtitle={`Now on ${formatWeekday(session.date)}`}
      onClose={onClose}
    >
      <DividedList>
        {exchangeOptions.some(({ exchangedSession }) => exchangedSession) && (
          <SwitchRow
            title="Swap days"
            subtitle={
              exchangesDays ? 'Turn off to do both on one day' : 'Off: you do both on one day'
            }
            value={exchangesDays}
            onChange={setExchangesDays}
          />
        )}
        {options.map((option) => (
          <MoveOptionRow key={option.date} option={option} onPress={() => applyOption(option)} />
        ))}
      </DividedList>
    </Sheet>
  );
}
