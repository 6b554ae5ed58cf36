import { listGroupReportsCallable } from '@ambo/core/reports/callables';
import { groupReportSchema } from '@ambo/core/reports/report';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';

const MAX_REPORT_COUNT = 200;

/** The newest open reports of a group, without those about the caller. */
export const listGroupReports = defineCallable(listGroupReportsCallable, async (context, { groupId }) => {
  await context.db.runTransaction((transaction) => requireLeader(transaction, context, groupId));
  const { docs } = await context.db
    .collection('reports')
    .where('groupId', '==', groupId)
    .where('isOpenForLeaders', '==', true)
    .orderBy('createdAt', 'desc')
    .limit(MAX_REPORT_COUNT)
    .get();
  return docs
    .map((report) => groupReportSchema.parse({ id: report.id, ...report.data() }))
    .filter(({ reportedUserId }) => reportedUserId !== context.uid);
});
