import { Firestore } from 'firebase-admin/firestore';

const MAX_ATTEMPT_COUNT = 8;
const CLOSED_TRANSACTION_MESSAGE = 'Transaction is invalid or closed';

/**
 * The Admin SDK retries a transaction that Firestore has ended, and recognizes one by the live
 * service's message. The emulator words it differently, so this adds the same retry for it.
 */
export function retryClosedTransactions(): void {
  const { runTransaction } = Firestore.prototype;
  Firestore.prototype.runTransaction = async function runTransactionWithRetry(updateFunction, options) {
    const runOnce: typeof runTransaction = runTransaction.bind(this);
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await runOnce(updateFunction, options);
      } catch (error) {
        const isClosed = String(error).includes(CLOSED_TRANSACTION_MESSAGE);
        if (!isClosed || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  };
}
