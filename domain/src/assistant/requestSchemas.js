import { string } from 'yup';
import {
  createEnumSchema,
  createObjectSchema,
  createTextSchema,
  idSchema,
} from '../validation/fieldSchemas.js';
import { INTENT_SCHEMAS } from './intents.js';

export const MAX_RECORDING_SEC = 45;
export const MAX_RECORDING_BYTES = 1024 * 1024;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PX = 1024;

const MAX_CHAT_TEXT_LENGTH = 1000;
const BASE64 = /^[A-Za-z0-9+/]+={0,2}$/;
// Every JPEG starts with the bytes FF D8 FF.
const JPEG_BASE64_START = /^\/9j\//;

const requestIdSchema = idSchema.max(64);
const base64Schema = string().matches(BASE64, '${path} must be base64').required();
const chatTextSchema = createTextSchema({
  label: 'A message',
  maxLength: MAX_CHAT_TEXT_LENGTH,
}).trim();

export const chatFormSchema = createObjectSchema({ text: chatTextSchema });

/**
 * A request with an `intent` comes from a suggestion, and is answered without the model.
 * `sessionId` is the session on screen.
 */
export function createChatRequestSchema(assistant) {
  return createObjectSchema({
    requestId: requestIdSchema,
    text: chatTextSchema,
    intent: INTENT_SCHEMAS[assistant].optional(),
    sessionId: idSchema.optional(),
    attachment: string().oneOf(['voice']),
  });
}

export const weekDecisionRequestSchema = createObjectSchema({
  messageId: idSchema,
  decision: createEnumSchema(['applied', 'undone']),
});

export const mealDescriptionFormSchema = createObjectSchema({
  text: createTextSchema({ label: 'A description', maxLength: MAX_CHAT_TEXT_LENGTH }).trim(),
});

export const mealDescriptionRequestSchema = mealDescriptionFormSchema.shape({
  requestId: requestIdSchema,
});

export const transcriptionRequestSchema = createObjectSchema({
  requestId: requestIdSchema,
  audioBase64: base64Schema,
});

export const photoRequestSchema = createObjectSchema({
  requestId: requestIdSchema,
  imageBase64: base64Schema.matches(JPEG_BASE64_START, '${path} must be a JPEG'),
});

export const modelRequestParamsSchema = createObjectSchema({ requestId: requestIdSchema });
