import { type Membership, membershipSchema } from '@ambo/core/groups/membership';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { notifyApproval, notifyJoinRequest } from '../push/membershipPushes';
import { getPushOptions } from '../push/sendPush';
import type { TriggerDefinition } from '../runtime/definitions';
import { removeFormerMemberRsvps } from './removeFormerMemberRsvps';

function parseMembership(snapshot: DocumentSnapshot | undefined): Membership | null {
  return snapshot?.exists ? membershipSchema.parse(snapshot.data()) : null;
}

/** One trigger serves all three transitions, because every rename also writes memberships. */
export const handleMembershipChange: TriggerDefinition = {
  kind: 'trigger',
  event: 'written',
  document: 'groups/{groupId}/memberships/{userId}',
  getOptions: getPushOptions,
  handle: async (context, change) => {
    const before = parseMembership(change.before);
    const after = parseMembership(change.after);
    if (before?.status === after?.status) return;
    if (before?.status === 'active') await removeFormerMemberRsvps(context, before);
    if (after?.status === 'pending') await notifyJoinRequest(context, after);
    if (before?.status === 'pending' && after?.status === 'active') await notifyApproval(context, after);
  },
};
