import { listLiveStats, listTreadmillTargets } from '@kilomile/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card, Screen, StatRow } from '../../../components/index.js';
import { useRecordingStore } from '../../../stores/AppContext.js';
import { SPACING } from '../../../theme/index.js';
import { getFigureVariant } from '../../run/runAppearance.js';
import { KeepAwake } from '../../workout/components/KeepAwake.jsx';
import { findRunProblem } from '../runProblems.js';
import { LiveHeader } from './LiveHeader.jsx';
import { LivePaceCard } from './LivePaceCard.jsx';
import { RunControls } from './RunControls.jsx';
import { RunProblemBanner } from './RunProblemBanner.jsx';
import { StartControls } from './StartControls.jsx';
import { StepReadout } from './StepReadout.jsx';

const MIN_REGULAR_HEIGHT = 720;

/** The open run from before its start until it is finished. */
export function LiveRun({ openRun, status }) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const isInterrupted = useRecordingStore((state) => state.isInterrupted);
  const locationAccess = useRecordingStore((state) => state.locationAccess);
  const [isLocked, setIsLocked] = useState(false);
  usePreventRemove(isLocked, () => {});

  const { usesLocation, distanceUnit } = openRun;
  const isReady = status.phase === 'ready';
  const isRunning = status.phase === 'running' && !isInterrupted;
  const isPaused = !isReady && !isRunning;
  const problem = findRunProblem({ openRun, status, isInterrupted, locationAccess });
  const paceRange = status.step?.paceRange;
  const stats = isReady ? [] : listLiveStats(openRun, status);
  const cardStyle = isCompact && styles.compactCard;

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
    <Screen header={header} footer={footer} contentStyle={isCompact && styles.compactContent}>
      {isRunning && <KeepAwake />}
      <StepReadout openRun={openRun} status={status} isDimmed={isPaused} isCompact={isCompact} />
      {problem && <RunProblemBanner problem={problem} isLocked={isLocked} />}
      {usesLocation && !problem && (
        <LivePaceCard openRun={openRun} status={status} isCompact={isCompact} style={cardStyle} />
      )}
      {!usesLocation && !problem && paceRange && (
        <Card style={cardStyle}>
          <StatRow stats={listTreadmillTargets(paceRange, distanceUnit)} align="left" />
        </Card>
      )}
      {stats.length > 0 && (
        <Card style={cardStyle}>
          <StatRow
            stats={stats}
            align="left"
            variant={isCompact ? 'figure' : getFigureVariant(stats)}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  compactContent: { gap: SPACING.sm, paddingTop: 0, paddingBottom: 0 },
  compactCard: { paddingVertical: SPACING.sm },
});
