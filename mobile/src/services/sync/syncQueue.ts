import { type ErrorCode, getErrorCode } from '@ambo/core/common/errors';
import type { QueueRow, QueueTable } from './queueTable';
import { getQueuePath, type QueuedWrite, type SyncOperation } from './syncOperation';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
/** These say nothing about the write itself, so it stays queued. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['offline', 'unauthenticated', 'rate-limited', 'unknown'];

export interface SyncQueue {
  /** Resolves once the write is stored. Sending continues in the background. */
  enqueue: <Payload>(operation: SyncOperation<Payload>, clientId: string, payload: Payload) => Promise<void>;
  /** Queued and refused writes, oldest first. */
  list: <Payload>(operation: SyncOperation<Payload>) => Promise<QueuedWrite<Payload>[]>;
  retry: (operation: { kind: string }, clientId: string) => Promise<void>;
  remove: (operation: { kind: string }, clientId: string) => Promise<void>;
  /** Sends one partition, or all of them. Resolves to whether nothing there is left to send. */
  flush: (partitionKey?: string) => Promise<boolean>;
  stop: () => void;
}

interface SyncQueueOptions {
  table: QueueTable;
  send: (row: QueueRow) => Promise<void>;
  onChange: (path: string) => void;
  reportError: (error: unknown) => void;
}

export function parseQueueRow<Payload>(
  operation: SyncOperation<Payload>,
  row: QueueRow,
): QueuedWrite<Payload> {
  const payload = operation.schema.parse(JSON.parse(row.payload));
  return { clientId: row.clientId, payload, isAttempted: row.isAttempted === 1, errorCode: row.errorCode };
}

export function createSyncQueue({ table, send, onChange, reportError }: SyncQueueOptions): SyncQueue {
  const latestFlushByPartition = new Map<string, Promise<boolean>>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleRetry(): void {
    if (retryTimer || isStopped) return;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      flush().catch(reportError);
    }, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  /** Resolves to whether the server accepted or refused the row, as opposed to not answering. */
  async function sendRow(row: QueueRow): Promise<boolean> {
    await table.markAttempted(row.clientId);
    try {
      await send(row);
      await table.remove(row.clientId);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === 'unknown' && !isStopped) reportError(error);
      if (TRANSIENT_ERROR_CODES.includes(errorCode)) return false;
      await table.setErrorCode(row.clientId, errorCode);
    }
    retryDelayMs = MIN_RETRY_DELAY_MS;
    onChange(getQueuePath(row));
    return true;
  }

  async function drainPartition(partitionKey: string): Promise<boolean> {
    while (!isStopped) {
      const rows = await table.list();
      const row = rows.find((candidate) => candidate.partitionKey === partitionKey && !candidate.errorCode);
      if (!row) return true;
      if (!(await sendRow(row))) break;
    }
    scheduleRetry();
    return false;
  }

  /** Waits for the partition's running flush, so that a row is never sent twice at once. */
  function flushPartition(partitionKey: string): Promise<boolean> {
    const drain = (): Promise<boolean> => drainPartition(partitionKey);
    const result = latestFlushByPartition.get(partitionKey)?.then(drain, drain) ?? drain();
    latestFlushByPartition.set(partitionKey, result);
    return result;
  }

  async function flush(partitionKey?: string): Promise<boolean> {
    if (partitionKey) return flushPartition(partitionKey);
    const partitionKeys = new Set((await table.list()).map((row) => row.partitionKey));
    return (await Promise.all([...partitionKeys].map(flushPartition))).every(Boolean);
  }

  return {
    flush,
    enqueue: async (operation, clientId, payload) => {
      const partitionKey = operation.getPartitionKey(payload);
      await table.insert({ clientId, kind: operation.kind, partitionKey, payload: JSON.stringify(payload) });
      flush(partitionKey).catch(reportError);
      onChange(getQueuePath(operation));
    },
    list: async (operation) =>
      (await table.list())
        .filter((row) => row.kind === operation.kind)
        .map((row) => parseQueueRow(operation, row)),
    retry: async (operation, clientId) => {
      await table.setErrorCode(clientId, null);
      onChange(getQueuePath(operation));
      flush().catch(reportError);
    },
    remove: async (operation, clientId) => {
      await table.remove(clientId);
      onChange(getQueuePath(operation));
    },
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
