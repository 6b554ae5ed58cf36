import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

const RESTART_INTERVAL_MS = 6000;
/** After this many restarts the interval grows, so that a very slow link can finish a handshake. */
const FREQUENT_RESTART_COUNT = 20;
const SLOW_RESTART_INTERVAL_MS = 30_000;

/** Firestore backs off for up to a minute after an outage. Restarting its network ends the wait. */
export async function restartNetwork(firestore: Firestore): Promise<void> {
  // The SDK runs both in order. Queued in one tick, they leave no gap in which a read would fail.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

/**
 * Settles as `request` does, and restarts Firestore's network at intervals until then. A connection
 * can stall with no NetInfo event. The SDK resends its own pending writes, so none is duplicated.
 */
export function withStallRecovery<Result>(firestore: Firestore, request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout>;
    function scheduleRestart(restartCount: number): void {
      const delayMs = restartCount < FREQUENT_RESTART_COUNT ? RESTART_INTERVAL_MS : SLOW_RESTART_INTERVAL_MS;
      timer = setTimeout(() => {
        scheduleRestart(restartCount + 1);
        // The restart fails only on a terminated client, whose `request` never settles.
        restartNetwork(firestore).catch((error: unknown) => {
          clearTimeout(timer);
          reject(error);
        });
      }, delayMs);
    }
    scheduleRestart(0);
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
