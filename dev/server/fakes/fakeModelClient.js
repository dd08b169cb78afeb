import { setTimeout as waitMs } from 'node:timers/promises';
import { createModelUnavailableError } from '@kilomile/server/src/assistant/modelErrors.js';
import { listDescribedFoods } from './fakeModelNutritionPhrases.js';
import { interpretPhrase } from './fakeModelPhrases.js';

// Long enough for the server to answer 202, so that the app has to poll.
const SLOW_REPLY_DELAY_MS = 12_000;
const TRANSCRIPT = 'Why are my calories different today?';
const PLATE_ITEMS = [
  { food: 'grilled salmon', grams: 150, kcal: 300, proteinG: 33, carbsG: 0, fatG: 18 },
  { food: 'white rice', grams: 220, kcal: 290, proteinG: 6, carbsG: 62, fatG: 1 },
  { food: 'steamed broccoli', grams: 90, kcal: 30, proteinG: 2, carbsG: 6, fatG: 0 },
  { food: 'herb sauce', grams: 25, kcal: 85, proteinG: 0.5, carbsG: 2, fatG: 8.5 },
];

const LABEL = {
  name: 'Oat bar',
  basis: 'serving',
  servingGrams: 45,
  kcal: 190,
  proteinG: 4,
  carbsG: 28,
  fatG: 7,
};
// The fixed transcript names no food, so a spoken meal is understood as this one.
const SPOKEN_MEAL = 'two eggs, a slice of whole wheat bread and a banana';

/** `behavior` is 'normal', 'empty' (recognises nothing), 'unavailable' or 'slow'. */
export function createFakeModelClient() {
  async function resolveReply({ normal, empty }) {
    const { behavior } = modelClient;
    if (behavior === 'unavailable') throw createModelUnavailableError('http_503');
    if (behavior === 'slow') await waitMs(SLOW_REPLY_DELAY_MS);
    return behavior === 'empty' ? empty : normal;
  }

  const modelClient = {
    behavior: 'normal',

    completeChat({ messages, jsonSchema }) {
      if (jsonSchema.properties.foods) {
        const text = messages.at(-1).content;
        const foods = listDescribedFoods(text === TRANSCRIPT ? SPOKEN_MEAL : text);
        return resolveReply({ normal: { foods }, empty: { foods: [] } });
      }
      const assistant = jsonSchema.properties.intent.properties.exercises ? 'coach' : 'nutrition';
      return resolveReply({
        normal: interpretPhrase(assistant, messages.at(-1).content),
        empty: interpretPhrase(assistant, ''),
      });
    },
    analyzeImage: ({ jsonSchema }) =>
      jsonSchema.properties.labels
        ? resolveReply({ normal: { labels: [LABEL] }, empty: { labels: [] } })
        : resolveReply({ normal: { items: PLATE_ITEMS }, empty: { items: [] } }),
    transcribeAudio: () => resolveReply({ normal: TRANSCRIPT, empty: '' }),
  };
  return modelClient;
}
