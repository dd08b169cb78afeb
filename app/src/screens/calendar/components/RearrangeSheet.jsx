import {
  DAYS_PER_WEEK,
  applyRearrangement,
  canRestDaysFitMore,
  filterWeekSessions,
  getWeekProfile,
  proposeRearrangement,
} from '@kilomile/domain';
import { useMemo, useState } from 'react';
import { Button, Sheet, SwitchRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { useScheduleActions } from '../useScheduleActions.js';
import { WeekPreview } from './WeekPreview.jsx';

/** Previews the best placement of what is left of `week`. `sessions` include its neighbours. */
export function RearrangeSheet({ isOpen, week, sessions, onClose }) {
  const today = useToday();
  const { rearrangeSessions } = useScheduleActions();
  const [usesRestDays, setUsesRestDays] = useState(false);
  const hasRestDays = getWeekProfile(week).availableDays.length < DAYS_PER_WEEK;
  const weekSessions = filterWeekSessions(sessions, week.id);
  const proposal = useMemo(
    () => proposeRearrangement({ week, sessions, today, usesRestDays }),
    [week, sessions, today, usesRestDays],
  );
  const suggestsRestDays = useMemo(
    () => canRestDaysFitMore({ week, sessions, today }),
    [week, sessions, today],
  );

  function applyProposal() {
    onClose();
    rearrangeSessions(weekSessions, proposal);
  }

  return (
    <Sheet
      isOpen={isOpen}
      icon="shuffle"
      title="The rest of your week"
      subtitle="Key sessions first, with time to recover"
      footer={<Button label="Apply" onPress={applyProposal} />}
      onClose={onClose}
    >
      {hasRestDays && (
        <SwitchRow
          title="Use my rest days too"
          subtitle={suggestsRestDays ? 'Suggested: more of your sessions fit' : null}
          value={usesRestDays}
          onChange={setUsesRestDays}
        />
      )}
      <WeekPreview
        sessions={weekSessions}
        proposedSessions={applyRearrangement(weekSessions, proposal)}
      />
    </Sheet>
  );
}
