import {
  describeRunLog,
  formatRelativeDay,
  getSessionTitle,
  listMatchOptions,
  summarizeSession,
} from '@kilomile/domain';
import {
  CheckMark,
  DividedList,
  ListRow,
  Sheet,
  getSessionAppearance,
  showToast,
} from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useProfile, useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useChangeMatch } from '../useChangeMatch.js';

/** Lets `runLog` count as another run of its week, or as none. */
export function MatchSheet({ isOpen, runLog, onClose }) {
  const changeMatch = useChangeMatch();
  const today = useToday();
  const profile = useProfile();
  const sessions = listMatchOptions(runLog, useRecordList('session'));

  const options = [
    ...sessions.map((session) => ({
      ...getSessionAppearance(session),
      sessionId: session.id,
      title: getSessionTitle(session),
      subtitle: `${formatRelativeDay(session.date, today)} · ${summarizeSession(session, profile)}`,
    })),
    {
      icon: 'add',
      color: 'lift',
      sessionId: null,
      title: 'An extra run',
      subtitle: 'Your planned runs stay open',
    },
  ];

  const [chooseMatch] = useAsyncAction(async (sessionId) => {
    onClose();
    if (sessionId === runLog.sessionId) return;
    const session = sessions.find(({ id }) => id === sessionId);
    if (await changeMatch(runLog, session)) showToast('Match changed');
  });

  return (
    <Sheet
      isOpen={isOpen}
      icon="swap-horizontal"
      color="run"
      title="Which run was this?"
      subtitle={describeRunLog(runLog, { today, units: profile })}
      onClose={onClose}
    >
      <DividedList>
        {options.map(({ sessionId, ...rowProps }) => (
          <ListRow
            key={sessionId}
            {...rowProps}
            role="radio"
            aria-checked={sessionId === runLog.sessionId}
            trailing={<CheckMark isChecked={sessionId === runLog.sessionId} />}
            onPress={() => chooseMatch(sessionId)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
