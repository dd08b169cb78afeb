import { DISTANCE_UNITS, HEIGHT_UNITS, WEIGHT_UNITS } from '@kilomile/domain';
import { ListCard, ListRow, Note, Screen, ScreenHeader } from '../../components/index.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useUpdateProfile } from '../../hooks/useUpdateProfile.js';
import { UnitPicker } from '../intake/components/UnitPicker.jsx';

const UNIT_ROWS = [
  {
    field: 'weightUnit',
    units: WEIGHT_UNITS,
    icon: 'barbell',
    color: 'lift',
    title: 'Weight',
    subtitle: 'Body and loads',
  },
  {
    field: 'distanceUnit',
    units: DISTANCE_UNITS,
    icon: 'footsteps',
    color: 'run',
    title: 'Distance',
    subtitle: 'Runs and paces',
  },
  {
    field: 'heightUnit',
    units: HEIGHT_UNITS,
    icon: 'body',
    color: 'success',
    title: 'Height',
    subtitle: 'Your profile',
  },
];

export function UnitsScreen() {
  const profile = useProfile();
  const updateProfile = useUpdateProfile();

  return (
    <Screen header={<ScreenHeader title="Units" hasBackButton />}>
      <ListCard>
        {UNIT_ROWS.map(({ field, units, ...rowProps }) => (
          <ListRow
            key={field}
            trailing={
              <UnitPicker
                label={`${rowProps.title} unit`}
                units={units}
                value={profile[field]}
                onChange={(unit) => updateProfile({ [field]: unit })}
              />
            }
            {...rowProps}
          />
        ))}
      </ListCard>
      <Note>Switch any time. Everything you’ve logged is converted, and nothing is lost.</Note>
    </Screen>
  );
}
