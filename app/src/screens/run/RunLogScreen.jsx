import {
  findSession,
  getResultFormSchema,
  getRunLogDefaults,
  getRunNoun,
  getSessionTitle,
} from '@kilomile/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { createResolver } from '../../components/fields/createResolver.js';
import {
  Button,
  ConfirmSheet,
  FormField,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components/index.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useProfile, useRecord, useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { DayField } from '../calendar/components/DayField.jsx';
import { PaceReadout } from './components/PaceReadout.jsx';
import { ResultFields } from './components/ResultFields.jsx';
import { RunDetailFields } from './components/RunDetailFields.jsx';
import { SimilarRunSheet } from './components/SimilarRunSheet.jsx';
import { useSaveRunLog } from './useSaveRunLog.js';

const EMPTY_RESULT = { actualKm: null, actualSec: null, effort: null };

// The keyboard or the footer can cover the effort's own error.
function reportMissingEffort({ effort: effortError }) {
  if (!effortError) return;
  Keyboard.dismiss();
  showToast(effortError.message, { icon: 'alert-circle', color: 'danger' });
}

/** Logs or corrects the run `route.params.sessionId`, or logs a new one of `focus`. `date` presets the day. */
export function RunLogScreen({ route }) {
  const { sessionId, date, focus } = route.params;
  const today = useToday();
  const profile = useProfile();
  // The log belongs to the prescription on screen, even if a sync replaces it meanwhile.
  const [run] = useState(useRecords((records) => findSession(records, sessionId)));
  const runLog = useRecord('runLog', sessionId);
  const [isCorrection] = useState(runLog !== undefined);
  // A recorded or imported run can be without an effort.
  const isEffortRequired = !runLog || runLog.source === 'manual';

  const defaults = run
    ? getRunLogDefaults({ session: run, runLog }, { today, distanceUnit: profile.distanceUnit })
    : { ...EMPTY_RESULT, focus };
  const { control, formState, handleSubmit } = useForm({
    resolver: createResolver(getResultFormSchema(run, { isEffortRequired })),
    context: profile,
    defaultValues: { ...defaults, date: date ?? defaults.date },
  });
  const { discardSheetProps, leaveScreen } = useDiscardGuard(formState.isDirty);
  const { saveRun, similarSheetProps } = useSaveRunLog(run, { isCorrection, leaveScreen });

  const noun = getRunNoun(runLog ?? run ?? {});
  const header = (
    <ScreenHeader
      overline={run ? getSessionTitle(runLog ?? run) : 'Unplanned'}
      title={`${isCorrection ? 'Edit' : 'Log'} your ${noun}`}
      hasBackButton
    />
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={`Save ${noun}`}
          variant="run"
          onPress={handleSubmit(saveRun, reportMissingEffort)}
        />
      }
    >
      <PaceReadout
        control={control}
        runTarget={run?.weekId ? run.runTarget : null}
        distanceUnit={profile.distanceUnit}
      />
      <ResultFields control={control} distanceUnit={profile.distanceUnit} />
      <FormField as={DayField} control={control} name="date" />
      <RunDetailFields control={control} session={run} hasType={!run || isCorrection} />
      <SimilarRunSheet {...similarSheetProps} />
      <ConfirmSheet {...discardSheetProps} />
    </Screen>
  );
}
