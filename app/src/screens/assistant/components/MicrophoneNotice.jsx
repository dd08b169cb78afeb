import { Button } from '../../../components/index.js';
import { useServices } from '../../../stores/AppContext.js';
import { InlineNotice } from './InlineNotice.jsx';

export function MicrophoneNotice() {
  const { device } = useServices();
  return (
    <InlineNotice icon="mic-off" title="Microphone is off" message="Type your message instead.">
      <Button label="Settings" variant="secondary" isCompact onPress={device.openSettings} />
    </InlineNotice>
  );
}
