import {
  REST_STEP_SEC,
  adjustRestSec,
  calculateRemainingRestSec,
  createRestTimer,
  formatDuration,
} from '@kilomile/domain';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../../components/index.js';
import { useClockValue } from '../../../hooks/useClockValue.js';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue.js';
import { useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY, SPACING, useTheme } from '../../../theme/index.js';
import { useUpdateExercisePreference } from '../useUpdateExercisePreference.js';
import { CountdownPanel } from './CountdownPanel.jsx';

const ADJUSTMENTS = [
  { stepCount: -1, label: `−${REST_STEP_SEC}`, description: `Rest ${REST_STEP_SEC} seconds less` },
  { stepCount: 1, label: `+${REST_STEP_SEC}`, description: `Rest ${REST_STEP_SEC} seconds more` },
];

/** An adjustment changes this rest, and the rest time of its exercise from now on. */
export function RestCountdown({ storedTimer, onChange }) {
  const { colors, shadows } = useTheme();
  const { haptics } = useServices();
  const updatePreference = useUpdateExercisePreference(storedTimer.exerciseId);
  const [restSec, changeRestSec] = useOptimisticValue(storedTimer.restSec, (nextRestSec) =>
    Promise.all([
      onChange(createRestTimer({ ...storedTimer, restSec: nextRestSec })),
      updatePreference({ restSec: nextRestSec }),
    ]),
  );
  const remainingSec = useClockValue((now) =>
    calculateRemainingRestSec({ ...storedTimer, restSec }, now),
  );

  const endRest = useEffectEvent(() => {
    haptics.playPulse(PULSE_INTENSITY.timer);
    AccessibilityInfo.announceForAccessibility('Rest is over');
    onChange(null);
  });

  useEffect(() => {
    if (remainingSec === 0) endRest();
  }, [remainingSec]);

  return (
    <CountdownPanel
      label={`Rest · ${formatDuration(restSec)}`}
      remainingSec={remainingSec}
      remainingFraction={remainingSec / restSec}
      style={{ boxShadow: shadows.floating }}
    >
      {ADJUSTMENTS.map(({ stepCount, label, description }) => (
        <Button
          key={label}
          label={label}
          aria-label={description}
          isCompact
          isDisabled={adjustRestSec(restSec, stepCount) === restSec}
          onPress={() => changeRestSec(adjustRestSec(restSec, stepCount))}
          style={[styles.button, { backgroundColor: colors.onPrimaryOverlay }]}
        />
      ))}
      <Button
        label="Skip"
        aria-label="Skip rest"
        variant="onPrimary"
        isCompact
        onPress={() => onChange(null)}
        style={styles.button}
      />
    </CountdownPanel>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 60, paddingHorizontal: SPACING.xs, boxShadow: [] },
});
