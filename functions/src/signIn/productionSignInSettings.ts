import type { SignInSettings } from './signInSettings';

export function createProductionSignInSettings(): SignInSettings {
  return {};
}
