import { inspect } from 'node:util';
import { getDeletionFields } from '@ambo/core/chat/message';
import { AppError } from '@ambo/core/common/errors';
import type { DocumentReference, Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from '../runtime/definitions';

const MAX_LISTED_COUNT = 100;
const LISTED_FIELDS = [
  'kind',
  'groupId',
  'subjectId',
  'reportedUserId',
  'reporterId',
  'reason',
  'note',
  'text',
];

/** The report that stays open while `groupId` has no leader. */
export function getLeaderlessReportReference(db: Firestore, groupId: string): DocumentReference {
  return db.doc(`reports/leaderless-${groupId}`);
}

/** `inspect` escapes control characters, so that a user's text cannot drive the terminal. */
function formatReport(report: QueryDocumentSnapshot): string {
  const lines = LISTED_FIELDS.filter((field) => report.get(field)).map(
    (field) => `  ${field}: ${inspect(report.get(field), { breakLength: Infinity })}`,
  );
  return [`${report.id}  ${report.get('createdAt').toDate().toISOString()}`, ...lines].join('\n');
}

export async function listReports({ db }: Context): Promise<string> {
  const openReports = db.collection('reports').where('status', '==', 'open');
  const [{ docs }, total] = await Promise.all([
    openReports.orderBy('createdAt').limit(MAX_LISTED_COUNT).get(),
    openReports.count().get(),
  ]);
  return [
    ...docs.map(formatReport),
    `${docs.length} of ${total.data().count} open reports, oldest first`,
  ].join('\n\n');
}

export async function resolveReport({ db, now }: Context, reportId: string): Promise<string> {
  const report = await db.doc(`reports/${reportId}`).get();
  if (!report.exists) throw new AppError('not-found', `Report ${reportId} does not exist`);
  await report.ref.update({ status: 'resolved', resolvedAt: now });
  return `Resolved report ${reportId}`;
}

export async function removeReportedMessage(context: Context, reportId: string): Promise<string> {
  const { db } = context;
  const report = await db.doc(`reports/${reportId}`).get();
  if (report.get('kind') !== 'message')
    throw new AppError('not-found', `${reportId} is not a report of a message`);
  await db
    .doc(`groups/${report.get('groupId')}/messages/${report.get('subjectId')}`)
    .update(getDeletionFields('leader'));
  return `Removed the message\n${await resolveReport(context, reportId)}`;
}
