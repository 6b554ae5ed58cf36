import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

/** Resolves once `readCounter` has returned the same value for `idleMs`. */
export async function waitForIdle(readCounter: () => number, idleMs = 1000) {
  let previousValue;
  while (previousValue !== readCounter()) {
    previousValue = readCounter();
    await sleep(idleMs);
  }
}

/** The emulator logs each run of a function, so a log that stops growing means that none is queued. */
export function waitForTriggers() {
  return waitForIdle(() => readFileSync('emulators.log').length, 3000);
}
