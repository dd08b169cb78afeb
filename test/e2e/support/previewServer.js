import fastifyStatic from '@fastify/static';
import { buildDevServer } from '@kilomile/dev/server/buildDevServer.js';
import { createFakeDependencies } from '@kilomile/dev/server/fakeDependencies.js';
import { DEV_DIRECTORY } from './exportForWeb.js';

/** Serves the real API and the exported app from one loopback port. `overrides` replace fakes. */
export async function startPreviewServer({ pool, now, port = 0, ...overrides }) {
  const dependencies = createFakeDependencies({ pool, ...overrides });
  dependencies.clock.setNow(now);

  const server = buildDevServer(dependencies);
  server.register(fastifyStatic, { root: `${DEV_DIRECTORY}/dist`, serve: false });
  server.get('/*', { config: { isPublic: true } }, (request, reply) =>
    reply.sendFile(request.params['*'] || 'index.html'),
  );

  const url = await server.listen({ host: '127.0.0.1', port });
  return { ...dependencies, server, url };
}
