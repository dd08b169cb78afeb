import { array, boolean, number, string } from 'yup';
import { WEEKDAY_NAMES } from '../dates/dateFormats.js';
import { MEAL_SLOTS } from '../nutrition/meals.js';
import { BODY_AREAS, EQUIPMENT } from '../profile/profileOptions.js';
import { ACTIVITY_TYPE_LABELS } from '../sessions/activities.js';
import { LIFT_FOCUSES, RUN_FOCUSES } from '../sessions/sessionTypes.js';
import {
  createEnumListSchema,
  createEnumSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
} from '../validation/fieldSchemas.js';
import { UNSPECIFIED } from './intents.js';
import {
  JSON_NUMBER,
  JSON_STRING,
  createJsonArray,
  createJsonEnum,
  createJsonObject,
  createJsonString,
} from './jsonSchemas.js';

const DAYS = [UNSPECIFIED, 'today', 'tomorrow', 'yesterday', ...WEEKDAY_NAMES];
const SLOTS = [UNSPECIFIED, ...MEAL_SLOTS];
const AREAS = [UNSPECIFIED, ...BODY_AREAS];
const WEEKS = [UNSPECIFIED, 'this', 'next'];
export const SESSION_TYPE_NAMES = [UNSPECIFIED, 'lift', ...LIFT_FOCUSES, 'run', ...RUN_FOCUSES];
// A run is no activity, but without its name a model would log one as 'other'.
export const ACTIVITY_NAMES = [UNSPECIFIED, 'run', ...Object.keys(ACTIVITY_TYPE_LABELS)];
const MAX_FOOD_COUNT = 15;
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
    moveSession: 'move the session of `day` or `sessionType` to `toDay`',
    skipSession: 'skip the session of `day` or `sessionType`',
    limitMinutes: 'has only `minutes` for a session, or for each day of `week`',
    planAwayWeek: 'is away for `week`, with only `equipment`',
    logActivity: 'did `activity` for `minutes`, at `effort` 1 to 10 if given',
    explainStalledLift: 'why exercises[0].name is stuck or not getting heavier',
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
    logFoods: 'ate or drank `foods`',
    fitRestOfDay: 'resize today’s remaining meals to meet the target',
    showRemaining: 'what is left to eat on `day`',
    explainDayTargets: 'why the calories or carbs of `day` differ',
    answer: 'anything else',
  },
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
    sessionType: string().oneOf(SESSION_TYPE_NAMES),
    toDay: string().oneOf(DAYS),
    week: string().oneOf(WEEKS),
    activity: string().oneOf(ACTIVITY_NAMES),
    minutes: number(),
    effort: number(),
    // Only suggestions set these two.
    sessionId: idSchema.optional(),
    exchangesDays: boolean(),
  }),
  nutrition: createObjectSchema({
    type: createEnumSchema(Object.keys(INTENT_TYPES.nutrition)),
    day: string().oneOf(DAYS),
    slot: string().oneOf(SLOTS),
    food: nameSchema,
    replacement: nameSchema,
    grams: number(),
    foods: array(createObjectSchema({ food: nameSchema.defined(), amount: nameSchema })).max(
      MAX_FOOD_COUNT,
    ),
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
    sessionType: createJsonEnum(SESSION_TYPE_NAMES),
    toDay: createJsonEnum(DAYS),
    week: createJsonEnum(WEEKS),
    activity: createJsonEnum(ACTIVITY_NAMES),
    minutes: JSON_NUMBER,
    effort: JSON_NUMBER,
  },
  nutrition: {
    slot: createJsonEnum(SLOTS),
    food: JSON_NAME,
    replacement: JSON_NAME,
    grams: JSON_NUMBER,
    foods: createJsonArray(
      createJsonObject({ food: JSON_NAME, amount: JSON_NAME }),
      MAX_FOOD_COUNT,
    ),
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
