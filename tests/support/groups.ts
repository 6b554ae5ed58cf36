import { randomUUID } from 'node:crypto';
import { writeDocument } from './database';

/** Writes a membership, active unless `fields` say otherwise. It leaves `memberCount` alone. */
export function writeMembership(groupId: string, userId: string, fields: object = {}) {
  const { status = 'active' } = fields;
  return writeDocument(`groups/${groupId}/memberships/${userId}`, {
    groupId,
    userId,
    role: 'member',
    status,
    hasJoined: status === 'active' || status === 'removed',
    displayName: 'Monica',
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
