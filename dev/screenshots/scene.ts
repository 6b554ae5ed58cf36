import type { Page } from 'playwright-core';
import type { Context } from '../../functions/src/runtime/definitions';
import type { TestLogin } from '../testLogins';

export interface SceneTools {
  page: Page;
  /** Admin access to the seeded backend, to arrange a state. */
  context: Context;
  /** Saves the screen in light and dark, as `<scene name>-<name>`. */
  capture: (name: string) => Promise<void>;
  /** Presses the visible control whose accessible name contains or matches `name`. */
  press: (name: string | RegExp, role?: Parameters<Page['getByRole']>[0]) => Promise<void>;
  waitForText: (text: string | RegExp) => Promise<void>;
  /** Loads the app again at a route. */
  openRoute: (path: string) => Promise<void>;
  setOnline: (isOnline: boolean) => Promise<void>;
}

export interface Scene {
  name: string;
  /** Signed in before `run`. Omit it to start on Welcome. */
  login?: TestLogin['id'];
  run: (tools: SceneTools) => Promise<void>;
}
