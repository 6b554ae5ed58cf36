import type { ErrorCode } from '@ambo/core/common/errors';
import type { Parser } from '@ambo/core/common/schemas';
import type { Session } from '../session/session';

export interface QueuedWrite<Payload> {
  clientId: string;
  payload: Payload;
  /** An earlier send began, so the server may already hold this write. */
  isAttempted: boolean;
  /** Set when the server refused the write. It is then not sent again until the user retries. */
  errorCode: ErrorCode | null;
}

/** One kind of durable write. Register it in `syncOperations.ts`. */
export interface SyncOperation<Payload> {
  kind: string;
  schema: Parser<Payload>;
  /** Writes with the same key are sent one at a time, in the order that they were queued. */
  getPartitionKey(payload: Payload): string;
  /** Resolves once the server holds the write and the cache holds its result. */
  send(session: Session, write: QueuedWrite<Payload>): Promise<void>;
}

/** The path that changes whenever a write of `operation` is queued, sent, refused or removed. */
export function getQueuePath(operation: { kind: string }): string {
  return `syncQueue/${operation.kind}`;
}
