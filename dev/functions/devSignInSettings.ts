import type { SignInSettings } from '../../functions/src/signIn/signInSettings';
import type { BackendAddress } from '../backendAddress';

export function createDevSignInSettings(address: BackendAddress): SignInSettings {
  return { address };
}
