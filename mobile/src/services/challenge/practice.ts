import { startPracticeCallable } from '@ambo/core/challenge/callables';
import type { Answers } from '@ambo/core/learn/grading';
import type { Question } from '@ambo/core/learn/lesson';
import { randomUUID } from 'expo-crypto';
import { getTimeZone } from '../device/timeZone';
import { callFunction } from '../firebase/callFunction';
import { flushProgress } from '../learn/flushProgress';
import type { Session } from '../session/session';
import { practiceOperation } from './challengeOperations';

export async function downloadPractice(session: Session): Promise<Question[]> {
  await flushProgress(session);
  return (await callFunction(session.functions, startPracticeCallable, {})).questions;
}

export function finishPractice({ syncQueue }: Session, answers: Answers): Promise<void> {
  const submission = { answers, completedAt: Date.now(), timeZone: getTimeZone() };
  return syncQueue.enqueue(practiceOperation, randomUUID(), submission);
}
