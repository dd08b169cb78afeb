import { createFakeModelClient } from '@kilomile/dev/server/fakes/fakeModelClient.js';
import { createChatExchange, createUpsert, listPlanChanges } from '@kilomile/domain';
import {
  LABEL_PROMPT,
  PHOTO_PROMPT,
  buildChatPrompt,
  buildMealDescriptionPrompt,
  createAssistantReply,
  decideWeekProposal,
  parseDescribedFoods,
  parseLabelPhoto,
  parsePhotoItems,
} from '@kilomile/domain/src/serverRules.js';

/** The in-memory server's model routes, on the stand-in model and the domain's own replies. */
export function createAssistantRoutes({ records, saveChanges, clock }) {
  const modelClient = createFakeModelClient();

  async function answerChatRequest(assistant, request) {
    const today = clock.getToday();
    const chat = { assistant, question: request.text, records, today };
    const { intent, text } = request.intent
      ? request
      : await modelClient.completeChat(buildChatPrompt(chat));
    const reply = createAssistantReply({
      ...chat,
      request,
      intent,
      modelText: text,
      now: clock.getNow(),
    });

    // The test clock stands still, so the message count keeps the exchanges in order.
    const createdAt = new Date(
      clock.getNow().getTime() + Object.keys(records.chatMessage).length,
    ).toISOString();
    const messages = createChatExchange({ assistant, request, reply, date: today, createdAt });
    saveChanges(messages.map((message) => createUpsert('chatMessage', message)));
    return { status: 'done', ...reply };
  }

  return {
    'POST /assistant/coach': (request) => answerChatRequest('coach', request),
    'POST /assistant/nutrition': (request) => answerChatRequest('nutrition', request),
    'POST /assistant/week'(body) {
      const result = decideWeekProposal(records, { ...body, today: clock.getToday() });
      saveChanges([
        ...listPlanChanges(records, result.records),
        createUpsert('chatMessage', result.message),
      ]);
      return { decision: body.decision };
    },
    'POST /assistant/transcribe': async () => ({
      status: 'done',
      text: await modelClient.transcribeAudio(),
    }),
    'POST /photo/analyze': async () => ({
      status: 'done',
      items: parsePhotoItems(await modelClient.analyzeImage(PHOTO_PROMPT)),
    }),
    'POST /photo/label': async () => ({
      status: 'done',
      ...parseLabelPhoto(await modelClient.analyzeImage(LABEL_PROMPT)),
    }),
    'POST /assistant/meal-description': async ({ text }) => ({
      status: 'done',
      foods: parseDescribedFoods(await modelClient.completeChat(buildMealDescriptionPrompt(text))),
    }),
    'GET /model-requests/:requestId': () => ({ status: 'pending' }),
  };
}
