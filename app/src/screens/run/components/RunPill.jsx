import { getCalendarStatus, isHardSession } from '@kilomile/domain';
import { Pill } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { STATUS_APPEARANCES } from '../../calendar/statusAppearances.js';

export function RunPill({ run }) {
  const status = getCalendarStatus(run, useToday());

  if (status !== 'planned') return <Pill {...STATUS_APPEARANCES[status]} />;
  if (run.focus === 'race') return <Pill label="Race" icon="flag" color="run" />;
  if (isHardSession(run)) return <Pill label="Hard" icon="flash" color="run" />;
  return <Pill label="Easy" icon="leaf" color="success" />;
}
