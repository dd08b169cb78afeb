import fastifyStatic from '@fastify/static';
import { buildDevServer } from '@kilomile/dev/server/buildDevServer.js';
import { createFakeDependencies } from '@kilomile/dev/server/fakeDependencies.js';
import { PREVIEW_DIRECTORY } from './exportPreview.js';

/** Serves the real API and the exported app from one free loopback port. `overrides` replace fakes. */
export async function startPreviewServer({ pool, now, ...overrides }) {
  const dependencies = createFakeDependencies({ pool, ...overrides });
  dependencies.clock.setNow(now);

  const server = buildDevServer(dependencies);
  server.register(fastifyStatic, { root: PREVIEW_DIRECTORY, serve: false });
  server.get('/*', { config: { isPublic: true } }, (request, reply) =>
    reply.sendFile(request.params['*'] || 'index.html'),
  );

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { ...dependencies, server, url };
}
