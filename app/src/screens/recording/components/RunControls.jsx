import { Button, Row } from '../../../components/index.js';
import { useRecordingStore } from '../../../stores/AppContext.js';
import { HoldButton } from './HoldButton.jsx';
import { controlStyles } from './controlStyles.js';

export function RunControls({ isRunning, hasNextStep, isLocked, onUnlock }) {
  const pauseRun = useRecordingStore((state) => state.pauseRun);
  const resumeRun = useRecordingStore((state) => state.resumeRun);
  const skipStep = useRecordingStore((state) => state.skipStep);
  const finishRun = useRecordingStore((state) => state.finishRun);

  if (isLocked)
    return (
      <HoldButton
        label="Hold to unlock"
        icon="lock-closed"
        onHold={onUnlock}
        style={controlStyles.single}
      />
    );

  return (
    <Row gap="md" align="stretch">
      <Button
        label={isRunning ? 'Pause' : 'Resume'}
        icon={isRunning ? 'pause' : 'play'}
        variant="run"
        onPress={isRunning ? pauseRun : resumeRun}
        style={controlStyles.main}
      />
      {isRunning && hasNextStep ? (
        <Button
          label="Next step"
          variant="secondary"
          onPress={skipStep}
          style={controlStyles.side}
        />
      ) : (
        <HoldButton label="Hold to finish" onHold={finishRun} style={controlStyles.side} />
      )}
    </Row>
  );
}
