import type { SyncOperation } from '../sync/syncOperation';

export const CHALLENGE_OPERATIONS: SyncOperation<unknown>[] = [];
