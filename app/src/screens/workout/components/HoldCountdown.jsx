import { calculateElapsedSec, getHoldPhase } from '@kilomile/domain';
import { useEffect, useEffectEvent } from 'react';
import { Button } from '../../../components/index.js';
import { useClockValue } from '../../../hooks/useClockValue.js';
import { useServices } from '../../../stores/AppContext.js';
import { PULSE_INTENSITY } from '../../../theme/index.js';
import { CountdownPanel } from './CountdownPanel.jsx';
import { KeepAwake } from './KeepAwake.jsx';

export function HoldCountdown({ startedAt, holdSec, isUnilateral, onEnd }) {
  const { haptics } = useServices();
  const elapsedSec = useClockValue((now) => calculateElapsedSec(startedAt, now));
  const phase = getHoldPhase({ holdSec, isUnilateral, elapsedSec });

  const handlePhaseChange = useEffectEvent(() => {
    haptics.playPulse(PULSE_INTENSITY.timer);
    if (!phase) onEnd(holdSec);
  });

  useEffect(() => {
    handlePhaseChange();
  }, [phase?.label]);

  if (!phase) return null;
  return (
    <CountdownPanel
      label={phase.label}
      remainingSec={phase.remainingSec}
      remainingFraction={phase.remainingFraction}
    >
      <KeepAwake />
      <Button label="Stop" variant="onPrimary" isCompact onPress={() => onEnd(phase.heldSec)} />
    </CountdownPanel>
  );
}
