import {
  DISTANCE_UNITS,
  HEIGHT_UNITS,
  WEIGHT_UNITS,
  formatHeight,
  formatPaceWithUnit,
  formatWeight,
} from '@kilomile/domain';
import { Note, Screen, ScreenHeader } from '../../components/index.js';
import { useProfile, useRunZones } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useUpdateProfile } from '../../hooks/useUpdateProfile.js';
import { UnitCard } from './components/UnitCard.jsx';

export function UnitsScreen() {
  const { weightKg, weightUnit, distanceUnit, heightCm, heightUnit } = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(useToday());
  const updateProfile = useUpdateProfile();

  return (
    <Screen header={<ScreenHeader title="Units" hasBackButton />}>
      <UnitCard
        icon="barbell"
        color="lift"
        title="Weight"
        example={formatWeight(weightKg, weightUnit)}
        exampleLabel="your weight"
        units={WEIGHT_UNITS}
        value={weightUnit}
        onChange={(unit) => updateProfile({ weightUnit: unit })}
      />
      <UnitCard
        icon="footsteps"
        color="run"
        title="Distance"
        example={formatPaceWithUnit(thresholdPaceSecPerKm, distanceUnit)}
        exampleLabel="your threshold pace"
        units={DISTANCE_UNITS}
        value={distanceUnit}
        onChange={(unit) => updateProfile({ distanceUnit: unit })}
      />
      <UnitCard
        icon="body"
        color="success"
        title="Height"
        example={formatHeight(heightCm, heightUnit)}
        exampleLabel="your height"
        units={HEIGHT_UNITS}
        value={heightUnit}
        onChange={(unit) => updateProfile({ heightUnit: unit })}
      />
      <Note>Switch any time. Everything you’ve logged is converted, and nothing is lost.</Note>
    </Screen>
  );
}
