import { AppError } from '@ambo/core/common/errors';
import { dismissReportCallable } from '@ambo/core/reports/callables';
import { requireLeader } from '../groups/requireMembership';
import { defineCallable } from '../runtime/definitions';

/** Takes a report off the leaders' list. Its `status` belongs to the operator and stays open. */
export const dismissReport = defineCallable(dismissReportCallable, (context, { groupId, reportId }) =>
  context.db.runTransaction(async (transaction) => {
    await requireLeader(transaction, context, groupId);
    const report = await transaction.get(context.db.doc(`reports/${reportId}`));
    if (report.get('groupId') !== groupId || report.get('reportedUserId') === context.uid) {
      throw new AppError('not-found', `Group ${groupId} has no report ${reportId}`);
    }
    transaction.update(report.ref, { isOpenForLeaders: false });
    return {};
  }),
);
