import { createKey, createUpsert } from '../records/records.js';
import { RECOVERY_FEELINGS } from '../streak/recoveryChecks.js';
import {
  createEnumSchema,
  createObjectSchema,
  dateSchema,
  idSchema,
} from '../validation/fieldSchemas.js';

/** Logs or corrects how the athlete feels on the rest day `date`. */
export const logRecoveryCheck = {
  payloadSchema: createObjectSchema({
    date: dateSchema,
    feeling: createEnumSchema(Object.keys(RECOVERY_FEELINGS)),
  }),
  listRecordKeys: ({ date }) => [createKey('recoveryCheck', date)],
  getClockReading: ({ date }) => date,
  calculateChanges: ({ date, feeling }) => [
    createUpsert('recoveryCheck', { id: date, date, feeling }),
  ],
};

/**
 * Hides a notice, a celebration or a streak screen on every phone of the account. With the `date`
 * that it is about, the record is history, which a phone does not load at each start.
 */
export const dismissNotice = {
  payloadSchema: createObjectSchema({ noticeId: idSchema, date: dateSchema.notRequired() }),
  listRecordKeys: ({ noticeId }) => [createKey('notice', noticeId)],
  calculateChanges: ({ noticeId, date = null }) => [createUpsert('notice', { id: noticeId, date })],
};
