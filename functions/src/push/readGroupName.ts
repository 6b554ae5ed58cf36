import type { Context } from '../runtime/definitions';

/** Resolves to `undefined` once the group is deleted. */
export async function readGroupName({ db }: Context, groupId: string): Promise<string | undefined> {
  return (await db.doc(`groups/${groupId}`).get()).get('name');
}
