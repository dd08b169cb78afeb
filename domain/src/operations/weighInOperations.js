import { PROFILE_ID } from '../profile/profileOptions.js';
import { profileSchema } from '../profile/profileSchema.js';
import { createDeletion, createKey, createUpsert } from '../records/records.js';
import { createObjectSchema, dateSchema } from '../validation/fieldSchemas.js';
import {
  LATEST_WEIGH_IN_KEY,
  createWeighInUpsert,
  findCurrentWeightKg,
  listTargetsChanges,
  listTargetsKeys,
  listTrainingKeys,
} from './profileChanges.js';

// `today` is the day of the tap. Targets follow a new current weight from that day on, whatever
// the weigh-in's own date, so past days keep theirs. Without it, the server's refresh sets them.

function listKeys({ date, previousDate, today }) {
  return [
    createKey('profile', PROFILE_ID),
    createKey('weighIn', date),
    ...(previousDate ? [createKey('weighIn', previousDate)] : []),
    ...(today ? listTargetsKeys(today) : []),
  ];
}

function addProfileChanges(weighInChanges, records, today) {
  const previousProfile = records.profile[PROFILE_ID];
  const weightKg = findCurrentWeightKg(records, weighInChanges);
  if (!previousProfile || !weightKg || weightKg === previousProfile.weightKg) return weighInChanges;

  const profile = { ...previousProfile, weightKg };
  const targetsChanges = today
    ? listTargetsChanges(records, { previousProfile, profile, date: today })
    : [];
  return [...weighInChanges, createUpsert('profile', profile), ...targetsChanges];
}

const SHARED_DEFINITION = {
  affectsPlan: true,
  listRecordKeys: listKeys,
  listReadKeys: (payload) => [
    ...listKeys(payload),
    ...(payload.today ? listTrainingKeys(payload.today) : []),
    LATEST_WEIGH_IN_KEY,
  ],
};

/** Logs or corrects the weigh-in of `date`. With `previousDate`, it moves that day's weigh-in. */
export const saveWeighIn = {
  ...SHARED_DEFINITION,
  payloadSchema: createObjectSchema({
    date: dateSchema,
    weightKg: profileSchema.fields.weightKg,
    previousDate: dateSchema.notRequired(),
    today: dateSchema.notRequired(),
  }),
  getClockReading: ({ date, today }) => (today > date ? today : date),
  calculateChanges({ date, weightKg, previousDate, today }, records) {
    const deletions = previousDate ? [createDeletion('weighIn', previousDate)] : [];
    return addProfileChanges([...deletions, createWeighInUpsert(date, weightKg)], records, today);
  },
};

/** Deleting the only weigh-in leaves the profile's weight as it is. */
export const deleteWeighIn = {
  ...SHARED_DEFINITION,
  payloadSchema: createObjectSchema({ date: dateSchema, today: dateSchema.notRequired() }),
  getClockReading: ({ today }) => today,
  calculateChanges: ({ date, today }, records) =>
    addProfileChanges([createDeletion('weighIn', date)], records, today),
};
