import { listHeadlineStats } from '@kilomile/domain';
import { StatRow } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile, useRecord, useRecordList, useRunZones } from '../../../hooks/useRecords.js';
import { useSessionWithRest } from '../../../hooks/useSessionWithRest.js';
import { SetProgress } from './SetProgress.jsx';

export function SessionStats({ session, color }) {
  const profile = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(session.date);
  const setLogs = useRecordList('setLog', ({ sessionId }) => sessionId === session.id);
  const runLog = useRecord('runLog', session.id);
  const activityLog = useRecord('activityLog', session.id);
  const timedSession = useSessionWithRest(session);
  const customExercises = useCustomExercises();

  if (session.kind === 'lift' && session.state === 'inProgress')
    return <SetProgress session={session} setLogs={setLogs} />;

  const stats = listHeadlineStats({
    session: timedSession,
    setLogs,
    customExercises,
    runLog,
    activityLog,
    thresholdPaceSecPerKm,
    units: profile,
  });
  return <StatRow stats={stats} align="left" valueColor={color} labelColor={color} />;
}
