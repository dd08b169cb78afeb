import { findMinBy } from '@kilomile/domain';
import { createFileError } from '../importErrors.js';
import { createKeywordLookup } from '../text.js';

// Each format maps its fields to the column names that the app has used, in every known language.

const STRONG = {
  source: 'strong',
  requiredFields: ['start', 'exerciseName', 'setType', 'weight', 'reps'],
  namesByField: {
    start: ['Date', 'Datum'],
    title: ['Workout Name', 'Nom de l’entraînement'],
    workoutDuration: ['Duration', 'Duration (sec)', 'Workout Duration', 'Dauer', 'Durée'],
    workoutNote: ['Workout Notes', 'Workout-Notizen', 'Notes d’entraînement'],
    exerciseName: ['Exercise Name', 'Name der Übung', 'Nom de l’exercice'],
    exerciseNote: ['Notes', 'Notizen'],
    setType: ['Set Order', 'Reihenfolge festlegen', 'Ordre de la série'],
    weight: ['Weight', 'Gewicht', 'Poids', ''].flatMap((name) =>
      listNamesWithUnits(name, ['kg', 'lb', 'lbs']),
    ),
    weightUnit: ['Weight Unit'],
    reps: ['Reps', 'Wiederh.'],
    distance: ['Distance', 'Entfernung', ''].flatMap((name) =>
      listNamesWithUnits(name, ['km', 'mi', 'miles', 'm', 'meters']),
    ),
    distanceUnit: ['Distance Unit'],
    seconds: ['Seconds', 'Sekunden', 'Secondes'],
    rpe: ['RPE'],
  },
};

const HEVY = {
  source: 'hevy',
  requiredFields: ['start', 'exerciseName', 'setType', 'weight', 'reps'],
  namesByField: {
    start: ['start_time'],
    end: ['end_time'],
    title: ['title'],
    workoutNote: ['description'],
    exerciseName: ['exercise_title'],
    exerciseNote: ['exercise_notes'],
    supersetId: ['superset_id'],
    setType: ['set_type'],
    weight: listNamesWithUnits('weight', ['kg', 'lbs']),
    reps: ['reps'],
    distance: listNamesWithUnits('distance', ['km', 'miles']),
    seconds: ['duration_seconds'],
    rpe: ['rpe'],
  },
};

const STRAVA = {
  source: 'strava',
  requiredFields: ['start', 'sport', 'movingTime', 'distance'],
  namesByField: {
    start: [
      'Activity Date',
      'Datum van activiteit',
      'Aktivitätsdatum',
      'Date de l’activité',
      'Fecha de la actividad',
    ],
    title: [
      'Activity Name',
      'Naam activiteit',
      'Name der Aktivität',
      'Nom de l’activité',
      'Nombre de la actividad',
    ],
    sport: [
      'Activity Type',
      'Activiteitstype',
      'Aktivitätsart',
      'Type d’activité',
      'Tipo de actividad',
    ],
    description: [
      'Activity Description',
      'Beschrijving van activiteit',
      'Aktivitätsbeschreibung',
      'Description de l’activité',
      'Descripción de la actividad',
    ],
    elapsedTime: [
      'Elapsed Time',
      'Verstreken tijd',
      'Verstrichene Zeit',
      'Temps écoulé',
      'Tiempo transcurrido',
    ],
    movingTime: [
      'Moving Time',
      'Beweegtijd',
      'Bewegungszeit',
      'Durée de déplacement',
      'Tiempo en movimiento',
    ],
    distance: ['Distance', 'Afstand', 'Distanz', 'Distancia'],
    heartRate: [
      'Average Heart Rate',
      'Gemiddelde hartslag',
      'Durchschnittliche Herzfrequenz',
      'Fréquence cardiaque moyenne',
      'Ritmo cardiaco promedio',
    ],
    effort: [
      'Perceived Exertion',
      'Ervaren inspanning',
      'Gefühlte Anstrengung',
      'Effort ressenti',
      'Esfuerzo percibido',
    ],
  },
};

function listNamesWithUnits(name, units) {
  return [name, ...units.map((unit) => `${name} (${unit})`)].filter(Boolean);
}

function matchColumns({ source, requiredFields, namesByField }, columnNames) {
  const fields = columnNames.map(createKeywordLookup(namesByField));
  const missingFields = requiredFields.filter((field) => !fields.includes(field));
  if (missingFields.length > 1) return undefined;
  if (missingFields.length === 1)
    throw createFileError(`This file lacks the column “${namesByField[missingFields[0]][0]}”.`);

  // Strava repeats some names. The columns around the moving time hold plain metres and seconds,
  // and the others are formatted for display.
  const movingTimeIndex = fields.indexOf('movingTime');
  function findColumnIndex(field) {
    const indexes = [...fields.keys()].filter((index) => fields[index] === field);
    return findMinBy(indexes, (index) => Math.abs(index - movingTimeIndex));
  }
  const columnIndexes = Object.fromEntries(
    Object.keys(namesByField).map((field) => [field, findColumnIndex(field)]),
  );
  return { source, columnNames, columnIndexes };
}

/** Returns `{ source, columnNames, columnIndexes }`, or undefined for an unknown header. */
export function findCsvFormat(columnNames) {
  return [STRONG, HEVY, STRAVA].map((format) => matchColumns(format, columnNames)).find(Boolean);
}
