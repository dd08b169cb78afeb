import { createAthleteContext } from './athleteContext.js';
import { avoidEquipment, limitEquipment, spareArea } from './coach/limitSwaps.js';
import { swapExercises } from './coach/namedSwaps.js';
import { PAIN_REFERRAL, mentionsPain, respondToPain } from './coach/pain.js';
import { compareWithPlan } from './coach/planComparison.js';
import {
  explainLighterWeek,
  explainRace,
  explainRampLimit,
  explainWeekChanges,
} from './coach/planExplanations.js';
import { explainExercise } from './coach/technique.js';
import { INTENT_DEFAULTS } from './intents.js';
import { explainDayTargets, showRemaining } from './nutrition/dayExplanations.js';
import { proposeAnotherDish } from './nutrition/dishChange.js';
import { addFood, removeFood, swapFood } from './nutrition/foodChanges.js';
import { createReply, joinParagraphs } from './replyText.js';

const CHANGE_CLAIM =
  /\bI(?:['’]ve| have)? (?:just |now )?(?:swapped|replaced|changed|updated|added|removed|moved)\b/i;

function requirePlan(respond) {
  return (context, intent) =>
    context.week
      ? respond(context, intent)
      : createReply('You don’t have a plan yet. Generate one on Today, then ask me again.');
}

const RESPONDERS_BY_TYPE = {
  explainExercise,
  swapExercises,
  limitEquipment,
  avoidEquipment,
  reportPain: respondToPain,
  spareArea,
  explainWeekChanges: requirePlan(explainWeekChanges),
  compareWithPlan: requirePlan(compareWithPlan),
  explainRace: requirePlan(explainRace),
  explainLighterWeek: requirePlan(explainLighterWeek),
  explainRampLimit: requirePlan(explainRampLimit),
  explainDayTargets,
  swapFood,
  addFood,
  removeFood,
  chooseAnotherDish: proposeAnotherDish,
  showRemaining,
};

function relayAnswer(modelText = '') {
  if (modelText !== '' && !CHANGE_CLAIM.test(modelText)) return createReply(modelText);
  return createReply('Nothing has changed. Name what to swap, and I’ll show you the change first.');
}

/**
 * Returns the `{ text, proposal, suggestions }` that answers `intent`. `question` is the athlete's
 * message. `modelText` is shown only for the type 'answer': every other reply is written here from
 * `records`, so that it cannot state a figure or a change that the rules did not produce.
 */
export function createAssistantReply({ assistant, question, intent, modelText, records, today }) {
  const reply =
    intent.type === 'answer'
      ? relayAnswer(modelText)
      : RESPONDERS_BY_TYPE[intent.type](createAthleteContext({ records, today }), {
          ...INTENT_DEFAULTS[assistant],
          ...intent,
        });

  const needsReferral = mentionsPain(question) && !reply.text.includes(PAIN_REFERRAL);
  return needsReferral ? { ...reply, text: joinParagraphs([reply.text, PAIN_REFERRAL]) } : reply;
}
