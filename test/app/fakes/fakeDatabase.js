import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

function createConnection(sqlite, database) {
  async function getAllAsync(sql, parameters) {
    const [result] = sqlite.exec(sql, parameters);
    if (!result) return [];
    const { columns, values } = result;
    return values.map((row) =>
      Object.fromEntries(row.map((value, index) => [columns[index], value])),
    );
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    execAsync: async (sql) => sqlite.exec(sql),

    async closeAsync() {
      database.openCount -= 1;
    },

    async runAsync(sql, parameters) {
      if (database.isFull) throw new Error('database or disk is full');
      sqlite.run(sql, parameters);
    },

    async withTransactionAsync(runQueries) {
      sqlite.run('BEGIN');
      try {
        await runQueries();
        sqlite.run('COMMIT');
      } catch (error) {
        sqlite.run('ROLLBACK');
        throw error;
      }
    },
  };
}

/** expo-sqlite's async API on real SQLite in memory. Set `isFull` to make writes fail. */
export function createFakeDatabase() {
  const database = {
    isFull: false,
    openCount: 0,
    filesByName: new Map(),
    waitUntilReady: () => sqlJsPromise,

    async openDatabase(name) {
      const { Database } = await sqlJsPromise;
      if (!database.filesByName.has(name)) database.filesByName.set(name, new Database());
      database.openCount += 1;
      return createConnection(database.filesByName.get(name), database);
    },

    async deleteDatabase(name) {
      database.filesByName.get(name).close();
      database.filesByName.delete(name);
    },
  };
  return database;
}
