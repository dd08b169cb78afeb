import {
  MAX_MINUTES_PER_DAY,
  MIN_RUN_MIN,
  formatLongDate,
  listEffectiveSessions,
  listMoveWarnings,
  summarizeSession,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  EffortPicker,
  Field,
  ListRow,
  Note,
  SegmentedControl,
  Sheet,
  Stepper,
  getSessionAppearance,
} from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { FOCUS_OPTIONS_BY_KIND } from '../focusOptions.js';
import { useScheduleActions } from '../useScheduleActions.js';
import { useSessionDraft } from '../useSessionDraft.js';
import { RecoveryWarning } from './RecoveryWarning.jsx';
import { WeekdayPicker } from './WeekdayPicker.jsx';

const DURATION_STEP_MIN = 5;
const KIND_OPTIONS = [
  { value: 'lift', label: 'Lift' },
  { value: 'run', label: 'Run' },
  { value: 'activity', label: 'Other' },
];
const PAST_ACTION_LABELS = { lift: 'Add as done', run: 'Enter distance and time' };

/** Plans a session for today or later, or logs one for a day that has passed. */
export function AddSessionSheet({ isOpen, initialDate, nearbySessions, onAddActivity, onClose }) {
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const { addSession, addFinishedWorkout } = useScheduleActions();
  const { draft, session, updateDraft } = useSessionDraft(initialDate);
  const { kind, date, focus } = session;
  const isPast = date < today;
  const sessions = listEffectiveSessions(nearbySessions, today);
  const [warning] = listMoveWarnings({ session, date, sessions });

  function changeKind(nextKind) {
    if (nextKind !== 'activity')
      return updateDraft({ focus: FOCUS_OPTIONS_BY_KIND[nextKind][0].value });
    onClose();
    return onAddActivity(date);
  }

  function submitDraft() {
    onClose();
    if (!isPast) addSession(session);
    else if (kind === 'lift') addFinishedWorkout(session, draft.effort);
    else navigation.navigate('RunLog', { date, focus });
  }

  const footer = (
    <Button
      label={isPast ? PAST_ACTION_LABELS[kind] : 'Add to my week'}
      isDisabled={isPast && kind === 'lift' && draft.effort === null}
      onPress={submitDraft}
    />
  );

  return (
    <Sheet
      isOpen={isOpen}
      {...getSessionAppearance(session)}
      title="Add a session"
      subtitle={formatLongDate(date)}
      footer={footer}
      onClose={onClose}
    >
      <WeekdayPicker value={date} onChange={(value) => updateDraft({ date: value })} />
      <SegmentedControl
        label="Kind of training"
        options={KIND_OPTIONS}
        value={kind}
        onChange={changeKind}
      />
      <SegmentedControl
        label="Type of session"
        options={FOCUS_OPTIONS_BY_KIND[kind]}
        value={focus}
        onChange={(value) => updateDraft({ focus: value })}
      />
      {!isPast && kind === 'run' && (
        <ListRow
          title="Length"
          subtitle={summarizeSession(session, profile)}
          trailing={
            <Stepper
              label="length"
              unit="min"
              min={MIN_RUN_MIN}
              max={MAX_MINUTES_PER_DAY}
              step={DURATION_STEP_MIN}
              value={draft.durationMin}
              onChange={(durationMin) => updateDraft({ durationMin })}
            />
          }
        />
      )}
      {!isPast && kind === 'lift' && <Note>You choose the exercises when you open it.</Note>}
      {isPast && kind === 'lift' && (
        <Field label="How hard was it?">
          <EffortPicker value={draft.effort} onChange={(effort) => updateDraft({ effort })} />
        </Field>
      )}
      {!isPast && warning && <RecoveryWarning warning={warning} />}
    </Sheet>
  );
}
