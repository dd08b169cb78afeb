import {
  estimateSessionMinutes,
  formatCount,
  formatDate,
  formatDistance,
  getExercise,
  getSessionTitle,
  isRunning,
} from '@kilomile/domain';
import { Divider } from '../../../components/index.js';
import { useCustomExercises } from '../../../hooks/useExercise.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useSessionWithRest } from '../../../hooks/useSessionWithRest.js';
import { ChangeRow } from '../components/ChangeRow.jsx';
import { ProposalHeading } from './ProposalHeading.jsx';

export function SessionAdjustment({ entries: [entry] }) {
  const before = useSessionWithRest(entry.before);
  const after = useSessionWithRest(entry.after);
  const { distanceUnit } = useProfile();
  const customExercises = useCustomExercises();

  const createRow = (name, formatValue) => ({
    name,
    before: formatValue(before),
    after: formatValue(after),
  });
  const createSlotRow = ({ id, exerciseId }) =>
    createRow(getExercise(exerciseId, customExercises).name, ({ exerciseSlots }) => {
      const slot = exerciseSlots.find((candidate) => candidate.id === id);
      return slot && formatCount(slot.sets, 'set');
    });
  const changedRows = [
    createRow('Session', getSessionTitle),
    before.runTarget &&
      isRunning(before) &&
      createRow('Distance', ({ runTarget }) => formatDistance(runTarget.distanceKm, distanceUnit)),
    ...before.exerciseSlots.map(createSlotRow),
  ].filter((row) => row && row.before !== row.after);

  return (
    <>
      <ProposalHeading parts={[formatDate(before.date, 'dddd D MMM'), getSessionTitle(before)]} />
      {changedRows.map((row, index) => (
        <ChangeRow key={index} {...row} />
      ))}
      <Divider />
      <ChangeRow {...createRow('Time', (session) => `${estimateSessionMinutes(session)} min`)} />
    </>
  );
}
