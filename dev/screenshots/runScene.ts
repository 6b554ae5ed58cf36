import type { Browser } from 'playwright-core';
import type { Context } from '../../functions/src/runtime/definitions';
import { TEST_LOGINS } from '../testLogins';
import type { Scene, SceneTools } from './scene';

/** Longer than the entrance of a section or a sheet. */
const ANIMATION_DURATION_MS = 600;
const STEP_TIMEOUT_MS = 45_000;

export interface SceneOptions {
  browser: Browser;
  context: Context;
  appUrl: string;
  viewport: { width: number; height: number };
  outputDirectory: string;
}

export async function runScene(
  scene: Scene,
  { browser, context, appUrl, viewport, outputDirectory }: SceneOptions,
): Promise<void> {
  const browserContext = await browser.newContext({ viewport, deviceScaleFactor: 2, hasTouch: true });
  const page = await browserContext.newPage();
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.stack}`));
  // NetInfo would listen to this in place of the window's online and offline events.
  await page.addInitScript('delete Navigator.prototype.connection');
  const devTools = await browserContext.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: viewport.height > 700 ? 47 : 20, bottom: viewport.height > 700 ? 24 : 0 },
  });

  const tools: SceneTools = {
    page,
    context,
    capture: async (name) => {
      // On a phone a multiline input fits its text; a browser's starts two rows high.
      await page.addStyleTag({ content: 'textarea { field-sizing: content }' });
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path: `${outputDirectory}/${scene.name}-${name}-${colorScheme}.png` });
      }
    },
    press: (name, role = 'button') => page.getByRole(role, { name }).last().click(),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    openRoute: async (path) => void (await page.goto(`${appUrl}${path}`)),
    setOnline: (isOnline) => browserContext.setOffline(!isOnline),
  };

  try {
    await tools.openRoute('/');
    const login = TEST_LOGINS.find(({ id }) => id === scene.login);
    if (login) {
      await tools.press('Continue with Google');
      await tools.press(login.label);
      await tools.waitForText(/Your journey|What should we call you/);
    }
    await scene.run(tools);
  } catch (error) {
    await page.screenshot({ path: `${outputDirectory}/${scene.name}-FAILED.png` });
    throw error;
  } finally {
    await browserContext.close();
  }
}
