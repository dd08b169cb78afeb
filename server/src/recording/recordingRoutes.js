import { createObjectSchema, idSchema } from '@kilomile/domain';
import { HttpError } from '../http/errors.js';
import { findRunRoute } from './runRouteRepository.js';

export function registerRecordingRoutes(server, { pool }) {
  server.get(
    '/run-routes/:id',
    { schema: { params: createObjectSchema({ id: idSchema }) } },
    async (request) => {
      const runRoute = await findRunRoute(pool, request.user.id, request.params.id);
      if (!runRoute) throw new HttpError(404, 'not_found', 'This run has no route.');
      return runRoute;
    },
  );
}
