import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { execa } from 'execa';
import getPort from 'get-port';
import firebaseConfig from '../../firebase.dev.json';
import { bundleFunctions } from '../../scripts/bundleFunctions';
import { type BackendAddress, PROJECT_ID } from '../backendAddress';
import { startDevServer } from '../server/startDevServer';

export const LOOPBACK = '127.0.0.1';
const EMULATOR_LOG_PATH = 'emulators.log';

export interface Backend {
  address: BackendAddress;
  stop: () => Promise<void>;
}

export async function findFreeAddress(): Promise<BackendAddress> {
  const [auth, firestore, functions, devServer] = await Promise.all([
    getPort(),
    getPort(),
    getPort(),
    getPort(),
  ]);
  return { host: LOOPBACK, ports: { auth, firestore, functions, devServer } };
}

/** The CLI takes ports only from a configuration file, which must be in the repository's root. */
async function writeEmulatorConfig(
  configPath: string,
  { ports }: BackendAddress,
  listenHost: string,
): Promise<void> {
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { host: listenHost, port: ports.auth },
    firestore: { host: listenHost, port: ports.firestore, websocketPort: await getPort() },
    functions: { host: listenHost, port: ports.functions },
    hub: { host: LOOPBACK, port: await getPort() },
    logging: { host: LOOPBACK, port: await getPort() },
    eventarc: { host: LOOPBACK, port: await getPort() },
    tasks: { host: LOOPBACK, port: await getPort() },
  };
  await writeFile(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
}

/** An environment in which the CLI looks up neither its message of the day nor newer packages. */
async function createOfflineEnvironment(directory: string): Promise<Record<string, string>> {
  await mkdir(join(directory, 'configstore'));
  await writeFile(
    join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    TMPDIR: directory,
    XDG_CONFIG_HOME: directory,
    npm_config_offline: 'true',
    NO_UPDATE_NOTIFIER: '1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

/**
 * Builds the dev functions and starts the emulators and the dev server. It also points this process
 * and its children at them, through the environment.
 */
export async function startBackend(address: BackendAddress, listenHost: string = LOOPBACK): Promise<Backend> {
  Object.assign(process.env, {
    AMBO_BACKEND_ADDRESS: JSON.stringify(address),
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${address.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${address.ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
  await bundleFunctions('dev/functions/index.ts', 'dev/functions/dist');
  const devServer = await startDevServer(address, listenHost);
  const directory = await mkdtemp(join(tmpdir(), 'emulators-'));
  const configPath = `.${basename(directory)}.json`;
  await writeEmulatorConfig(configPath, address, listenHost);

  const emulators = execa(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
      '--config',
      configPath,
    ],
    {
      env: await createOfflineEnvironment(directory),
      stdin: 'ignore',
      stdout: ['pipe', { file: EMULATOR_LOG_PATH }],
      buffer: false,
      reject: false,
      // In its own process group the CLI gets one signal, from `stop`. A second would orphan Java.
      detached: true,
      forceKillAfterDelay: 60_000,
    },
  );

  let stopping: Promise<void> | undefined;
  async function shutDown(): Promise<void> {
    emulators.kill();
    devServer.close().closeAllConnections();
    await emulators;
    await Promise.all([rm(configPath, { force: true }), rm(directory, { recursive: true, force: true })]);
  }
  const stop = (): Promise<void> => (stopping ??= shutDown());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, () => void stop().then(() => process.exit(1)));

  const isReady = await new Promise<boolean>((resolve) => {
    emulators.stdout.on('data', (chunk: Buffer) => {
      if (chunk.includes('Failed to load function definition')) resolve(false);
      if (chunk.includes('All emulators ready')) resolve(true);
    });
    void emulators.then(() => resolve(false));
  });
  if (!isReady) {
    await stop();
    const log = await readFile(EMULATOR_LOG_PATH, 'utf8');
    throw new Error(`The emulators did not start. They need Java and the Firebase CLI on PATH.\n${log}`);
  }
  return { address, stop };
}

/** Runs `task` against a backend on free loopback ports, and stops the backend afterwards. */
export async function withBackend(task: (address: BackendAddress) => Promise<void>): Promise<void> {
  const backend = await startBackend(await findFreeAddress());
  try {
    await task(backend.address);
  } finally {
    await backend.stop();
  }
}
