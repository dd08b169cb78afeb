import { isRunTooShort } from '@kilomile/domain';
import { useEffect } from 'react';
import { ScreenFrame } from '../../components/index.js';
import { useRecordingStore } from '../../stores/AppContext.js';
import { LiveRun } from './components/LiveRun.jsx';
import { RunReview } from './components/RunReview.jsx';
import { ShortRunNotice } from './components/ShortRunNotice.jsx';

/** Shows the open run. Once started, that run goes on when this screen is left. */
export function RecordingScreen({ navigation }) {
  const openRun = useRecordingStore((state) => state.openRun);
  const status = useRecordingStore((state) => state.status);
  const measurements = useRecordingStore((state) => state.measurements);
  const cancelReadyRun = useRecordingStore((state) => state.cancelReadyRun);

  useEffect(
    () => navigation.addListener('beforeRemove', cancelReadyRun),
    [navigation, cancelReadyRun],
  );

  // A saved or discarded run is gone while the screen still slides away.
  if (!openRun) return <ScreenFrame />;
  if (!measurements) return <LiveRun openRun={openRun} status={status} />;
  if (isRunTooShort(measurements)) return <ShortRunNotice openRun={openRun} />;
  return <RunReview openRun={openRun} measurements={measurements} />;
}
