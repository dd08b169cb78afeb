import {
  createWorkoutOperation,
  describeHealthRun,
  findRunLink,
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
import { useDispatchOperation } from '../../../hooks/useDispatchOperation.js';
import { useProfile, useRecordList } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { useStores } from '../../../stores/AppContext.js';

/** Lets a run from the watch count as another run of its week, or as none. */
export function MatchSheet({ isOpen, runLog, onClose }) {
  const { recordStore } = useStores();
  const dispatchOperation = useDispatchOperation();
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

  async function changeMatch(sessionId) {
    onClose();
    const { records } = recordStore.getState();
    const link = findRunLink(records, runLog);
    if (!link || sessionId === runLog.sessionId) return;

    const { op, payload } = createWorkoutOperation(link, records, { logId: sessionId ?? link.id });
    if (await dispatchOperation(op, payload)) showToast('Match changed');
  }

  return (
    <Sheet
      isOpen={isOpen}
      icon="swap-horizontal"
      color="run"
      title="Which run was this?"
      subtitle={describeHealthRun(runLog, { today, units: profile })}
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
            onPress={() => changeMatch(sessionId)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
