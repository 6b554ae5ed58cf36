import type { AppServices } from '../appServices';
import { createCache } from '../storage/cache';
import type { Database } from '../storage/database';
import { createQueueTable, type QueueRow } from '../sync/queueTable';
import { SYNC_OPERATIONS } from '../sync/syncOperations';
import { createSyncQueue, parseQueueRow } from '../sync/syncQueue';
import type { Session } from './session';

interface SessionOptions {
  services: Pick<AppServices, 'firebase' | 'reportError'>;
  database: Database;
  uid: string;
  /** Receives the path of each cache collection or queue that changes. */
  onChange: (path: string) => void;
}

export function createSession({ services, database, uid, onChange }: SessionOptions): Session {
  const { firebase, reportError } = services;

  function send(row: QueueRow): Promise<void> {
    const operation = SYNC_OPERATIONS.find(({ kind }) => kind === row.kind);
    if (!operation) throw new RangeError(`No sync operation has kind "${row.kind}"`);
    return operation.send(session, parseQueueRow(operation, row));
  }

  const session: Session = {
    ...firebase,
    uid,
    reportError,
    cache: createCache(database, uid, onChange),
    syncQueue: createSyncQueue({ table: createQueueTable(database, uid), send, onChange, reportError }),
  };
  return session;
}
