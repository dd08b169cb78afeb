import { createObjectSchema, createTextSchema } from '../validation/fieldSchemas.js';

export const MAX_RECORDING_SEC = 45;
export const MAX_RECORDING_BYTES = 1024 * 1024;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const MAX_PHOTO_SIDE_PX = 1024;

const MAX_CHAT_TEXT_LENGTH = 1000;

export const chatFormSchema = createObjectSchema({
  text: createTextSchema({ label: 'A message', maxLength: MAX_CHAT_TEXT_LENGTH }).trim(),
});

export const mealDescriptionFormSchema = createObjectSchema({
  text: createTextSchema({ label: 'A description', maxLength: MAX_CHAT_TEXT_LENGTH }).trim(),
});
