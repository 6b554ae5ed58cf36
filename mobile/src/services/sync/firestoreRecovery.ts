import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

const RESTART_INTERVAL_MS = 6000;
/** After this long the interval grows, so that a very slow link can finish a handshake. */
const FREQUENT_RESTART_DURATION_MS = 120_000;
const SLOW_RESTART_INTERVAL_MS = 30_000;

/** Shared by a client's waiting requests, whose separate restarts would abort each other's handshakes. */
const lastRestartTimes = new WeakMap<Firestore, number>();

/** Firestore backs off for up to a minute after an outage. Restarting its network ends the wait. */
export async function restartNetwork(firestore: Firestore): Promise<void> {
  lastRestartTimes.set(firestore, performance.now());
  // The SDK runs both in order. Queued in one tick, they leave no gap in which a read would fail.
  await Promise.all([disableNetwork(firestore), enableNetwork(firestore)]);
}

/**
 * Settles as `request` does, and restarts Firestore's network at intervals until then. A connection
 * can stall with no NetInfo event. The SDK resends its own pending writes, so none is duplicated.
 */
export function withStallRecovery<Result>(firestore: Firestore, request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const startedAt = performance.now();
    let timer = setTimeout(restartIfDue, RESTART_INTERVAL_MS);

    function restartIfDue(): void {
      const now = performance.now();
      const intervalMs =
        now - startedAt < FREQUENT_RESTART_DURATION_MS ? RESTART_INTERVAL_MS : SLOW_RESTART_INTERVAL_MS;
      const remainingMs = (lastRestartTimes.get(firestore) ?? startedAt) + intervalMs - now;
      timer = setTimeout(restartIfDue, remainingMs > 0 ? remainingMs : intervalMs);
      if (remainingMs > 0) return;

      // The restart fails only on a terminated client, whose `request` never settles.
      restartNetwork(firestore).catch((error: unknown) => {
        clearTimeout(timer);
        reject(error);
      });
    }

    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
