import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/index.js';
import { useRestTimerStore, useServices } from '../../../stores/AppContext.js';
import { SPACING } from '../../../theme/index.js';
import { HoldCountdown } from './HoldCountdown.jsx';

/** Times one set of a hold, and calls `onHeld(heldSec)` at its end or when it is stopped early. */
export function HoldTimer({ holdSec, isUnilateral, onHeld }) {
  const { clock } = useServices();
  const stopRest = useRestTimerStore((state) => state.stopRest);
  const [startedAt, setStartedAt] = useState(null);

  function startHold() {
    stopRest();
    setStartedAt(clock.getNow().toISOString());
  }

  function endHold(heldSec) {
    setStartedAt(null);
    if (heldSec > 0) onHeld(heldSec);
  }

  return (
    <View style={styles.timer}>
      {startedAt ? (
        <HoldCountdown
          startedAt={startedAt}
          holdSec={holdSec}
          isUnilateral={isUnilateral}
          onEnd={endHold}
        />
      ) : (
        <Button
          label={`Start ${holdSec} s hold`}
          icon="play"
          variant="secondary"
          isCompact
          onPress={startHold}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
