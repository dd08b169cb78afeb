import { string } from 'yup';
import { createEnumSchema, createObjectSchema, idSchema } from '../validation/fieldSchemas.js';
import { INTENT_SCHEMAS } from './intentSchemas.js';
import { chatFormSchema, mealDescriptionFormSchema } from './messageLimits.js';

const BASE64 = /^[A-Za-z0-9+/]+={0,2}$/;
// Every JPEG starts with the bytes FF D8 FF.
const JPEG_BASE64_START = /^\/9j\//;

const requestIdSchema = idSchema.max(64);
const base64Schema = string().matches(BASE64, '${path} must be base64').required();
/**
 * A request with an `intent` comes from a suggestion, and is answered without the model.
 * `sessionId` is the session on screen.
 */
export function createChatRequestSchema(assistant) {
  return chatFormSchema.shape({
    requestId: requestIdSchema,
    intent: INTENT_SCHEMAS[assistant].optional(),
    sessionId: idSchema.optional(),
    attachment: string().oneOf(['voice']),
  });
}

export const weekDecisionRequestSchema = createObjectSchema({
  messageId: idSchema,
  decision: createEnumSchema(['applied', 'undone']),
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
