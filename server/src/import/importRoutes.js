import { randomUUID } from 'node:crypto';
import {
  MAX_IMPORT_BYTES,
  createImportSizeError,
  createObjectSchema,
  getDateInTimeZone,
  idSchema,
  importQuerySchema,
  parseMatches,
  suggestionsQuerySchema,
} from '@kilomile/domain';
import { withUserTransaction } from '../database/transactions.js';
import { HttpError } from '../http/errors.js';
import { findProfile } from '../profile/profileRepository.js';
import {
  loadIntakeSuggestions,
  loadMatchOptions,
  previewImport,
  saveImport,
  undoImport,
} from './imports.js';
import { createParserPool } from './parserPool.js';

const UPLOAD_OPTIONS = { schema: { querystring: importQuerySchema }, bodyLimit: MAX_IMPORT_BYTES };

/** Rethrows to the server's error handler, with the limit in the message of an oversized body. */
function describeSizeLimit(error) {
  if (error.code !== 'FST_ERR_CTP_BODY_TOO_LARGE') throw error;
  const { code, message } = createImportSizeError();
  throw new HttpError(413, code, message);
}

export function registerImportRoutes(server, { pool, clock }) {
  const parserPool = createParserPool();
  server.addHook('onClose', () => parserPool.close());

  // During the intake there is no profile yet.
  async function loadLocale({ user, query }) {
    const profile = await findProfile(pool, user.id);
    const timeZone = profile?.timeZone ?? query.timeZone ?? 'UTC';
    const { weightUnit = 'kg', distanceUnit = 'km' } = profile ?? query;
    return {
      timeZone,
      today: getDateInTimeZone(clock.getNow(), timeZone),
      displayUnits: { weightUnit, distanceUnit },
    };
  }

  async function parseUpload(request) {
    const { weightUnit, distanceUnit, matches } = request.query;
    return parserPool.parseFile(request.body ?? Buffer.alloc(0), {
      ...(await loadLocale(request)),
      ...(await loadMatchOptions(pool, request.user.id)),
      weightUnit,
      distanceUnit,
      chosenMatches: parseMatches(matches),
    });
  }

  // Only the routes in this scope take a file as their body.
  server.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(
      'application/octet-stream',
      { parseAs: 'buffer' },
      async (request, body) => body,
    );
    scope.setErrorHandler(describeSizeLimit);

    scope.post('/import/preview', UPLOAD_OPTIONS, async (request) =>
      previewImport(pool, request.user.id, await parseUpload(request)),
    );

    scope.post('/import', UPLOAD_OPTIONS, async (request) => {
      const history = await parseUpload(request);
      const { id = randomUUID(), fileName, matches } = request.query;
      const importedAt = clock.getNow().toISOString();
      const fields = { id, fileName, matches: parseMatches(matches), importedAt };
      return withUserTransaction(pool, request.user.id, async (client, user) => ({
        import: await saveImport(client, user, history, fields),
      }));
    });
  });

  server.delete(
    '/import/:id',
    { schema: { params: createObjectSchema({ id: idSchema }) } },
    async (request, reply) => {
      await withUserTransaction(pool, request.user.id, (client, user) =>
        undoImport(client, user.id, request.params.id),
      );
      return reply.status(204).send();
    },
  );

  server.get(
    '/import/suggestions',
    { schema: { querystring: suggestionsQuerySchema } },
    async (request) => {
      const { today } = await loadLocale(request);
      return loadIntakeSuggestions(pool, request.user.id, today);
    },
  );
}
