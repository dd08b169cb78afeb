import { ASSISTANTS, MAX_PHOTO_BYTES, MAX_RECORDING_BYTES, SEC_PER_HOUR } from '@kilomile/domain';
import {
  createChatRequestSchema,
  mealDescriptionRequestSchema,
  modelRequestParamsSchema,
  photoRequestSchema,
  transcriptionRequestSchema,
  weekDecisionRequestSchema,
} from '@kilomile/domain/src/serverRules.js';
import { requirePremium } from '../account/premium.js';
import { withUserTransaction } from '../database/transactions.js';
import { createRateLimit } from '../http/rateLimits.js';
import { getRegionCode } from '../http/regions.js';
import { createModelRequestRunner } from './modelRequests.js';
import {
  analyzePhoto,
  answerChatRequest,
  interpretMealDescription,
  readLabelPhoto,
  transcribeRecording,
} from './modelTasks.js';
import { saveWeekDecision } from './weekProposals.js';

const MAX_HOURLY_REQUEST_COUNT = 60;
const JSON_ENVELOPE_BYTES = 256;

function calculateBodyLimit(maxFileBytes) {
  // Base64 writes three bytes as four characters.
  return Math.ceil(maxFileBytes / 3) * 4 + JSON_ENVELOPE_BYTES;
}

export function registerAssistantRoutes(server, dependencies) {
  const { pool, modelClient, clock } = dependencies;
  const { runRequest, sendStatus, endRunningAttempts } = createModelRequestRunner(dependencies);
  const consumeRequest = createRateLimit(pool, {
    name: 'assistant',
    maxCount: MAX_HOURLY_REQUEST_COUNT,
    windowSec: SEC_PER_HOUR,
  });

  function addModelRoute(url, { bodySchema, bodyLimit }, performWork) {
    const options = {
      schema: { body: bodySchema },
      bodyLimit,
      preValidation: requirePremium,
      preHandler: (request) => consumeRequest(request.user.id),
    };
    server.post(url, options, (request, reply) =>
      runRequest(request, reply, () => performWork(request)),
    );
  }

  for (const assistant of ASSISTANTS) {
    addModelRoute(
      `/assistant/${assistant}`,
      { bodySchema: createChatRequestSchema(assistant) },
      (request) =>
        answerChatRequest(dependencies, {
          userId: request.user.id,
          assistant,
          request: request.body,
          regionCode: getRegionCode(request),
        }),
    );
  }
  addModelRoute(
    '/assistant/transcribe',
    { bodySchema: transcriptionRequestSchema, bodyLimit: calculateBodyLimit(MAX_RECORDING_BYTES) },
    ({ body }) => transcribeRecording(modelClient, body),
  );
  addModelRoute(
    '/assistant/meal-description',
    { bodySchema: mealDescriptionRequestSchema },
    ({ body }) => interpretMealDescription(modelClient, body),
  );
  const photoOptions = {
    bodySchema: photoRequestSchema,
    bodyLimit: calculateBodyLimit(MAX_PHOTO_BYTES),
  };
  addModelRoute('/photo/analyze', photoOptions, ({ body }) => analyzePhoto(modelClient, body));
  addModelRoute('/photo/label', photoOptions, ({ body }) => readLabelPhoto(modelClient, body));

  server.post(
    '/assistant/week',
    { schema: { body: weekDecisionRequestSchema }, preValidation: requirePremium },
    (request) =>
      withUserTransaction(pool, request.user.id, (client, user) =>
        saveWeekDecision(client, { ...request.body, user, now: clock.getNow() }),
      ),
  );
  server.get(
    '/model-requests/:requestId',
    { schema: { params: modelRequestParamsSchema } },
    ({ user, params }, reply) =>
      sendStatus({ userId: user.id, requestId: params.requestId }, reply),
  );
  server.addHook('onClose', endRunningAttempts);
}
