import { getDeployedName } from '@ambo/core/common/callable';
import firebaseConfig from '../firebase.dev.json';

export const PROJECT_ID = 'demo-ambo';

const { auth, firestore, functions } = firebaseConfig.emulators;

/** The ports of `npm run dev`. Tests and screenshots use free ones, so they can run beside it. */
export const DEV_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
  devServer: 8790,
};

export interface BackendAddress {
  host: string;
  ports: typeof DEV_PORTS;
}

export function getFunctionUrl({ host, ports }: BackendAddress, functionName: string): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/${getDeployedName(functionName)}`;
}

export function getDevServerUrl({ host, ports }: BackendAddress): string {
  return `http://${host}:${ports.devServer}`;
}

/**
 * The address that `startBackend` gave to this process. The Firebase CLI loads the functions once
 * without the environment, only to list them, and then gets the default.
 */
export function readBackendAddress(): BackendAddress {
  const json = process.env.AMBO_BACKEND_ADDRESS;
  return json ? JSON.parse(json) : { host: '127.0.0.1', ports: DEV_PORTS };
}

/** Runs a scheduled job as if the time were `now`. The emulator itself never fires one. */
export async function runJob(address: BackendAddress, jobName: string, now: Date): Promise<void> {
  const response = await fetch(getFunctionUrl(address, 'runJob'), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ jobName, now }),
  });
  if (!response.ok)
    throw new Error(`Job ${jobName} failed with status ${response.status}: ${await response.text()}`);
}
