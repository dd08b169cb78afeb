import {
  formatCount,
  formatLongDate,
  formatRelativeDay,
  getCalendarStatus,
  getSessionTitle,
  summarizeSession,
} from '@kilomile/domain';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText, Button, ProgressBar, Row, ScreenHeader } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { useStartWorkout } from '../useStartWorkout.js';
import { ElapsedTime } from './ElapsedTime.jsx';

function renderOverline(session, today) {
  const { state, date, startedAt } = session;
  if (getCalendarStatus(session, today) === 'missed')
    return `Missed · ${formatRelativeDay(date, today)}`;
  if (state !== 'inProgress') return date === today ? 'Today' : formatLongDate(date);
  if (date !== today) return `In progress · ${formatRelativeDay(date, today)}`;
  return (
    <>
      In progress · <ElapsedTime startedAt={startedAt} />
    </>
  );
}

/** `mode` is the state of `session`, or 'editing' while a finished workout is being corrected. */
export function WorkoutHeader({ session, mode, completion, onFinish, onStopEditing }) {
  const today = useToday();
  const profile = useProfile();
  const startWorkout = useStartWorkout();
  const { loggedCount, setCount, fraction } = completion;
  const hasProgressBar = setCount > 0 && (mode === 'inProgress' || mode === 'editing');

  function handleFinish() {
    Keyboard.dismiss();
    onFinish();
  }

  return (
    <>
      <ScreenHeader overline={renderOverline(session, today)} title={getSessionTitle(session)}>
        {mode === 'planned' && (
          <Button label="Start" icon="play" isCompact onPress={() => startWorkout(session)} />
        )}
        {mode === 'inProgress' && (
          <Button label="Finish" isCompact isDisabled={setCount === 0} onPress={handleFinish} />
        )}
        {mode === 'editing' && <Button label="Done" isCompact onPress={onStopEditing} />}
      </ScreenHeader>
      {mode === 'planned' && (
        <AppText variant="caption" color="textSecondary" style={styles.status}>
          {summarizeSession(session, profile)}
        </AppText>
      )}
      {hasProgressBar && (
        <Row gap="md" style={styles.status}>
          <ProgressBar label="Sets done" progress={fraction} style={styles.bar} />
          <AppText variant="caption" color="textSecondary">
            {`${loggedCount} of ${formatCount(setCount, 'set')}`}
          </AppText>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
  bar: { flex: 1 },
});
