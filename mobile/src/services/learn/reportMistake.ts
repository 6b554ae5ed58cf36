import { reportMistakeCallable } from '@ambo/core/learn/callables';
import type { z } from 'zod/v3';
import { callFunction } from '../firebase/callFunction';
import type { Session } from '../session/session';

export type MistakeReport = z.input<typeof reportMistakeCallable.input>;

export async function reportMistake({ functions }: Session, report: MistakeReport): Promise<void> {
  await callFunction(functions, reportMistakeCallable, report);
}
