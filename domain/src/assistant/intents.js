import { array, number, string } from 'yup';
import { WEEKDAY_NAMES } from '../dates/dateFormats.js';
import { MEAL_SLOTS } from '../nutrition/meals.js';
import { BODY_AREAS, EQUIPMENT } from '../profile/profileOptions.js';
import {
  createEnumListSchema,
  createEnumSchema,
  createObjectSchema,
  createTextSchema,
} from '../validation/fieldSchemas.js';
import {
  JSON_NUMBER,
  JSON_STRING,
  createJsonArray,
  createJsonEnum,
  createJsonObject,
  createJsonString,
} from './jsonSchemas.js';

// An intent is what the athlete asks for: a `type` and that assistant's fields. Model servers
// differ on null and optional properties, so an absent value is '', 0, [] or UNSPECIFIED.

export const UNSPECIFIED = 'unspecified';

const DAYS = [UNSPECIFIED, 'today', 'tomorrow', ...WEEKDAY_NAMES];
const SLOTS = [UNSPECIFIED, ...MEAL_SLOTS];
const AREAS = [UNSPECIFIED, ...BODY_AREAS];
const MAX_NAME_LENGTH = 80;
const MAX_EXERCISE_COUNT = 12;
const MAX_REPLY_LENGTH = 4000;
const RAW_JSON = /```|[{[]\s*"/;

/** Each type with the description that the model reads. */
export const INTENT_TYPES = {
  coach: {
    explainExercise: 'how to perform exercises[0].name',
    swapExercises: 'replace each exercises[].name, with its replacement if one was named',
    limitEquipment: 'has only `equipment` for a workout; an empty list means bodyweight',
    avoidEquipment: '`equipment` is missing or busy',
    reportPain: 'mentions pain or an injury, in `bodyArea` if named',
    spareArea: 'asks for a workout that does not load `bodyArea`',
    explainWeekChanges: 'why the plan or the week changed',
    compareWithPlan: 'how the work done compares with the plan',
    explainRace: 'the race goal, its phase, the taper or the finish time',
    explainLighterWeek: 'lighter, deload or recovery weeks',
    explainRampLimit: 'why runs are not longer, or how fast they may grow',
    explainDayTargets: 'why the calories or carbs of `day` differ',
    answer: 'anything else',
  },
  nutrition: {
    swapFood: 'replace `food` with `replacement`',
    addFood: 'add `food`',
    removeFood: 'remove `food`',
    chooseAnotherDish: 'a different dish for `slot`',
    showRemaining: 'what is left to eat today',
    explainDayTargets: 'why the calories or carbs of `day` differ',
    answer: 'anything else',
  },
};

export const INTENT_DEFAULTS = {
  coach: { day: UNSPECIFIED, exercises: [], equipment: [], bodyArea: UNSPECIFIED },
  nutrition: { day: UNSPECIFIED, slot: UNSPECIFIED, food: '', replacement: '', grams: 0 },
};

const nameSchema = createTextSchema({ label: 'A name', maxLength: MAX_NAME_LENGTH })
  .notRequired()
  .nonNullable();

export const INTENT_SCHEMAS = {
  coach: createObjectSchema({
    type: createEnumSchema(Object.keys(INTENT_TYPES.coach)),
    day: string().oneOf(DAYS),
    exercises: array(
      createObjectSchema({ name: nameSchema.defined(), replacement: nameSchema }),
    ).max(MAX_EXERCISE_COUNT),
    equipment: createEnumListSchema(EQUIPMENT).optional(),
    bodyArea: string().oneOf(AREAS),
  }),
  nutrition: createObjectSchema({
    type: createEnumSchema(Object.keys(INTENT_TYPES.nutrition)),
    day: string().oneOf(DAYS),
    slot: string().oneOf(SLOTS),
    food: nameSchema,
    replacement: nameSchema,
    grams: number(),
  }),
};

const JSON_NAME = createJsonString({ maxLength: MAX_NAME_LENGTH });

const INTENT_JSON_PROPERTIES = {
  coach: {
    exercises: createJsonArray(
      createJsonObject({ name: JSON_NAME, replacement: JSON_NAME }),
      MAX_EXERCISE_COUNT,
    ),
    equipment: createJsonArray(createJsonEnum(EQUIPMENT), EQUIPMENT.length),
    bodyArea: createJsonEnum(AREAS),
  },
  nutrition: {
    slot: createJsonEnum(SLOTS),
    food: JSON_NAME,
    replacement: JSON_NAME,
    grams: JSON_NUMBER,
  },
};

export function createReplyJsonSchema(assistant) {
  return createJsonObject({
    intent: createJsonObject({
      type: createJsonEnum(Object.keys(INTENT_TYPES[assistant])),
      day: createJsonEnum(DAYS),
      ...INTENT_JSON_PROPERTIES[assistant],
    }),
    text: JSON_STRING,
  });
}

/** Returns the model's `output` as `{ intent, text }`, or null if it is off-schema or unreadable. */
export function parseModelReply(assistant, output) {
  const schema = createObjectSchema({
    intent: INTENT_SCHEMAS[assistant],
    text: createTextSchema({ label: 'A reply', maxLength: MAX_REPLY_LENGTH }).notRequired(),
  });
  if (!schema.isValidSync(output, { strict: true })) return null;

  const text = output.text?.trim() ?? '';
  const isUnreadableAnswer =
    output.intent.type === 'answer' && (text === '' || RAW_JSON.test(text));
  return isUnreadableAnswer ? null : { intent: output.intent, text };
}
