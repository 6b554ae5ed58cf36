import type { Membership } from '@ambo/core/groups/membership';
import type { Context } from '../runtime/definitions';
import { isPushExpired, sendPush, sendPushToGroup } from './sendPush';

/** Whether a run for `membership` is neither too late nor overtaken by another change of status. */
async function isCurrent(context: Context, membership: Membership, changedAt: number): Promise<boolean> {
  if (isPushExpired(context, changedAt)) return false;
  const stored = await context.db.doc(`groups/${membership.groupId}/memberships/${membership.userId}`).get();
  return stored.get('status') === membership.status;
}

export async function notifyJoinRequest(context: Context, membership: Membership): Promise<void> {
  const { groupId, userId, groupName, displayName, requestedAt } = membership;
  if (!(await isCurrent(context, membership, requestedAt))) return;
  await sendPushToGroup(
    context,
    groupId,
    {
      kind: 'membership',
      title: groupName,
      body: `${displayName} asked to join.`,
      route: `/group/${groupId}/manage`,
      collapseId: `request/${groupId}/${userId}`,
    },
    'leader',
  );
}

export async function notifyApproval(context: Context, membership: Membership): Promise<void> {
  const { groupId, userId, groupName, decidedAt, requestedAt } = membership;
  if (!(await isCurrent(context, membership, decidedAt ?? requestedAt))) return;
  await sendPush(context, [userId], {
    kind: 'membership',
    title: groupName,
    body: 'Your request was approved. Welcome!',
    route: `/group/${groupId}`,
    collapseId: `approval/${groupId}`,
  });
}
