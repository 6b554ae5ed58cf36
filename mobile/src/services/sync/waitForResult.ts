import type { Unsubscribe } from 'firebase/firestore';

/**
 * Resolves with the first value that a listener passes to `onChange`. Unlike `getDocFromServer`, a
 * listener does not fail while the SDK is still reconnecting.
 */
export function waitForResult<Result>(
  listen: (callbacks: {
    onChange: (result: Result) => void;
    onError: (error: unknown) => void;
  }) => Unsubscribe,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const unsubscribe = listen({
      onChange: (result) => {
        unsubscribe();
        resolve(result);
      },
      onError: reject,
    });
  });
}
