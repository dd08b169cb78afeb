import { createKeywordLookup } from './text.js';

// Nobody runs this slowly for a whole outing, or this fast in training.
const MIN_WALK_PACE_SEC_PER_KM = 600;
const MAX_RIDE_PACE_SEC_PER_KM = 170;

/**
 * Returns 'run', an activity type or undefined for what an app or a watch calls a sport. Strava
 * translates its names, and its older GPX files hold a number.
 */
export const findSport = createKeywordLookup({
  run: [
    ...['Run', 'Running', 'Jogging', 'Trail Run', 'Trail Running', 'Virtual Run', '9'],
    ...['Running (Treadmill)', 'Treadmill Running', 'Track Running', 'Street Running'],
    ...['Hardloopsessie', 'Hardlopen', 'Virtuele hardloopsessie'],
    ...['Lauf', 'Laufen', 'Traillauf', 'Virtueller Lauf'],
    ...['Course à pied', 'Course à pied virtuelle', 'Trail'],
    ...['Carrera', 'Carrera de montaña', 'Carrera virtual'],
  ],
  ride: [
    ...['Ride', 'Virtual Ride', 'E-Bike Ride', 'Mountain Bike Ride', 'Gravel Ride', '1'],
    ...['Cycling', 'Cycling (Indoor)', 'Indoor Cycling', 'Spinning'],
    ...['Biking', 'Road Biking', 'Mountain Biking'],
    ...['Fietsrit', 'Virtuele fietsrit', 'Radfahrt', 'Virtuelle Radfahrt', 'Radfahren'],
    ...['Vélo', 'Vélo virtuel', 'Bicicleta', 'Bicicleta virtual'],
  ],
  swim: ['Swim', 'Swimming', 'Zwemmen', 'Schwimmen', 'Natation', 'Natación'],
  walk: ['Walk', 'Walking', '10', 'Wandeling', 'Spaziergang', 'Gehen', 'Marche', 'Caminata'],
  hike: ['Hike', 'Hiking', '4', 'Wanderung', 'Wandern', 'Randonnée', 'Senderismo'],
  class: ['Yoga', 'Pilates', 'Crossfit'],
  match: ['Soccer', 'Football (Soccer)', 'Tennis', 'Badminton', 'Squash', 'Basketball'],
});

/** For a track that names no sport, and for a treadmill. */
export function inferSportFromPace({ distanceKm, durationSec }) {
  if (!distanceKm) return 'other';
  const paceSecPerKm = durationSec / distanceKm;
  if (paceSecPerKm < MAX_RIDE_PACE_SEC_PER_KM) return 'ride';
  return paceSecPerKm < MIN_WALK_PACE_SEC_PER_KM ? 'run' : 'walk';
}
