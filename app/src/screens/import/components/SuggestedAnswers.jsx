import { formatDistance, formatDuration, formatWeight, getExercise } from '@kilomile/domain';
import {
  AppText,
  ExerciseTile,
  ListCard,
  ListRow,
  Note,
  SectionLabel,
} from '../../../components/index.js';

function listRunRows({ weeklyRunKm, longestRunKm, fiveKSeconds }, distanceUnit) {
  const rows = [
    weeklyRunKm && {
      icon: 'calendar',
      title: 'Weekly distance',
      value: formatDistance(weeklyRunKm, distanceUnit),
    },
    longestRunKm && {
      icon: 'footsteps',
      title: 'Longest run',
      value: formatDistance(longestRunKm, distanceUnit),
    },
    fiveKSeconds && { icon: 'stopwatch', title: '5K time', value: formatDuration(fiveKSeconds) },
  ];
  return rows.filter(Boolean);
}

function listLiftRows({ knownLifts = [] }, weightUnit) {
  return knownLifts.map(({ exerciseId, loadKg, reps }) => ({
    leading: <ExerciseTile exercise={getExercise(exerciseId)} />,
    title: getExercise(exerciseId).name,
    value: `${formatWeight(loadKg, weightUnit)} × ${reps}`,
  }));
}

export function SuggestedAnswers({ suggestions, units: { weightUnit, distanceUnit } }) {
  const rows = [
    ...listLiftRows(suggestions, weightUnit),
    ...listRunRows(suggestions, distanceUnit),
  ];
  if (rows.length === 0)
    return (
      <Note>There isn’t enough recent training in it to fill in your lifts or your running.</Note>
    );

  return (
    <>
      <SectionLabel>Filled in from your recent training</SectionLabel>
      <ListCard>
        {rows.map(({ value, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            color="run"
            trailing={<AppText variant="figureSmall">{value}</AppText>}
            {...rowProps}
          />
        ))}
      </ListCard>
    </>
  );
}
