import {
  RACE_DISTANCES,
  calculateFiveKSeconds,
  calculateProfileThresholdPace,
  raceResultSchema,
} from '@kilomile/domain';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { createResolver } from '../../components/fields/createResolver.js';
import {
  Button,
  Card,
  DurationField,
  EmptyState,
  FormField,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components/index.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useProfile, useRunZones } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useUpdateProfile } from '../../hooks/useUpdateProfile.js';
import { EquivalentTimesCard } from './components/EquivalentTimesCard.jsx';
import { RaceDistanceField } from './components/RaceDistanceField.jsx';
import { ZonesCard } from './components/ZonesCard.jsx';

// Long enough that the "2" of "25" is not reported as too short.
const ERROR_DELAY_MS = 400;

export function PaceCalculatorScreen({ navigation }) {
  const profile = useProfile();
  const { distanceUnit } = profile;
  const currentZones = useRunZones(useToday());
  const updateProfile = useUpdateProfile();
  const { control, getValues, handleSubmit, trigger } = useForm({
    resolver: createResolver(raceResultSchema),
    context: profile,
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
    defaultValues: { distanceKm: RACE_DISTANCES.fiveK.distanceKm, durationSec: null },
  });
  const raceResult = useWatch({ control });

  // Whether a time is plausible depends on the distance.
  useEffect(() => {
    if (getValues('durationSec') !== null) trigger('durationSec');
  }, [raceResult.distanceKm, getValues, trigger]);

  const [saveZones] = useAsyncAction(async (validResult) => {
    const isSaved = await updateProfile({ fiveKSeconds: calculateFiveKSeconds(validResult) });
    if (!isSaved) return;
    showToast('Your zones are updated');
    navigation.goBack();
  });

  const hasTime = raceResult.durationSec !== null;
  const isValid = raceResultSchema.isValidSync(raceResult);

  return (
    <Screen
      header={<ScreenHeader title="Pace and zones" hasBackButton />}
      footer={<Button label="Use these zones" variant="run" onPress={handleSubmit(saveZones)} />}
    >
      <Card>
        <FormField
          as={RaceDistanceField}
          control={control}
          name="distanceKm"
          distanceUnit={distanceUnit}
        />
        <FormField as={DurationField} control={control} name="durationSec" label="Time" />
      </Card>
      {!hasTime && (
        <ZonesCard
          title="Your threshold"
          thresholdPaceSecPerKm={currentZones.thresholdPaceSecPerKm}
          distanceUnit={distanceUnit}
        />
      )}
      {hasTime && !isValid && (
        <EmptyState
          illustration="run"
          title="No zones yet"
          message="Check the distance and time above."
        />
      )}
      {isValid && (
        <>
          <ZonesCard
            title="Threshold pace"
            thresholdPaceSecPerKm={calculateProfileThresholdPace({
              fiveKSeconds: calculateFiveKSeconds(raceResult),
            })}
            distanceUnit={distanceUnit}
          />
          <EquivalentTimesCard raceResult={raceResult} />
        </>
      )}
    </Screen>
  );
}
