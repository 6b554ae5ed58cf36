import { randomUUID } from 'node:crypto';
import { getMemberNameFields } from '@ambo/core/groups/memberSearch';
import { generateInviteCode } from '../../functions/src/groups/generateInviteCode';
import { writeDocument } from './database';

/** Writes a membership, active unless `fields` say otherwise. It leaves `memberCount` alone. */
export function writeMembership(groupId: string, userId: string, fields: object = {}) {
  const { status = 'active', displayName = 'Monica' } = fields;
  return writeDocument(`groups/${groupId}/memberships/${userId}`, {
    groupId,
    userId,
    role: 'member',
    status,
    hasJoined: status === 'active' || status === 'removed',
    ...getMemberNameFields(displayName),
    groupName: 'St. Anne Parish',
    requestedAt: new Date(),
    decidedAt: status === 'pending' ? null : new Date(),
    ...fields,
  });
}

/** Writes "St. Anne Parish", led by "Dominic", and returns its id. */
export async function writeGroup(leaderId: string, memberIds: string[] = []): Promise<string> {
  const groupId = randomUUID();
  await writeDocument(`groups/${groupId}`, {
    name: 'St. Anne Parish',
    type: 'parish',
    description: '',
    imageUrl: null,
    memberCount: 1 + memberIds.length,
    createdBy: leaderId,
    createdAt: new Date(),
  });
  await writeMembership(groupId, leaderId, { role: 'leader', displayName: 'Dominic' });
  await Promise.all(memberIds.map((memberId) => writeMembership(groupId, memberId)));
  return groupId;
}

/** Gives the group an invite code, and returns it. */
export async function writeInviteCode(groupId: string): Promise<string> {
  const code = generateInviteCode();
  await writeDocument(`inviteCodes/${code}`, { groupId });
  await writeDocument(`groups/${groupId}/leaderData/invite`, { code });
  return code;
}
