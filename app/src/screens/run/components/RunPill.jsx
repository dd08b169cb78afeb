import { isHardSession } from '@kilomile/domain';
import { Pill } from '../../../components/index.js';
import { STATUS_APPEARANCES } from '../../calendar/statusAppearances.js';
import { useSessionStatus } from '../../calendar/useSessionStatus.js';

export function RunPill({ run }) {
  const status = useSessionStatus(run);

  if (status !== 'planned') return <Pill {...STATUS_APPEARANCES[status]} />;
  if (run.focus === 'race') return <Pill label="Race" icon="flag" color="run" />;
  if (isHardSession(run)) return <Pill label="Hard" icon="flash" color="run" />;
  if (run.focus === 'long') return <Pill label="Endurance" icon="infinite" color="lift" />;
  return <Pill label="Easy" icon="leaf" color="success" />;
}
