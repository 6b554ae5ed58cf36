import { logger } from 'firebase-functions/logger';
import type { UserContext } from '../runtime/definitions';
import { consumeRateLimit } from '../runtime/rateLimit';

const REPORT_LIMIT = { action: 'report', maxPerDay: 30 };

export interface NewReport {
  kind: 'message' | 'member' | 'content' | 'angel';
  /** The id of the reported message, member, card, question or reply. */
  subjectId: string;
  /** A copy of the reported text, as the server holds it. */
  text: string;
  /** What the reporter says is wrong. */
  reason: string;
  /** The reporter's own words. */
  note?: string;
  /** Also shows the report to that group's leaders. */
  groupId?: string;
  reportedUserId?: string;
}

/** Stores `reports/{id}` for the operator and logs an alert that holds no text. */
export async function storeReport(context: UserContext, report: NewReport): Promise<void> {
  await consumeRateLimit(context, REPORT_LIMIT);
  const { id } = await context.db.collection('reports').add({
    note: '',
    groupId: null,
    reportedUserId: null,
    ...report,
    reporterId: context.uid,
    status: 'open',
    isOpenForLeaders: report.groupId !== undefined,
    createdAt: context.now,
  });
  logger.warn('New report', { alert: 'report', reportId: id, kind: report.kind });
}
