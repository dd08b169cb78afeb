import {
  createRunAchievement,
  createRunLog,
  getRecordedRunDefaults,
  getResultFormSchema,
  isRide,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import { showToast } from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useOpenSession } from '../../hooks/useOpenSession.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useRecordingStore } from '../../stores/AppContext.js';
import { useRunRecords } from '../../stores/recording/useRunRecords.js';

/** The form of a finished run. `draftLog` is the run log that saving it now would give. */
export function useRunReview({ openRun, measurements }) {
  const { id, session, date, segments } = openRun;
  const navigation = useNavigation();
  const profile = useProfile();
  const openSession = useOpenSession();
  const saveOpenRun = useRecordingStore((state) => state.saveRun);
  const discardOpenRun = useRecordingStore((state) => state.discardRun);

  const form = useForm({
    resolver: createResolver(getResultFormSchema(session, { isEffortRequired: false })),
    context: profile,
    defaultValues: getRecordedRunDefaults(openRun, measurements),
  });
  const { discardSheetProps, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const [distanceKm, durationSec, focus] = useWatch({
    control: form.control,
    name: ['actualKm', 'actualSec', 'focus'],
  });

  const draftLog = createRunLog({
    id: session?.id ?? id,
    date,
    focus,
    workoutType: session?.workoutType,
    distanceKm,
    durationSec,
    recording: measurements.recording,
    loggedAt: new Date(segments.at(-1).endMs).toISOString(),
  });
  const runRecords = useRunRecords(draftLog);
  const createAchievement = () =>
    createRunAchievement({ session, runLog: draftLog, runRecords }, profile);

  const [saveRun] = useAsyncAction(async (values) => {
    const logId = await saveOpenRun(values);
    if (!logId) return;
    leaveScreen();
    openSession({ id: logId, kind: 'run' });
    if (isRide(session)) showToast('Ride logged');
    else navigation.navigate('Celebration', { achievement: createAchievement() });
  });

  const [discardRun] = useAsyncAction(async () => {
    await discardOpenRun();
    leaveScreen();
  });

  return {
    form,
    draftLog,
    runRecords,
    changesSheetProps: {
      ...discardSheetProps,
      message: 'The recording stays on this phone, to save later.',
    },
    saveRun,
    discardRun,
    shareRun: () => navigation.navigate('ShareCard', { achievement: createAchievement() }),
  };
}
