import { formatWeekday, getSessionTitle, isSessionCompleted } from '@kilomile/domain';
import {
  AppText,
  CheckMark,
  ListRow,
  Pill,
  Row,
  getSessionAppearance,
} from '../../../components/index.js';

export function SessionCheckRow({ session, standIn, isMarked, onToggle }) {
  const title = getSessionTitle(session);
  const weekday = formatWeekday(session.date);
  const appearance = getSessionAppearance(session);

  if (standIn || isSessionCompleted(session)) {
    const result = standIn ? `Made up on ${formatWeekday(standIn.date)}` : 'Logged';
    return (
      <ListRow
        {...appearance}
        title={title}
        subtitle={`${weekday} · ${result}`}
        trailing={<Pill label="Done" icon="checkmark" color="success" />}
      />
    );
  }

  const status = (
    <Row>
      <AppText variant="captionStrong" color={isMarked ? 'success' : 'textSecondary'}>
        {isMarked ? 'Done' : 'Skipped'}
      </AppText>
      <CheckMark isChecked={isMarked} fill="successFill" />
    </Row>
  );
  return (
    <ListRow
      {...appearance}
      role="checkbox"
      aria-label={`${title} on ${weekday}`}
      aria-checked={isMarked}
      title={title}
      subtitle={weekday}
      trailing={status}
      onPress={onToggle}
    />
  );
}
