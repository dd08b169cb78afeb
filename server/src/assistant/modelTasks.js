import {
  assignChanges,
  chatFormSchema,
  createChatExchange,
  createUpsert,
  withDateRegion,
} from '@kilomile/domain';
import {
  LABEL_PROMPT,
  PHOTO_PROMPT,
  buildChatPrompt,
  buildMealDescriptionPrompt,
  createAssistantReply,
  parseDescribedFoods,
  parseLabelPhoto,
  parseModelReply,
  parsePhotoItems,
} from '@kilomile/domain/src/serverRules.js';
import { withUserTransaction } from '../database/transactions.js';
import { loadChatRecords } from './loadChatRecords.js';
import { loadEnergyHistory } from './loadEnergyHistory.js';
import { createInvalidReplyError, createNoSpeechError } from './modelErrors.js';

// Each exported function is the `performWork` of a model request.

async function interpretQuestion(modelClient, chat, regionCode) {
  const prompt = withDateRegion(regionCode, () => buildChatPrompt(chat));
  const output = await modelClient.completeChat(prompt);
  const modelReply = parseModelReply(chat.assistant, output);
  if (!modelReply) throw createInvalidReplyError('off_schema');
  return modelReply;
}

export async function answerChatRequest(
  { pool, modelClient, clock },
  { userId, assistant, request, regionCode },
) {
  const now = clock.getNow();
  const { records, today } = await withUserTransaction(pool, userId, (client) =>
    loadChatRecords(client, { userId, assistant, now }),
  );
  const chat = { assistant, question: request.text, records, today };
  const { intent, text: modelText } = request.intent
    ? { intent: request.intent }
    : await interpretQuestion(modelClient, chat, regionCode);
  // No other intent reads months of history.
  if (intent.type === 'explainStalledLift') {
    const loadHistory = (client) => loadEnergyHistory(client, { userId, today });
    assignChanges(records, await withUserTransaction(pool, userId, loadHistory));
  }

  const reply = withDateRegion(regionCode, () =>
    createAssistantReply({ assistant, request, intent, modelText, records, today, now }),
  );
  const messages = createChatExchange({
    assistant,
    request,
    reply,
    date: today,
    createdAt: now.toISOString(),
  });
  return {
    result: reply,
    changes: messages.map((message) => createUpsert('chatMessage', message)),
  };
}

export async function transcribeRecording(modelClient, { audioBase64 }) {
  const text = (await modelClient.transcribeAudio({ audioBase64 })).trim();
  // On silence or noise, speech models return nothing or repeat one phrase without end.
  if (!chatFormSchema.isValidSync({ text })) throw createNoSpeechError();
  return { result: { text } };
}

export async function analyzePhoto(modelClient, { imageBase64 }) {
  const items = parsePhotoItems(await modelClient.analyzeImage({ ...PHOTO_PROMPT, imageBase64 }));
  if (!items) throw createInvalidReplyError('off_schema');
  return { result: { items } };
}

export async function readLabelPhoto(modelClient, { imageBase64 }) {
  const result = parseLabelPhoto(await modelClient.analyzeImage({ ...LABEL_PROMPT, imageBase64 }));
  if (!result) throw createInvalidReplyError('off_schema');
  return { result };
}

export async function interpretMealDescription(modelClient, { text }) {
  const foods = parseDescribedFoods(
    await modelClient.completeChat(buildMealDescriptionPrompt(text)),
  );
  if (!foods) throw createInvalidReplyError('off_schema');
  return { result: { foods } };
}
