import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseModelReply } from '@kilomile/domain/src/serverRules.js';
import { interpretPhrase } from './fakeModelPhrases.js';

const EXPECTED_INTENTS = {
  coach: {
    'How do I do a Romanian deadlift?': {
      type: 'explainExercise',
      exercises: [{ name: 'romanian deadlift' }],
    },
    'Why did my week change?': { type: 'explainWeekChanges' },
    'How am I doing?': { type: 'compareWithPlan' },
    'I only have dumbbells today': {
      type: 'limitEquipment',
      equipment: ['dumbbells'],
      day: 'today',
    },
    'The cable station is busy': { type: 'avoidEquipment', equipment: ['cable'] },
    'Swap squats for leg press and rows': {
      exercises: [
        { name: 'squats', replacement: 'leg press' },
        { name: 'rows', replacement: '' },
      ],
    },
    'Can I do push-ups instead of bench press?': {
      exercises: [{ name: 'bench press', replacement: 'push-ups' }],
    },
    'My knee hurts': { type: 'reportPain', bodyArea: 'knee' },
    'When does my taper start?': { type: 'explainRace' },
    'When is my deload?': { type: 'explainLighterWeek' },
    'Why is my long run so short?': { type: 'explainRampLimit' },
    'Why are my calories higher on Saturday?': { type: 'explainDayTargets', day: 'Saturday' },
    'Move my long run to Sunday': {
      type: 'moveSession',
      sessionType: 'long',
      day: 'unspecified',
      toDay: 'Sunday',
    },
    'Move Friday’s workout to today': { type: 'moveSession', day: 'Friday', toDay: 'today' },
    'Skip tomorrow’s run': { type: 'skipSession', sessionType: 'run', day: 'tomorrow' },
    'I only have 30 minutes': { type: 'limitMinutes', minutes: 30 },
    'I’m away next week with dumbbells': {
      type: 'planAwayWeek',
      week: 'next',
      equipment: ['dumbbells'],
    },
    'I swam for an hour yesterday': {
      type: 'logActivity',
      activity: 'swim',
      minutes: 60,
      day: 'yesterday',
    },
    'Why is my bench stuck?': { type: 'explainStalledLift', exercises: [{ name: 'bench' }] },
    Hello: { type: 'answer' },
  },
  nutrition: {
    'swap chicken at lunch for tofu': {
      type: 'swapFood',
      slot: 'lunch',
      food: 'chicken',
      replacement: 'tofu',
    },
    'Please replace the rice with 200 g of potatoes at dinner': {
      food: 'rice',
      replacement: 'potatoes',
      grams: 200,
    },
    'Can I have salmon instead of beef?': { food: 'beef', replacement: 'salmon' },
    'Add a banana to tomorrow’s breakfast': {
      type: 'addFood',
      food: 'banana',
      slot: 'breakfast',
      day: 'tomorrow',
    },
    'Remove the broccoli from lunch': { type: 'removeFood', food: 'broccoli' },
    'Something else for dinner': { type: 'chooseAnotherDish', slot: 'dinner' },
    'I had a latte and two eggs for breakfast': {
      type: 'logFoods',
      slot: 'breakfast',
      foods: [
        { food: 'latte', amount: 'a' },
        { food: 'eggs', amount: 'two' },
      ],
    },
    'Fit the rest of today': { type: 'fitRestOfDay' },
    'What is left tomorrow': { type: 'showRemaining', day: 'tomorrow' },
    'What’s left today?': { type: 'showRemaining' },
  },
};

for (const [assistant, fieldsByMessage] of Object.entries(EXPECTED_INTENTS)) {
  for (const [message, expectedFields] of Object.entries(fieldsByMessage)) {
    test(`interprets "${message}"`, () => {
      const { intent } = parseModelReply(assistant, interpretPhrase(assistant, message));

      assert.deepEqual(intent, { ...intent, ...expectedFields });
    });
  }
}
