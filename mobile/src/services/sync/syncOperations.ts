import { preferencesOperation } from '../account/preferencesOperation';
import { CHALLENGE_OPERATIONS } from '../challenge/challengeOperations';
import { CHAT_OPERATIONS } from '../chat/chatOperations';
import { attemptOperation } from '../learn/attemptOperation';
import type { SyncOperation } from './syncOperation';

export const SYNC_OPERATIONS: SyncOperation<unknown>[] = [
  attemptOperation,
  preferencesOperation,
  ...CHALLENGE_OPERATIONS,
  ...CHAT_OPERATIONS,
];
