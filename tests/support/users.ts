import { randomUUID } from 'node:crypto';
import { writeUser } from './accounts';

/** Writes a profile with no Auth account, for a handler that runs in the test's process. */
export async function createUser(fields: object = {}): Promise<string> {
  const uid = randomUUID();
  await writeUser(uid, fields);
  return uid;
}
