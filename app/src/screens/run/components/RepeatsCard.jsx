import { describeRepeats } from '@kilomile/domain';
import { useProfile } from '../../../hooks/useRecords.js';
import { PaceRowsCard } from './PaceRowsCard.jsx';

/** Each recorded repeat of `runLog` against its target. */
export function RepeatsCard({ runLog: { recording } }) {
  const { distanceUnit } = useProfile();
  const repeats = recording && describeRepeats(recording, distanceUnit);
  return repeats && <PaceRowsCard {...repeats} />;
}
