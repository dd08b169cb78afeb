import {
  calculateActualPace,
  formatPace,
  formatRelativeDay,
  getCalendarStatus,
  getSessionTitle,
  summarizeSession,
} from '@kilomile/domain';
import { ListRow, Pill, getSessionAppearance } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { STATUS_APPEARANCES } from '../../calendar/statusAppearances.js';
import { PaceText } from './PaceText.jsx';

export function RunRow({ run, onPress }) {
  const today = useToday();
  const { distanceUnit } = useProfile();
  const status = getCalendarStatus(run, today);
  const pace = calculateActualPace(run.runTarget);

  const paceText = pace && (
    <PaceText distanceUnit={distanceUnit}>{formatPace(pace, distanceUnit)}</PaceText>
  );
  const statusPill = status === 'planned' ? undefined : <Pill {...STATUS_APPEARANCES[status]} />;

  return (
    <ListRow
      {...getSessionAppearance(run)}
      title={`${getSessionTitle(run)} · ${formatRelativeDay(run.date, today)}`}
      subtitle={summarizeSession(run, { distanceUnit })}
      trailing={paceText ?? statusPill}
      onPress={onPress}
    />
  );
}
