import { AppError } from '@ambo/core/common/errors';
import type { Session } from '../session/session';
import { PROGRESS_PARTITION_KEY } from './attemptOperation';

/** Sends queued quizzes first, for a request whose result depends on them. */
export async function flushProgress({ syncQueue }: Session): Promise<void> {
  const isFlushed = await syncQueue.flush(PROGRESS_PARTITION_KEY);
  if (!isFlushed) throw new AppError('offline', 'The sync queue still holds unsent quizzes');
}
