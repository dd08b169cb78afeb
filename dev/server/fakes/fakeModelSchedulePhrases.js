import { EQUIPMENT_WORDS, listMentionedKeys } from './fakeModelCoachPhrases.js';

const SESSION_WORDS = {
  long: /long run/,
  tempo: /tempo/,
  interval: /interval/,
  easy: /easy run/,
  lower: /lower|leg day/,
  upper: /upper/,
  full: /full.body/,
  run: /\brun\b/,
  lift: /workout|lift|gym/,
};
const ACTIVITY_WORDS = {
  ride: /\b(?:rode|ride|cycled|biked)\b/,
  swim: /\b(?:swam|swim)\b/,
  walk: /\bwalk(?:ed)?\b/,
  hike: /\bhiked?\b/,
  class: /\b(?:class|yoga|pilates)\b/,
  match: /\b(?:match|football|tennis)\b/,
  run: /\b(?:ran|run)\b/,
};
const PAST_ACTIVITY =
  /^(?:log|(?:i )?(?:just )?(?:did|went|played|rode|cycled|biked|swam|walked|hiked|ran))\b/;

function findMentionedKey(patternsByKey, phrase) {
  return listMentionedKeys(patternsByKey, phrase)[0] ?? 'unspecified';
}

function parseMinutes(phrase) {
  if (/half hour/.test(phrase)) return 30;
  const [, count = 1, unit] = phrase.match(/(?:([\d.]+)[ -]?|\b)(min|hour)(?:ute)?s?\b/) ?? [];
  return unit ? count * (unit === 'hour' ? 60 : 1) : 0;
}

/** Like `parseCoachPhrase`, for changes to the calendar. `days` are those that the message named, in order. */
export function parseSchedulePhrase(phrase, days) {
  const minutes = parseMinutes(phrase);
  const week = phrase.match(/\b(this|next) week/)?.[1] ?? 'unspecified';
  const session = { sessionType: findMentionedKey(SESSION_WORDS, phrase), week };

  if (PAST_ACTIVITY.test(phrase)) {
    const effort = Number(phrase.match(/effort (\d+)/)?.[1] ?? 0);
    return {
      type: 'logActivity',
      activity: findMentionedKey(ACTIVITY_WORDS, phrase),
      minutes,
      effort,
    };
  }
  if (/\b(?:away|travell?ing|holiday|vacation)\b/.test(phrase))
    return {
      type: 'planAwayWeek',
      week,
      minutes,
      equipment: listMentionedKeys(EQUIPMENT_WORDS, phrase),
    };
  if (/\b(?:move|reschedule|postpone)\b/.test(phrase)) {
    const hasTargetDay = days.length > 1 || / (?:to|until)$/.test(phrase);
    const [day = 'unspecified'] = hasTargetDay ? days.slice(0, -1) : days;
    const toDay = (hasTargetDay && days.at(-1)) || 'unspecified';
    return { type: 'moveSession', ...session, day, toDay };
  }
  if (/\b(?:skip|cancel)\b/.test(phrase)) return { type: 'skipSession', ...session };
  return minutes > 0 ? { type: 'limitMinutes', ...session, minutes } : null;
}
