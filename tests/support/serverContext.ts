import { deleteApp, initializeApp } from 'firebase-admin/app';
import { PROJECT_ID } from '../../dev/backendAddress';
import { createDevServerServices } from '../../dev/functions/devServerServices';
import { retryClosedTransactions } from '../../dev/functions/retryClosedTransactions';
import { createContext } from '../../functions/src/runtime/createContext';
import { backendAddress } from './database';

retryClosedTransactions();
const adminApp = initializeApp({ projectId: PROJECT_ID });
afterAll(() => deleteApp(adminApp));

/**
 * For `*.test.ts`: the context of a handler that runs in the test's process, against the emulators,
 * at a chosen time. `services` replace those of the dev functions.
 */
export function createServerContext({ uid = undefined, now = new Date(), services = {} } = {}) {
  return {
    ...createContext({ ...createDevServerServices(backendAddress), ...services }, new Date(now)),
    uid,
  };
}
