import { Database } from 'node-sqlite3-wasm';

// Real SQLite in memory. A database keeps its rows under its name, so a test can restart the app.
const databasesByName = new Map<string, Database>();

export async function openDatabaseAsync(name: string) {
  const database = databasesByName.get(name) ?? new Database(':memory:');
  databasesByName.set(name, database);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    withTransactionAsync: async (task) => {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
