import { AppError } from '@ambo/core/common/errors';

/** Rejects with the code `offline` after `timeoutMs`. Offline, a Firestore write never settles. */
export function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('offline', `No answer within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
