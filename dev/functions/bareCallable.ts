import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

/** The benchmarks' baseline: `transactionCount` transactions, each reading and writing one document. */
export const bareCallable = onCall<{ transactionCount: number }>(async ({ auth, data }) => {
  const db = getFirestore();
  const reference = db.doc(`benchmarkCounters/${auth?.uid}`);
  for (let index = 0; index < data.transactionCount; index += 1) {
    await db.runTransaction(async (transaction) => {
      const counter = await transaction.get(reference);
      transaction.set(reference, { count: Number(counter.get('count') ?? 0) + 1 });
    });
  }
  return {};
});
