import { preferencesOperation } from '../account/preferencesOperation';
import { CHALLENGE_OPERATIONS } from '../challenge/challengeOperations';
import { CHAT_OPERATIONS } from '../chat/chatOperations';
import { rsvpOperation } from '../events/rsvpOperation';
import { attemptOperation } from '../learn/attemptOperation';
import { pushTokenOperation } from '../push/pushTokenOperation';
import type { SyncOperation } from './syncOperation';

export const SYNC_OPERATIONS: SyncOperation<unknown>[] = [
  attemptOperation,
  preferencesOperation,
  pushTokenOperation,
  rsvpOperation,
  ...CHALLENGE_OPERATIONS,
  ...CHAT_OPERATIONS,
];
