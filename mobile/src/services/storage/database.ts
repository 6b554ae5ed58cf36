import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { MIGRATIONS } from './migrations';

export interface Database {
  /** Runs tasks one at a time, so that no task sees or joins another's open transaction. */
  run: <Result>(task: (connection: SQLiteDatabase) => Promise<Result>) => Promise<Result>;
}

async function applyMigrations(connection: SQLiteDatabase): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  for (let version = row?.user_version ?? 0; version < MIGRATIONS.length; version += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1};`),
    );
  }
}

export async function openDatabase(databaseName: string): Promise<Database> {
  const connection = await openDatabaseAsync(databaseName);
  // secure_delete overwrites erased rows, so that a signed-out user's text leaves the file.
  await connection.execAsync('PRAGMA secure_delete = ON');
  await applyMigrations(connection);

  let previousTask: Promise<unknown> = Promise.resolve();
  return {
    run: (task) => {
      const result = previousTask.then(() => task(connection));
      previousTask = Promise.allSettled([result]);
      return result;
    },
  };
}
