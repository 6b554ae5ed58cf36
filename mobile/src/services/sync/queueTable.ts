import type { ErrorCode } from '@ambo/core/common/errors';
import type { Database } from '../storage/database';

export interface QueueRow {
  clientId: string;
  kind: string;
  partitionKey: string;
  payload: string;
  isAttempted: number;
  errorCode: ErrorCode | null;
}

export interface QueueTable {
  /** Ignores a `clientId` that is already queued. */
  insert: (row: Omit<QueueRow, 'isAttempted' | 'errorCode'>) => Promise<void>;
  /** Oldest first. */
  list: () => Promise<QueueRow[]>;
  markAttempted: (clientId: string) => Promise<void>;
  setErrorCode: (clientId: string, errorCode: ErrorCode | null) => Promise<void>;
  remove: (clientId: string) => Promise<void>;
}

export function createQueueTable(database: Database, uid: string): QueueTable {
  async function execute(sql: string, parameters: (string | null)[]): Promise<void> {
    await database.run((connection) => connection.runAsync(sql, parameters));
  }

  return {
    insert: ({ clientId, kind, partitionKey, payload }) =>
      execute(
        'INSERT OR IGNORE INTO sync_queue (owner_id, client_id, kind, partition_key, payload) VALUES (?, ?, ?, ?, ?)',
        [uid, clientId, kind, partitionKey, payload],
      ),
    list: () =>
      database.run((connection) =>
        connection.getAllAsync<QueueRow>(
          `SELECT client_id AS clientId, kind, partition_key AS partitionKey, payload,
                  is_attempted AS isAttempted, error_code AS errorCode
           FROM sync_queue WHERE owner_id = ? ORDER BY sequence`,
          [uid],
        ),
      ),
    markAttempted: (clientId) =>
      execute('UPDATE sync_queue SET is_attempted = 1 WHERE client_id = ?', [clientId]),
    setErrorCode: (clientId, errorCode) =>
      execute('UPDATE sync_queue SET error_code = ? WHERE client_id = ?', [errorCode, clientId]),
    remove: (clientId) => execute('DELETE FROM sync_queue WHERE client_id = ?', [clientId]),
  };
}
