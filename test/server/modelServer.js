import Fastify from 'fastify';

export function buildCompletion(content, finishReason = 'stop') {
  return {
    body: { choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }] },
  };
}

/**
 * Starts a model server on a free loopback port for the test `context`. It sends `responses`
 * (`{ status, headers, body }`) in order and repeats the last; null never answers. `requests` holds
 * what it received, as Fetch API requests.
 */
export async function startModelServer(context, responses) {
  const requests = [];
  const server = Fastify({ forceCloseConnections: true });
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, body) => body);

  server.post('/*', ({ url: path, method, headers, body }, reply) => {
    const response = responses[Math.min(requests.length, responses.length - 1)];
    requests.push(new Request(`${url}${path}`, { method, headers, body }));
    if (response)
      reply
        .status(response.status ?? 200)
        .headers(response.headers ?? {})
        .send(response.body);
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  const closeServer = () => server.close();
  context.after(closeServer);
  return { url, requests, closeServer };
}
