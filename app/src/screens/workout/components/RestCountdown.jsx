import { calculateRemainingRestSec, formatDuration } from '@kilomile/domain';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useClockValue } from '../../../hooks/useClockValue.js';
import { useRestTimerStore, useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY, useTheme } from '../../../theme/index.js';
import { CountdownPanel } from './CountdownPanel.jsx';
import { RestButtons } from './RestButtons.jsx';

export function RestCountdown({ restTimer }) {
  const { shadows } = useTheme();
  const { haptics } = useServices();
  const stopRest = useRestTimerStore((state) => state.stopRest);
  const remainingSec = useClockValue((now) => calculateRemainingRestSec(restTimer, now));
  const { restSec } = restTimer;

  const endRest = useEffectEvent(() => {
    haptics.playPulse(PULSE_INTENSITY.timer);
    AccessibilityInfo.announceForAccessibility('Rest is over');
    stopRest();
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
      <RestButtons restSec={restSec} />
    </CountdownPanel>
  );
}
