import { subHours } from 'date-fns/subHours';
import { logger } from 'firebase-functions/logger';
import { scanQuery } from '../runtime/scanQuery';
import type { Context, JobDefinition } from '../runtime/definitions';
import { listErasureSteps } from './erasureSteps';

/** Far longer than an ID token lasts, so that no phone can write after the erasure. */
const ERASURE_DELAY_HOURS = 24;

/** Every step can be repeated. The request goes last, so the next run resumes after a crash. */
async function eraseAccount({ db, auth }: Context, uid: string): Promise<void> {
  for (const { query, erase } of listErasureSteps(db, uid)) {
    for await (const documents of scanQuery(query)) await Promise.all(documents.map(erase));
  }
  await db.recursiveDelete(db.doc(`users/${uid}`));
  // Unlike `deleteUser`, this succeeds when the account is already gone.
  const { errors } = await auth.deleteUsers([uid]);
  if (errors[0]) throw errors[0].error;
  await db.doc(`deletionRequests/${uid}`).delete();
}

export const eraseDeletedAccounts: JobDefinition = {
  kind: 'job',
  schedule: 'every day 03:00',
  getOptions: () => ({ timeoutSeconds: 1800, memory: '512MiB' }),
  run: async (context) => {
    const dueRequests = context.db
      .collection('deletionRequests')
      .where('requestedAt', '<=', subHours(context.now, ERASURE_DELAY_HOURS))
      .orderBy('requestedAt');

    for await (const requests of scanQuery(dueRequests)) {
      for (const { id: uid } of requests) {
        await eraseAccount(context, uid).catch((error: unknown) =>
          logger.error('Account erasure failed', error, { alert: 'deletion' }),
        );
      }
    }
  },
};
