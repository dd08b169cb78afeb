import { isSessionCompleted } from '@kilomile/domain';
import { useEffect } from 'react';
import { useRecords } from '../../hooks/useRecords.js';
import { useHealthStore } from '../../stores/AppContext.js';
import { subscribeToResume } from '../../utils/appResume.js';

function countOwnLogs({ session, runLog, activityLog }) {
  const lifts = Object.values(session).filter(({ kind }) => kind === 'lift');
  const logs = [...Object.values(runLog), ...Object.values(activityLog)];
  const ownLogs = logs.filter(({ source }) => source !== 'health');
  return lifts.filter(isSessionCompleted).length + ownLogs.length;
}

/** Reads when the app opens, and when the athlete logs what may be the watch's workout again. */
export function useHealthUpdates() {
  const readChanges = useHealthStore((state) => state.readChanges);
  const ownLogCount = useRecords(countOwnLogs);

  useEffect(() => {
    readChanges();
    return subscribeToResume(readChanges);
  }, [readChanges, ownLogCount]);
}
