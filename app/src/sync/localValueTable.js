// Local values belong to one account on one phone and are never synced.

export async function selectLocalValues(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM local_values');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export async function writeLocalValues(connection, localValues) {
  for (const [key, value] of Object.entries(localValues)) {
    await connection.runAsync('INSERT OR REPLACE INTO local_values (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
