import { randomUUID } from 'node:crypto';
import { getDevServerUrl } from '../../dev/backendAddress';
import { writeUser } from './accounts';
import { backendAddress } from './database';

/** User fields for one phone whose token is `value`. */
export function withPushToken(value: string) {
  return { pushTokens: [{ platform: 'android', value }] };
}

/** Writes a user whose push token equals their uid, and returns the uid. */
export async function writeRecipient(fields: object = {}): Promise<string> {
  const uid = randomUUID();
  await writeUser(uid, { ...withPushToken(uid), ...fields });
  return uid;
}

/** Every push that the dev server's inbox holds for `token`, oldest first. */
export async function readPushes(token: string) {
  return (await fetch(`${getDevServerUrl(backendAddress)}/push/${token}`)).json();
}
