import {
  NO_ADJUSTMENT,
  applyAdjustment,
  applyRestPreferences,
  countSets,
  createAdjustment,
  estimateSessionMinutes,
  fitAdjustmentToRests,
  formatCount,
  formatDistance,
  getSessionTitle,
  isRunning,
  summarizeSession,
} from '@kilomile/domain';
import { useState } from 'react';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Chip,
  Field,
  Row,
  SegmentedControl,
  Sheet,
  SwitchRow,
  getSessionAppearance,
} from '../../../components/index.js';
import { useProfile, useRecords, useRunZones } from '../../../hooks/useRecords.js';
import { useScheduleActions } from '../useScheduleActions.js';

const MINUTE_CHOICES = [10, 15, 20, 25, 30, 40, 45, 60, 75, 90, 120];
const MODE_OPTIONS = [
  { value: null, label: 'Run' },
  { value: 'walk', label: 'Walk' },
  { value: 'ride', label: 'Ride' },
];
const EASIER_DESCRIPTIONS = { lift: 'Fewer sets and reps', run: 'Shorter, at an easy pace' };

function describeSize(session, profile) {
  const minutes = `${estimateSessionMinutes(session)} min`;
  if (session.kind === 'lift')
    return `${formatCount(countSets(session.exerciseSlots), 'set')} · ${summarizeSession(session, profile)}`;
  return isRunning(session)
    ? `${formatDistance(session.runTarget.distanceKm, profile.distanceUnit)} · ${minutes}`
    : minutes;
}

/** Makes `session` shorter or easier, or an easy run a walk or a ride, with a preview. */
export function AdjustSheet({ isOpen, session, onClose }) {
  const profile = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(session.date);
  const { adjustSession } = useScheduleActions();
  const [choices, setChoices] = useState(session.edits.adjustment ?? NO_ADJUSTMENT);
  const updateChoices = (changes) => setChoices({ ...choices, ...changes });

  const preferences = useRecords((records) => records.exercisePreference);
  const adjustment = fitAdjustmentToRests(
    session,
    createAdjustment(session, choices, thresholdPaceSecPerKm),
    preferences,
  );
  const [fullSession, adjustedSession] = [null, adjustment].map((value) =>
    applyRestPreferences(applyAdjustment(session, value), preferences),
  );
  const fullMinutes = estimateSessionMinutes(fullSession);

  function applyChoices() {
    onClose();
    if (adjustment || session.edits.adjustment) adjustSession(session, adjustment);
  }

  return (
    <Sheet
      isOpen={isOpen}
      icon="options"
      title={`Adjust ${getSessionTitle(fullSession)}`}
      subtitle="Only this once, and it still counts"
      footer={<Button label="Apply" onPress={applyChoices} />}
      onClose={onClose}
    >
      <Field label="How many minutes do you have?">
        <Row isWrapping role="radiogroup" aria-label="Minutes">
          {[...MINUTE_CHOICES.filter((minutes) => minutes < fullMinutes), null].map(
            (maxMinutes) => (
              <Chip
                key={String(maxMinutes)}
                role="radio"
                label={maxMinutes ? String(maxMinutes) : `All ${fullMinutes}`}
                isSelected={maxMinutes === choices.maxMinutes}
                onPress={() => updateChoices({ maxMinutes })}
              />
            ),
          )}
        </Row>
      </Field>
      {fullSession.focus === 'easy' && isRunning(fullSession) && (
        <SegmentedControl
          label="Run, walk or ride"
          options={MODE_OPTIONS}
          value={choices.workoutType}
          onChange={(workoutType) => updateChoices({ workoutType })}
        />
      )}
      <SwitchRow
        title="Take it easier"
        subtitle={EASIER_DESCRIPTIONS[session.kind]}
        value={choices.isEasier}
        onChange={(isEasier) => updateChoices({ isEasier })}
      />
      <View aria-live="polite">
        <Banner
          {...getSessionAppearance(adjustedSession)}
          title={getSessionTitle(adjustedSession)}
          message={describeSize(adjustedSession, profile)}
        />
      </View>
    </Sheet>
  );
}
