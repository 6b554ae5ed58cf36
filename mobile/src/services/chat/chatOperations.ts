import type { SyncOperation } from '../sync/syncOperation';

export const CHAT_OPERATIONS: SyncOperation<unknown>[] = [];
