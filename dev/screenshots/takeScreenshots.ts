import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { execa } from 'execa';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import getPort from 'get-port';
import { type Browser, chromium } from 'playwright-core';
import { createContext } from '../../functions/src/runtime/createContext';
import { type BackendAddress, DEV_PORTS, PROJECT_ID } from '../backendAddress';
import { createDevServerServices } from '../functions/devServerServices';
import { findChromium } from '../scripts/findChromium';
import { LOOPBACK, withBackend } from '../scripts/startBackend';
import { seedBackend } from '../server/seed/seedBackend';
import { SAMPLE_USERS } from '../server/seed/seedUsers';
import { runScene } from './runScene';
import type { Scene } from './scene';

const PREVIEW_DIRECTORY = resolve('dev/app/dist');
const SCENES_DIRECTORY = resolve('dev/screenshots/scenes');

const { values: flags, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    small: { type: 'boolean' },
    'large-text': { type: 'boolean' },
    'skip-build': { type: 'boolean' },
  },
});
const viewport = flags.small ? { width: 320, height: 568 } : { width: 390, height: 844 };
const outputDirectory = `screenshots/${viewport.width}${flags['large-text'] ? '-large-text' : ''}`;

async function loadScenes(): Promise<Scene[]> {
  const modules: { scenes: Scene[] }[] = await Promise.all(
    (await readdir(SCENES_DIRECTORY)).map((fileName) => import(`${SCENES_DIRECTORY}/${fileName}`)),
  );
  return modules
    .flatMap(({ scenes }) => scenes)
    .filter(
      ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
    );
}

/** The preview calls the ports of `npm run dev`; Chromium maps them to this run's and blocks other hosts. */
async function launchBrowser({ ports }: BackendAddress): Promise<Browser> {
  const portRules = (['auth', 'firestore', 'functions', 'devServer'] as const).map(
    (name) => `MAP ${LOOPBACK}:${DEV_PORTS[name]} ${LOOPBACK}:${ports[name]}`,
  );
  const rules = [...portRules, `MAP ${LOOPBACK} ${LOOPBACK}`, 'MAP * ~NOTFOUND'];
  return chromium.launch({
    executablePath: await findChromium(),
    args: [`--host-resolver-rules=${rules.join(',')}`],
  });
}

async function captureScenes(address: BackendAddress): Promise<void> {
  await seedBackend(address);
  const adminApp = initializeApp({ projectId: PROJECT_ID });
  const context = createContext(createDevServerServices(address), new Date());
  if (flags['large-text']) {
    await Promise.all(
      SAMPLE_USERS.map(({ uid }) => context.db.doc(`users/${uid}`).update({ textSize: 'largest' })),
    );
  }

  const port = await getPort();
  const server = express()
    .use(express.static(PREVIEW_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_DIRECTORY }))
    .listen(port, LOOPBACK);
  await once(server, 'listening');
  const browser = await launchBrowser(address);

  for (const scene of await loadScenes()) {
    try {
      await runScene(scene, {
        browser,
        context,
        appUrl: `http://${LOOPBACK}:${port}`,
        viewport,
        outputDirectory,
      });
      console.log(`${outputDirectory}/${scene.name}-*.png`);
    } catch (error) {
      console.error(`Scene ${scene.name} failed`, error);
      process.exitCode = 1;
    }
  }
  await browser.close();
  server.close();
  await deleteApp(adminApp);
}

async function takeScreenshots(): Promise<void> {
  if (!flags['skip-build']) {
    await execa('expo', ['export', '--platform', 'web', '--no-minify'], {
      cwd: 'dev/app',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    });
  }
  await withBackend(captureScenes);
}

await takeScreenshots();
