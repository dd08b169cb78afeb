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

export async function previewFile(api, athlete, file) {
  return (await uploadFile(api, athlete, { path: '/import/preview', file })).json();
}

/** Counts the downloaded records of each type that an import creates, and leaves out a count of 0. */
export function countRecords({ records }) {
  const types = ['import', 'session', 'setLog', 'runLog', 'activityLog', 'customExercise'];
  const counts = types.map((type) => [type, Object.keys(records[type]).length]);
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}
