/** Posts `file`, a string or a Buffer, to `path`, and returns Fastify's response. */
export function uploadFile(api, athlete, { path = '/import', file, ...query }) {
  return api.server.inject({
    method: 'POST',
    url: path,
    query: { fileName: 'history.csv', ...query },
    payload: Buffer.from(file),
    headers: {
      authorization: `Bearer ${athlete.credentials.token}`,
      'content-type': 'application/octet-stream',
    },
  });
}

/** Imports `file`, downloads its records, and returns the import record or null. */
export async function importFile(api, athlete, file, query) {
  const response = await uploadFile(api, athlete, { file, ...query });
  if (response.statusCode !== 200) throw new Error(`POST /import failed: ${response.body}`);
  await athlete.syncOperations();
  return response.json().import;
}
