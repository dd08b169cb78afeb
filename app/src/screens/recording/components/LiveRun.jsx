import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '../../../components/index.js';
import { useRecordingStore } from '../../../stores/AppContext.js';
import { SPACING } from '../../../theme/index.js';
import { StepList } from '../../run/components/StepList.jsx';
import { getZoneColor } from '../../run/runAppearance.js';
import { KeepAwake } from '../../workout/components/KeepAwake.jsx';
import { findRunProblem } from '../runProblems.js';
import { LiveFigures } from './LiveFigures.jsx';
import { LiveHeader } from './LiveHeader.jsx';
import { LiveRoute } from './LiveRoute.jsx';
import { RunControls } from './RunControls.jsx';
import { RunProblemBanner } from './RunProblemBanner.jsx';
import { StartControls } from './StartControls.jsx';
import { StepReadout } from './StepReadout.jsx';
import { ZoneGlow } from './ZoneGlow.jsx';

const MIN_REGULAR_HEIGHT = 720;

/** The open run from before its start until it is finished. */
export function LiveRun({ openRun, status }) {
  const { top, bottom } = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height - top - bottom < MIN_REGULAR_HEIGHT;
  const isInterrupted = useRecordingStore((state) => state.isInterrupted);
  const locationAccess = useRecordingStore((state) => state.locationAccess);
  const [isLocked, setIsLocked] = useState(false);
  usePreventRemove(isLocked, () => {});

  const { session, usesLocation } = openRun;
  const isReady = status.phase === 'ready';
  const isRunning = status.phase === 'running' && !isInterrupted;
  const isPaused = !isReady && !isRunning;
  const problem = findRunProblem({ openRun, status, isInterrupted, locationAccess });
  const step = session?.runTarget.steps[status.stepIndex];
  const color = step && !isReady ? getZoneColor(step.zone) : null;

  const header = (
    <LiveHeader
      signal={problem ? 'lost' : status.signal}
      isRunning={isRunning}
      isPaused={isPaused}
      isLocked={isLocked}
      onLock={() => setIsLocked(true)}
    />
  );
  const footer = isReady ? (
    <StartControls openRun={openRun} locationAccess={locationAccess} />
  ) : (
    <RunControls
      isRunning={isRunning}
      hasNextStep={status.stepIndex + 1 < openRun.session?.runTarget.steps.length}
      isLocked={isLocked}
      onUnlock={() => setIsLocked(false)}
    />
  );

  return (
    <Screen
      header={header}
      footer={footer}
      backdrop={isRunning && step ? <ZoneGlow color={color} /> : undefined}
      contentStyle={[styles.content, isCompact && styles.compactContent]}
    >
      {isRunning && <KeepAwake />}
      <StepReadout
        openRun={openRun}
        status={status}
        color={color}
        isDimmed={isPaused}
        isCompact={isCompact || (isReady && session?.runTarget.steps.length > 1)}
      />
      {problem && <RunProblemBanner problem={problem} isLocked={isLocked} />}
      {usesLocation && !step && <LiveRoute key={status.distanceKm.toFixed(1)} />}
      {isReady && session && <StepList run={session} paceSettings={openRun} />}
      {!isReady && (
        <LiveFigures
          openRun={openRun}
          status={status}
          isMeasuring={!problem}
          isCompact={isCompact}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xs },
  compactContent: { gap: SPACING.sm },
});
