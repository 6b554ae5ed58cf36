import { randomUUID } from 'node:crypto';
import { writeUser } from './accounts';
import { readCollection } from './database';
import { createServerContext } from './serverContext';

/** A user with a profile, whose `run` executes a callable's definition in the test's process. */
export async function createServerUser(fields: object = {}) {
  const uid = randomUUID();
  await writeUser(uid, fields);
  return { uid, run: async (definition, input) => definition.handle(createServerContext({ uid }), input) };
}

/** The uids of the group's active leaders. */
export async function readLeaderIds(groupId: string) {
  const memberships = await readCollection(`groups/${groupId}/memberships`);
  return memberships
    .filter(({ role, status }) => role === 'leader' && status === 'active')
    .map(({ id }) => id);
}
