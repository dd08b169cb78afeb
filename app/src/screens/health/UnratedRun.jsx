import { findUnratedRun } from '@kilomile/domain';
import { useRecords } from '../../hooks/useRecords.js';
import { EffortCard } from './components/EffortCard.jsx';

/** Asks for the one thing about a recent run that the watch could not measure. */
export function UnratedRun({ today }) {
  const runLog = useRecords((records) => findUnratedRun(records, today));
  return runLog ? <EffortCard runLog={runLog} today={today} /> : null;
}
