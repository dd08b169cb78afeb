import {
  calculateRunPace,
  describeUntrackedTime,
  formatLongDate,
  getOpenRunTitle,
  getRunNoun,
  isRide,
  listRunLogStats,
} from '@kilomile/domain';
import { useRef, useState } from 'react';
import {
  Banner,
  Button,
  ConfirmSheet,
  DurationField,
  FormField,
  HERO_TONES,
  HeroCard,
  IconButton,
  Row,
  Screen,
  ScreenHeader,
} from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useRecordingStore } from '../../../stores/AppContext.js';
import { PaceReadout } from '../../run/components/PaceReadout.jsx';
import { RepeatsCard } from '../../run/components/RepeatsCard.jsx';
import { ResultFields } from '../../run/components/ResultFields.jsx';
import { RouteDrawing } from '../../run/components/RouteDrawing.jsx';
import { RunCard } from '../../run/components/RunCard.jsx';
import { RunDetailFields } from '../../run/components/RunDetailFields.jsx';
import { RunRecords } from '../../run/components/RunRecords.jsx';
import { SplitCards } from '../../run/components/SplitCards.jsx';
import { useRunReview } from '../useRunReview.js';

const TREADMILL_MESSAGE = 'Enter the treadmill’s distance, or your best guess.';
const UNMEASURED_MESSAGE = 'GPS couldn’t measure this one. Enter your best guess.';

function formatStart({ date, segments }) {
  const time = new Date(segments[0].startMs).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${formatLongDate(date)} · ${time}`;
}

/** A finished run before it is saved. Without GPS, it asks for the distance. */
export function RunReview({ openRun, measurements }) {
  const { recording, route } = measurements;
  const { session } = openRun;
  const profile = useProfile();
  const resumeRun = useRecordingStore((state) => state.resumeRun);
  const { form, draftLog, runRecords, changesSheetProps, saveRun, shareRun, discardRun } =
    useRunReview({
      openRun,
      measurements,
    });
  const { control, handleSubmit } = form;
  const untrackedTime = describeUntrackedTime(measurements, profile.distanceUnit);
  const [isEditing, setIsEditing] = useState(!recording || untrackedTime !== null);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const scrollRef = useRef(null);
  const noun = getRunNoun(session ?? {});
  const needsDistance = !recording && !isRide(session);
  // While a field is empty, the card keeps the measured figures.
  const result = calculateRunPace(draftLog)
    ? draftLog
    : { ...measurements, distanceKm: recording?.measuredKm };

  function showResultErrors({ actualKm, actualSec }) {
    if (!actualKm && !actualSec) return;
    setIsEditing(true);
    scrollRef.current.scrollTo({ y: 0 });
  }

  const submitForm = (onValid) => handleSubmit(onValid, showResultErrors)();

  const header = (
    <ScreenHeader overline={formatStart(openRun)} title={getOpenRunTitle(openRun)} hasBackButton>
      {recording && (
        <IconButton icon="share-outline" label="Share" onPress={() => submitForm(shareRun)} />
      )}
    </ScreenHeader>
  );
  const footer = (
    <Button label={`Save ${noun}`} variant="run" onPress={() => submitForm(saveRun)} />
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {recording && (
        <RunCard
          picture={<RouteDrawing route={route} />}
          stats={listRunLogStats(result, profile)}
          cornerButton={
            !isEditing && (
              <IconButton
                icon="create-outline"
                label="Edit distance and time"
                fill="transparent"
                color="textSecondary"
                onPress={() => setIsEditing(true)}
              />
            )
          }
        />
      )}
      {isRide(session) && (
        <FormField as={DurationField} control={control} name="actualSec" label="Time" />
      )}
      {untrackedTime && <Banner icon="navigate" color="run" {...untrackedTime} />}
      {needsDistance && (
        <HeroCard
          tone={HERO_TONES.run}
          icon="flag"
          overline="Finished"
          title="How far did you go?"
          message={openRun.usesLocation ? UNMEASURED_MESSAGE : TREADMILL_MESSAGE}
        />
      )}
      {isEditing && !isRide(session) && (
        <ResultFields control={control} distanceUnit={profile.distanceUnit} />
      )}
      {needsDistance && (
        <PaceReadout
          control={control}
          runTarget={session?.runTarget}
          distanceUnit={profile.distanceUnit}
        />
      )}
      <RepeatsCard runLog={draftLog} />
      <RunRecords records={runRecords} />
      <RunDetailFields control={control} session={session} hasType />
      <SplitCards runLog={draftLog} />
      <Row justify="space-around">
        <Button label="Keep going" variant="text" onPress={resumeRun} />
        <Button
          label={`Discard ${noun}`}
          variant="dangerText"
          onPress={() => setIsDiscardOpen(true)}
        />
      </Row>
      <ConfirmSheet
        isOpen={isDiscardOpen}
        icon="trash"
        color="danger"
        title={`Discard this ${noun}?`}
        message="Nothing of it will be saved. This can’t be undone."
        confirmLabel="Discard"
        onConfirm={() => {
          setIsDiscardOpen(false);
          discardRun();
        }}
        onClose={() => setIsDiscardOpen(false)}
      />
      <ConfirmSheet {...changesSheetProps} />
    </Screen>
  );
}
