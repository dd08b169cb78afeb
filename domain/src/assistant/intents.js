// An intent is what the athlete asks for: a `type` and that assistant's fields. Model servers
// differ on null and optional properties, so an absent value is '', 0, [] or UNSPECIFIED.

export const UNSPECIFIED = 'unspecified';

export const INTENT_DEFAULTS = {
  coach: {
    day: UNSPECIFIED,
    exercises: [],
    equipment: [],
    bodyArea: UNSPECIFIED,
    sessionType: UNSPECIFIED,
    toDay: UNSPECIFIED,
    week: UNSPECIFIED,
    activity: UNSPECIFIED,
    minutes: 0,
    effort: 0,
  },
  nutrition: {
    day: UNSPECIFIED,
    slot: UNSPECIFIED,
    food: '',
    replacement: '',
    grams: 0,
    foods: [],
  },
};
