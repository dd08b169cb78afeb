import {
  formatLongHistoryDate,
  formatRelativeDay,
  getSessionTitle,
  summarizeSession,
} from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, Button, ScreenHeader } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useSessionWithRest } from '../../../hooks/useSessionWithRest.js';
import { useToday } from '../../../hooks/useToday.js';
import { SCREEN_MARGIN, SPACING } from '../../../theme/index.js';
import { STATUS_APPEARANCES } from '../../calendar/statusAppearances.js';
import { useSessionStatus } from '../../calendar/useSessionStatus.js';
import { useStartWorkout } from '../useStartWorkout.js';
import { ElapsedTime } from './ElapsedTime.jsx';
import { EndEditingButton } from './EndEditingButton.jsx';
import { FinishButton } from './FinishButton.jsx';
import { SetCountBar } from './SetCountBar.jsx';

function renderOverline(session, { status, today }) {
  const { state, date, startedAt } = session;
  if (status === 'missed' || status === 'madeUp')
    return `${STATUS_APPEARANCES[status].label} · ${formatRelativeDay(date, today)}`;
  if (state !== 'inProgress') return date === today ? 'Today' : formatLongHistoryDate(date, today);
  if (date !== today) return `In progress · ${formatRelativeDay(date, today)}`;
  return (
    <>
      In progress · <ElapsedTime startedAt={startedAt} />
    </>
  );
}

/** `mode` is the state of `session`, or 'editing' while a finished workout is being corrected. */
export function WorkoutHeader({ session, mode, hasBackButton, onFinish, onStopEditing }) {
  const today = useToday();
  const profile = useProfile();
  const startWorkout = useStartWorkout();
  const timedSession = useSessionWithRest(session);
  const status = useSessionStatus(session);
  const isEmpty = session.exerciseSlots.length === 0;

  return (
    <>
      <ScreenHeader
        overline={renderOverline(session, { status, today })}
        title={getSessionTitle(session)}
        hasBackButton={hasBackButton}
      >
        {mode === 'planned' && !isEmpty && (
          <Button label="Start" icon="play" isCompact onPress={() => startWorkout(session)} />
        )}
        {mode === 'inProgress' && <FinishButton isInHeader onPress={onFinish} />}
        {mode === 'editing' && (
          <EndEditingButton
            label="Done"
            isCompact
            interceptsBack={hasBackButton}
            onEnd={onStopEditing}
          />
        )}
      </ScreenHeader>
      {mode === 'planned' && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
          style={styles.status}
        >
          {summarizeSession(timedSession, profile)}
        </AppText>
      )}
      {(mode === 'inProgress' || mode === 'editing') && <SetCountBar style={styles.status} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.sm },
});
