import type { ServerServices } from '../../functions/src/services';
import type { BackendAddress } from '../backendAddress';
import { createDevFeedSources } from './devFeedSources';
import { createDevLanguageModel } from './devLanguageModel';
import { createDevSignInSettings } from './devSignInSettings';
import { createDevSiteSettings } from './devSiteSettings';
import { createFakePurchaseVerifier } from './fakePurchaseVerifier';
import { createFakePushSender } from './fakePushSender';

export function createDevServerServices(address: BackendAddress): ServerServices {
  return {
    signIn: createDevSignInSettings(address),
    site: createDevSiteSettings(address),
    pushSender: createFakePushSender(address),
    purchaseVerifier: createFakePurchaseVerifier(),
    languageModel: createDevLanguageModel(address),
    feedSources: createDevFeedSources(address),
  };
}
