import type { Parser } from '@ambo/core/common/schemas';
import type { SQLiteDatabase } from 'expo-sqlite';
import type { Database } from './database';

/** A set of JSON documents in SQLite. A `path` may nest, as in `groups/<id>/messages`. */
export interface CacheCollection<Value> {
  path: string;
  schema: Parser<Value>;
  getId: (value: Value) => string;
}

export interface Cache {
  get: <Value>(collection: CacheCollection<Value>, id: string) => Promise<Value | null>;
  /** In no particular order. */
  list: <Value>(collection: CacheCollection<Value>) => Promise<Value[]>;
  put: <Value>(collection: CacheCollection<Value>, ...values: Value[]) => Promise<void>;
  /** Changes a stored document atomically. Does nothing if it is missing. */
  update: <Value>(
    collection: CacheCollection<Value>,
    id: string,
    change: (value: Value) => Value,
  ) => Promise<void>;
  /** Makes `values` the whole content of the collection. */
  replace: <Value>(collection: CacheCollection<Value>, values: Value[]) => Promise<void>;
  remove: <Value>(collection: CacheCollection<Value>, id: string) => Promise<void>;
  /** Erases every collection whose path starts with `parentPath` and a slash. */
  removeTree: (parentPath: string) => Promise<void>;
}

type Row = { json: string };
const IN_COLLECTION = 'FROM documents WHERE owner_id = ? AND collection = ?';

/** The documents of one owner. `onChange` receives the collection's path after each write. */
export function createCache(database: Database, ownerId: string, onChange: (path: string) => void): Cache {
  async function write(path: string, task: (connection: SQLiteDatabase) => Promise<unknown>): Promise<void> {
    await database.run(task);
    onChange(path);
  }

  async function select<Value>(
    connection: SQLiteDatabase,
    { path, schema }: CacheCollection<Value>,
    id: string,
  ): Promise<Value | null> {
    const row = await connection.getFirstAsync<Row>(`SELECT json ${IN_COLLECTION} AND id = ?`, [
      ownerId,
      path,
      id,
    ]);
    return row ? schema.parse(JSON.parse(row.json)) : null;
  }

  async function upsert<Value>(
    connection: SQLiteDatabase,
    { path, getId }: CacheCollection<Value>,
    values: Value[],
  ): Promise<void> {
    const jsonById = Object.fromEntries(values.map((value) => [getId(value), JSON.stringify(value)]));
    await connection.runAsync('INSERT OR REPLACE INTO documents SELECT ?, ?, key, value FROM json_each(?)', [
      ownerId,
      path,
      JSON.stringify(jsonById),
    ]);
  }

  return {
    get: (collection, id) => database.run((connection) => select(connection, collection, id)),
    list: async ({ path, schema }) => {
      const rows = await database.run((connection) =>
        connection.getAllAsync<Row>(`SELECT json ${IN_COLLECTION}`, [ownerId, path]),
      );
      return rows.map(({ json }) => schema.parse(JSON.parse(json)));
    },
    put: (collection, ...values) =>
      write(collection.path, (connection) => upsert(connection, collection, values)),
    update: (collection, id, change) =>
      write(collection.path, async (connection) => {
        const stored = await select(connection, collection, id);
        if (stored) await upsert(connection, collection, [change(stored)]);
      }),
    replace: (collection, values) =>
      write(collection.path, (connection) =>
        connection.withTransactionAsync(async () => {
          await connection.runAsync(`DELETE ${IN_COLLECTION}`, [ownerId, collection.path]);
          await upsert(connection, collection, values);
        }),
      ),
    remove: ({ path }, id) =>
      write(path, (connection) =>
        connection.runAsync(`DELETE ${IN_COLLECTION} AND id = ?`, [ownerId, path, id]),
      ),
    removeTree: async (parentPath) => {
      const rows = await database.run((connection) =>
        connection.getAllAsync<{ collection: string }>(
          'DELETE FROM documents WHERE owner_id = ? AND instr(collection, ?) = 1 RETURNING collection',
          [ownerId, `${parentPath}/`],
        ),
      );
      for (const path of new Set(rows.map(({ collection }) => collection))) onChange(path);
    },
  };
}
