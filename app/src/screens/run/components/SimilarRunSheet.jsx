import { getSessionTitle, summarizeRunLog } from '@kilomile/domain';
import { AppText, Button, Sheet } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useRetainedValue } from '../../../hooks/useRetainedValue.js';

/** Asks whether a typed run repeats `runLog`. It is open while there is one. */
export function SimilarRunSheet({ runLog, onMerge, onKeepBoth, onClose }) {
  const profile = useProfile();
  const shownLog = useRetainedValue(runLog);

  const footer = (
    <>
      <Button label="Yes, it’s the same run" variant="run" onPress={onMerge} />
      <Button label="No, keep both" variant="secondary" onPress={onKeepBoth} />
    </>
  );

  return (
    <Sheet
      isOpen={runLog !== null}
      icon="copy"
      color="run"
      title="Is this the same run?"
      subtitle={shownLog && `${getSessionTitle(shownLog)} · ${summarizeRunLog(shownLog, profile)}`}
      footer={footer}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        That day already has this run. If it’s the same one, it keeps its distance and time, and
        takes your effort and note.
      </AppText>
    </Sheet>
  );
}
