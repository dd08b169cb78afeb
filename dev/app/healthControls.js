import { PROFILE_ID } from '@kilomile/domain';
import { devServices, devStores } from './devServices.js';

const DAY_MS = 24 * 3_600_000;
const RUN = { sport: 'run', durationSec: 2310, distanceKm: 7.14, heartRateBpm: 156 };
const RIDE = { sport: 'ride', durationSec: 3300 };
const LIFT = { sport: 'lift', durationSec: 3000 };

const { clock, device, health } = devServices;
let latestWorkout = null;

function createRecord({ dayCount = 0, ...fields }) {
  const startMs = clock.getNow() - dayCount * DAY_MS - (fields.durationSec ?? 0) * 1000;
  const startedAt = new Date(startMs).toISOString();
  return { id: device.createId(), startedAt, timeZone: clock.getTimeZone(), ...fields };
}

function saveWorkout(workout) {
  latestWorkout = workout;
  health.saveWorkout(workout);
}

function saveWeight(dayCount) {
  const { weightKg } = devStores.recordStore.getState().records.profile[PROFILE_ID];
  health.saveWeight(createRecord({ dayCount, weightKg: weightKg - 0.3 + dayCount * 0.05 }));
}

function saveHistory() {
  for (const dayCount of [24, 17, 10, 3]) {
    saveWorkout(createRecord({ ...RIDE, dayCount: dayCount + 2 }));
    saveWorkout(createRecord({ ...RUN, dayCount, distanceKm: 6.9 - dayCount / 25 }));
    saveWeight(dayCount + 1);
  }
}

const SOURCE_CHANGES = {
  Run: () => saveWorkout(createRecord(RUN)),
  Lift: () => saveWorkout(createRecord(LIFT)),
  Ride: () => saveWorkout(createRecord(RIDE)),
  Weight: () => saveWeight(0),
  'Four weeks': saveHistory,
  'Copy last': () => latestWorkout && saveWorkout({ ...latestWorkout, id: device.createId() }),
  'Shorten last': () =>
    latestWorkout && saveWorkout({ ...latestWorkout, durationSec: latestWorkout.durationSec - 60 }),
  'Delete last': () => latestWorkout && health.deleteRecord(latestWorkout.id),
  'Expire token': () => health.expireTokens(),
};

export const HEALTH_CHANGE_NAMES = Object.keys(SOURCE_CHANGES);

// Each control ends with a read, as if the athlete had come back from the health app.
const readChanges = () => devStores.healthStore.getState().readChanges();

export function changeHealthRecords(changeName) {
  SOURCE_CHANGES[changeName]();
  return readChanges();
}

/** `state` is a result of the service's `getAccess`, or 'failing'. */
export async function setHealthState(state) {
  const access = state === 'failing' ? 'granted' : state;
  Object.assign(health, { access, permissionOutcome: access, isFailing: state === 'failing' });
  await devStores.healthStore.getState().refreshAccess();
  await readChanges();
}
