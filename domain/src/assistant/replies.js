import { relayAdvice } from './advice.js';
import { createAthleteContext } from './athleteContext.js';
import { logActivity } from './coach/activityLogging.js';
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
import { limitMinutes, moveSession, skipSession } from './coach/sessionChanges.js';
import { explainStalledLift } from './coach/stalledLift.js';
import { explainExercise } from './coach/technique.js';
import { planAwayWeek } from './coach/weekChanges.js';
import { INTENT_DEFAULTS } from './intents.js';
import { explainDayTargets, showRemaining } from './nutrition/dayExplanations.js';
import { fitRestOfDay } from './nutrition/dayFit.js';
import { proposeAnotherDish } from './nutrition/dishChange.js';
import { addFood, removeFood, swapFood } from './nutrition/foodChanges.js';
import { logFoods } from './nutrition/foodLogging.js';
import { createReply, joinParagraphs } from './replyText.js';

function requirePlan(respond) {
  return (context, intent) =>
    context.week
      ? respond(context, intent)
      : createReply('You don’t have a plan yet. Generate one on Today, then ask me again.');
}

function requireDayToCome(respond) {
  return (context, intent) =>
    intent.day === 'yesterday'
      ? createReply(
          'I plan from today on. Yesterday is on the Nutrition tab, and you can still tell me what you had.',
        )
      : respond(context, intent);
}

const RESPONDERS_BY_TYPE = {
  explainExercise,
  swapExercises,
  limitEquipment,
  avoidEquipment,
  reportPain: respondToPain,
  spareArea,
  moveSession,
  skipSession,
  limitMinutes,
  planAwayWeek: requirePlan(planAwayWeek),
  logActivity,
  explainStalledLift: requirePlan(explainStalledLift),
  explainWeekChanges: requirePlan(explainWeekChanges),
  compareWithPlan: requirePlan(compareWithPlan),
  explainRace: requirePlan(explainRace),
  explainLighterWeek: requirePlan(explainLighterWeek),
  explainRampLimit: requirePlan(explainRampLimit),
  explainDayTargets: requireDayToCome(explainDayTargets),
  swapFood: requireDayToCome(swapFood),
  addFood: requireDayToCome(addFood),
  removeFood: requireDayToCome(removeFood),
  chooseAnotherDish: requireDayToCome(proposeAnotherDish),
  logFoods,
  fitRestOfDay,
  showRemaining: requireDayToCome(showRemaining),
};

/**
 * Returns the `{ text, proposal, suggestions }` that answers `intent`. `request` is the athlete's
 * chat request. `modelText` is shown only for the type 'answer': every other reply is written here
 * from `records`, so that it cannot state a figure or a change that the rules did not produce.
 */
export function createAssistantReply({
  assistant,
  request,
  intent,
  modelText,
  records,
  today,
  now,
}) {
  const context = createAthleteContext({ records, today, now, request });
  const reply =
    intent.type === 'answer'
      ? relayAdvice(context, modelText)
      : RESPONDERS_BY_TYPE[intent.type](context, { ...INTENT_DEFAULTS[assistant], ...intent });

  const needsReferral = mentionsPain(request.text) && !reply.text.includes(PAIN_REFERRAL);
  return needsReferral ? { ...reply, text: joinParagraphs([reply.text, PAIN_REFERRAL]) } : reply;
}
